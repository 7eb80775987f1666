export { UploadScreen as default } from '../../../../src/features/uploads/UploadScreen';
