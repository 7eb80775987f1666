export { PracticeExamScreen as default } from '../../../src/features/quiz/PracticeExamScreen';
