export { StudySetScreen as default } from '../../../src/features/studySets/StudySetScreen';
