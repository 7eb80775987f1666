export { EditTermScreen as default } from '../../../../src/features/terms/EditTermScreen';
