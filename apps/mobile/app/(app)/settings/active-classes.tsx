export { ActiveClassesScreen as default } from '../../../src/features/upgrade/ActiveClassesScreen';
