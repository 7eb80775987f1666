export { RecordScreen as default } from '../../../../src/features/recording/RecordScreen';
