export { EditItemScreen as default } from '../../../src/features/items/editor/EditItemScreen';
