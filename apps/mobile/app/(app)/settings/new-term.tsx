export { NewTermScreen as default } from '../../../src/features/terms/NewTermScreen';
