export { AddItemScreen as default } from '../../../src/features/items/editor/AddItemScreen';
