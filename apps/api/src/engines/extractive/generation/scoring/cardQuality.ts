import cardModel from './cardModel.json';
import { createPredictor } from './linearModel';

/** The card model was fitted to 1 for an excellent card, 0.75 for one that a student keeps, and 0 for the rest. */
export const predictCardQuality = createPredictor(cardModel);
