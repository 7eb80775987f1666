import { isEverydayTerm } from '../text/wordFrequency';
import { getContentStems } from '../text/words';
import { MIN_RATING } from './draft';

const BASE_RATING = 1;
/** A blank in a sentence that does not define its term is never as sure as a definition. */
const MAX_RATING = MIN_RATING - 0.1;
const RATING_PER_SPECIFIC_WORD = 0.25;
const MAX_SPECIFIC_WORD_COUNT = 5;

const CLOZE_ADJUSTMENTS = Object.values({
  blankIsSubject: [0.5, /^(?:(?:the|a\(n\)) )?_+ (?!of|in|and|or)/i],
  statesFunction: [
    0.5,
    /\b(?:(?:carr(?:y|ies)|causes?|contains?|controls?|converts?|determines?|leads? to|produces?|prevents?|requires?|results? in|depends? on|occurs?|means|because)|(?:caused|produced|made|formed|determined|transmitted|carried) (?:by|of|from)|responsible for|called)\b/,
  ],
  narrates: [
    -0.5,
    /\b(?:was|were|had|did|would|\w{3,}ed (?:the|an?|that))\b|^_+ (?:\w+ed|thought)\b/,
  ],
  hedges: [
    -0.5,
    /\b(?:also|actually|really|very|just|quite|pretty|probably|maybe|might|important|interesting|a lot|lots|another|other|again|too|then)\b/i,
  ],
  comparesWithEarlier: [
    -0.5,
    /\b(?:the same|(?:much|even) \w+er|the (?:next|third))\b(?!.* (?:than|as) )/,
  ],
  repeatsWord: [-0.5, /\b(\w{4,})\b,(?: \w+,?){0,2} \1\b/],
  namesPerson: [-0.5, /\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}/u],
  addressesListener: [-0.5, /\byour?\b/i],
  hasPronoun: [-0.5, /\b(?:it|they|them|there|that['’]s)\b/i],
  hasFigures: [-0.5, /\d/],
  rambles: [-0.5, /(?:,.*){3}/],
  blankInList: [
    -1.5,
    /_(?:,| and | or )|(?:\b(?:and|or|like|as|including)|,.*,) (?:the |a\(n\) )?_/,
  ],
} satisfies Record<string, [number, RegExp]>);

/** Rates how surely the rest of `text` determines its blank. */
export function rateCloze(text: string): number {
  const specificWords = new Set(getContentStems(text).filter((stem) => !isEverydayTerm(stem)));
  const rating = CLOZE_ADJUSTMENTS.reduce(
    (total, [score, pattern]) => total + (pattern.test(text) ? score : 0),
    BASE_RATING + RATING_PER_SPECIFIC_WORD * Math.min(specificWords.size, MAX_SPECIFIC_WORD_COUNT),
  );
  return Math.min(rating, MAX_RATING);
}
