export { EditTermScreen as default } from '../../../src/features/settings/EditTermScreen';
