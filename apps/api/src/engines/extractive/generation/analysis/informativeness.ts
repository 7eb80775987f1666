import { NON_DEFINING_WORDS } from '../text/vocabulary';
import { getContentStems, getHeadStem, getStems } from '../text/words';
import type { Definition } from './definition';
import type { MaterialStyle } from './style';

const MIN_WORD_COUNTS = { explicit: 1, phrase: 2, spoken: 3, statement: 4 };
const OPENING_WORD_COUNT = 3;
/** In speech these point at the board or at an example. */
const SPOKEN_REFERENCE =
  /\b(?:this|these|those|(?<!^)there)\b|\b(?:in|of|at|to|for|from|on|by) that\b/i;
const NAMING_SENTENCE = /(?<=\. )[^.]*\b(?:call(?:ed)?|known as|refer(?:red)? to)\b[^.]*\.?$/;
/** "..., a move that angered voters" is about a whole clause, not about its last noun. */
const COMMENT_ON_CLAUSE =
  /^an? (?:\w+ )?(?:fact\b|(?:change|decision|measure|move|outcome|step|suspicion) (?!of|in))/;

/** Counts the distinct content words that a definition adds to its term. */
export function countInformativeWords({ term, text }: Pick<Definition, 'term' | 'text'>): number {
  const termStems = new Set([...getStems(term), 'called']);
  return new Set(getContentStems(text).filter((stem) => !termStems.has(stem))).size;
}

/** "X is an important problem" */
export function isOpinion({ term, text, form, evidence }: Definition): boolean {
  if (evidence === 'explicit') return false;
  const complement = form === 'phrase' ? text : (text.split(`${term} is `)[1] ?? '');
  const openingStems = getStems(complement).slice(0, OPENING_WORD_COUNT);
  return openingStems.some((stem) => NON_DEFINING_WORDS.has(stem)) || COMMENT_ON_CLAUSE.test(text);
}

/** False for a remark about an example, and for a text with too little content. */
export function isInformative(definition: Definition, style: MaterialStyle): boolean {
  const { term, text, form, evidence, line } = definition;
  const isSpoken = style.isSpoken || line.isSpeakerNote;
  if (isSpoken && SPOKEN_REFERENCE.test(text.replace(NAMING_SENTENCE, ''))) return false;
  const wordCount = countInformativeWords(definition);
  if (evidence === 'explicit')
    return wordCount >= MIN_WORD_COUNTS[isSpoken ? 'spoken' : 'explicit'];
  // "Wind erosion is erosion by moving air" needs few new words.
  const repeatsHeadNoun = term.includes(' ') && getContentStems(text)[0] === getHeadStem(term);
  if (form === 'phrase') return wordCount + Number(repeatsHeadNoun) >= MIN_WORD_COUNTS.phrase;
  const isBoldBullet = line.type === 'listItem' && line.boldTerms.length > 0;
  return wordCount >= MIN_WORD_COUNTS[isBoldBullet ? 'phrase' : 'statement'];
}
