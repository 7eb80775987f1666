import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';

/** The one tagger instance of a process: sentence boundaries and parts of speech. */
export const nlp = winkNLP(model, ['sbd', 'pos']);
