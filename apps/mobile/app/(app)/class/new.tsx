export { AddClassScreen as default } from '../../../src/features/classes/AddClassScreen';
