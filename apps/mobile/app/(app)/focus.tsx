export { FocusScreen as default } from '../../src/features/studyPlan/focus/FocusScreen';
