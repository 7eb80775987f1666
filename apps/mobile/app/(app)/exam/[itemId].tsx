export { ExamScreen as default } from '../../../src/features/readiness/ExamScreen';
