export { EditClassScreen as default } from '../../../../src/features/classes/EditClassScreen';
