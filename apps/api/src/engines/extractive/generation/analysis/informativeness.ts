import { NON_DEFINING_WORDS } from '../text/vocabulary';
import { getContentStems, getHeadStem, getStems } from '../text/words';
import { isWeakEvidence, type Definition } from './definition';
import type { MaterialStyle } from './style';

const MIN_WORD_COUNTS = { glossary: 1, phrase: 2, spoken: 3, statement: 4 };
const OPENING_WORD_COUNT = 3;
/** In speech these point at the board or at an example. */
const SPOKEN_REFERENCE =
  /\b(?:this|these|those|helps? us|(?<!^)there)\b|\b(?:in|of|at|to|for|from|on|by) that\b/i;
const NAMING_SENTENCE = /(?<=\. )[^.]*\b(?:call(?:ed)?|known as|refer(?:red)? to)\b[^.]*\.?$/;
/** "..., a move that angered voters" is about a whole clause, not about its last noun. */
const COMMENT_ON_CLAUSE =
  /^an? (?:\w+ )?(?:fact\b|(?:change|decision|measure|move|outcome|step|suspicion) (?!of|in))/;

/** "A form of erosion" gives the class, and nothing that sets the term apart. */
const BARE_CLASSIFICATION =
  /^(?:an?|the) (?:form|kind|part|source|type|variation) of \w+(?: \w+)?$/i;

const SIDE_REMARK = /\b(?:also(?! \w+ed | known)|for example|for instance|this(?! way:)|these)\b/i;
const BARE_NAMING =
  /\ban? (?:approach|concept|method|model|observation|strategy|technique) (?:called|known as) [^,:]+$/;

/** Counts the distinct content words that a definition adds to its term. */
export function countInformativeWords({ term, text }: Pick<Definition, 'term' | 'text'>): number {
  const termStems = new Set([...getStems(term), 'called']);
  return new Set(getContentStems(text).filter((stem) => !termStems.has(stem))).size;
}

export function isNounPhrase({ form, text }: Definition): boolean {
  return form === 'phrase' && /^(?:an?|the) /i.test(text);
}

/** True for a sentence that adds to an earlier point or illustrates it, and so defines nothing. */
export function isSideRemark({ text, form, evidence }: Definition): boolean {
  return form === 'statement' && isWeakEvidence(evidence) && SIDE_REMARK.test(text);
}

/** "She used a method called coring." gives a name, and leaves the meaning to a later sentence. */
export function isBareNaming(text: string): boolean {
  return BARE_NAMING.test(text);
}

/** "X is an important problem" */
export function isOpinion({ term, text, form, evidence }: Definition): boolean {
  if (evidence === 'explicit') return false;
  const complement = form === 'phrase' ? text : (text.split(`${term} is `)[1] ?? '');
  const openingStems = getStems(complement.replace(/^one of the most |^only /i, '')).slice(
    0,
    OPENING_WORD_COUNT,
  );
  return openingStems.some((stem) => NON_DEFINING_WORDS.has(stem)) || COMMENT_ON_CLAUSE.test(text);
}

/** False for a remark about an example, and for a text with too little content. */
export function isInformative(definition: Definition, style: MaterialStyle): boolean {
  const { term, text, form, evidence, elaboration, line } = definition;
  const isSpoken = style.isSpoken || line.isSpeakerNote;
  if (isSpoken && SPOKEN_REFERENCE.test(text.replace(NAMING_SENTENCE, ''))) return false;
  const wordCount = countInformativeWords(definition);
  if (evidence === 'explicit' && (style.isGlossary || line.children.length > 0))
    return wordCount >= MIN_WORD_COUNTS.glossary;
  if (evidence === 'explicit') return wordCount >= MIN_WORD_COUNTS[isSpoken ? 'spoken' : 'phrase'];
  if (BARE_CLASSIFICATION.test(text) || text.startsWith(`a ${term} of `)) return false;
  if (isSpoken && wordCount < MIN_WORD_COUNTS.spoken && !isNounPhrase(definition)) return false;
  // "Wind erosion is erosion by moving air" needs few new words.
  const repeatsHeadNoun = term.includes(' ') && getContentStems(text)[0] === getHeadStem(term);
  if (form === 'phrase') return wordCount + Number(repeatsHeadNoun) >= MIN_WORD_COUNTS.phrase;
  if (isBareNaming(text)) return elaboration !== undefined;
  const isMainBullet =
    line.type === 'listItem' && (line.boldTerms.length > 0 || Boolean(elaboration));
  return wordCount >= MIN_WORD_COUNTS[isMainBullet ? 'phrase' : 'statement'];
}
