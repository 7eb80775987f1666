export { FlashcardsScreen as default } from '../../src/features/flashcards/FlashcardsScreen';
