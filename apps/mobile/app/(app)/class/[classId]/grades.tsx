export { GradesScreen as default } from '../../../../src/features/grades/GradesScreen';
