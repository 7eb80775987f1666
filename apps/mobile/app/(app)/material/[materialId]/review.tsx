export { SyllabusReviewScreen as default } from '../../../../src/features/review/SyllabusReviewScreen';
