export { TutorScreen as default } from '../../../src/features/tutor/TutorScreen';
