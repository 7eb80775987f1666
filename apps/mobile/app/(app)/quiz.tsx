export { QuizScreen as default } from '../../src/features/quiz/QuizScreen';
