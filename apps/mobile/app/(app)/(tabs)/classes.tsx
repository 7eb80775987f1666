export { ClassesScreen as default } from '../../../src/features/classes/ClassesScreen';
