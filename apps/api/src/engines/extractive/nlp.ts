import model from 'wink-eng-lite-web-model';
import winkNLP, { type Document, type WinkMethods } from 'wink-nlp';

/** A tagger caches every unknown word, so it is replaced after it has read this many characters. */
const MAX_CHARACTER_COUNT = 5_000_000;

// Each call of model.metaCER escapes its previous result again, which doubles its size.
const entityMetaModel = (model.metaCER as () => unknown)();

function createTagger(): WinkMethods {
  return winkNLP({ ...model, metaCER: () => entityMetaModel }, ['sbd', 'pos']);
}

let tagger = createTagger();
let characterCount = 0;

function readDoc(text: string): Document {
  if (characterCount > MAX_CHARACTER_COUNT) {
    tagger = createTagger();
    characterCount = 0;
  }
  characterCount += text.length;
  return tagger.readDoc(text);
}

/** Finds sentence boundaries and parts of speech. */
export const nlp = { readDoc, its: tagger.its };
