export { StudyPlanScreen as default } from '../../../src/features/studyPlan/StudyPlanScreen';
