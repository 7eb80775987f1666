export { NewTermScreen as default } from '../../../src/features/settings/NewTermScreen';
