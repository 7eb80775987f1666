import { NON_DEFINING_WORDS } from '../text/vocabulary';
import { getContentStems, getHeadStem, getStems } from '../text/words';
import { isWeakEvidence, type Definition } from './definition';
import { isReadableSpeech } from './speech';
import type { MaterialStyle } from './style';

const MIN_WORD_COUNTS = { glossary: 1, phrase: 2, spoken: 3, statement: 3 };
const OPENING_WORD_COUNT = 3;
/** Beside a label, a longer text goes on to say something of substance. */
const MAX_LABEL_OPINION_WORDS = 3;
const LIMITING_OPENING = /^(?:one of the most|(?:the )?only) /i;
const NOUN_MODIFIER = /(?: (?:of|in|for|that|with|problem (?:where|in))|(?<=s) \w+ing) .*/;
const COMPARISON = /^(?:an? )?(?:(?:more|less) \w+|\w+er) (?:\w+ )?than /;
/** "The second kind of erosion" gives a position in a list, and no meaning. */
const LIST_POSITION =
  /(?:^|^\w+\. )(?:the|an?) (?:\w+ and )?(?:first|second|third|fourth|final|last|next|other) (?:form|kind|one|sort|type)\b(?! .* (?:that|which|where|when) )/i;
/** "..., a move that angered voters" is about a whole clause, not about its last noun. */
const COMMENT_ON_CLAUSE =
  /^an? (?:\w+ )?(?:fact\b|(?:change|decision|measure|move|outcome|step|suspicion) (?!of|in))/;

/** "A form of erosion" gives the class, and nothing that sets the term apart. */
const BARE_CLASSIFICATION =
  /^(?:an?|the) (?:\w+ )?(?:aspect|component|consequence|feature|form|kind|part|result|sort|source|type|variation|version) of \w+(?: \w+){0,2}$/i;

/** Under the name of a theory, its history often comes before its content. */
const INTRODUCTORY_REMARK =
  /\b(?:century|developed|introduced|proposed|the same|we (?:are|can|need))\b/i;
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
export function isOpinion(definition: Definition): boolean {
  const { term, text, form, evidence } = definition;
  if (evidence === 'explicit') return false;
  if (
    evidence === 'label' &&
    definition.line.entry &&
    countInformativeWords(definition) > MAX_LABEL_OPINION_WORDS
  )
    return false;
  const afterTerm = text.slice(text.indexOf(term) + term.length);
  const complement = form === 'phrase' ? text : (/^ (?:is|are) (.*)/.exec(afterTerm)?.[1] ?? '');
  const openingPhrase = complement.replace(LIMITING_OPENING, '').replace(NOUN_MODIFIER, '');
  const openingStems = getStems(openingPhrase).slice(0, OPENING_WORD_COUNT);
  return (
    openingStems.some((stem) => NON_DEFINING_WORDS.has(stem)) ||
    (evidence === 'aside' && COMMENT_ON_CLAUSE.test(text)) ||
    COMPARISON.test(complement)
  );
}

/** False for a remark about an example, and for a text with too little content. */
export function isInformative(definition: Definition, style: MaterialStyle): boolean {
  const { term, text, form, evidence, elaboration, line } = definition;
  const isSpoken = style.isSpoken || line.isSpeakerNote;
  if (LIST_POSITION.test(text) || (isSpoken && !isReadableSpeech(definition))) return false;
  if (isWeakEvidence(evidence) && /\bFor (?:example|instance),/.test(text)) return false;
  if (evidence === 'topic' && INTRODUCTORY_REMARK.test(text)) return false;
  const wordCount = countInformativeWords(definition);
  if (evidence === 'explicit' && (style.isGlossary || line.children.length > 0))
    return wordCount >= MIN_WORD_COUNTS.glossary;
  if (
    (evidence !== 'explicit' && BARE_CLASSIFICATION.test(text)) ||
    text.startsWith(`a ${term} of `)
  )
    return false;
  if (isSpoken && wordCount < MIN_WORD_COUNTS.spoken && !isNounPhrase(definition)) return false;
  // "Wind erosion is erosion by moving air" needs few new words.
  const repeatsHeadNoun = term.includes(' ') && getContentStems(text)[0] === getHeadStem(term);
  if (form === 'phrase') return wordCount + Number(repeatsHeadNoun) >= MIN_WORD_COUNTS.phrase;
  if (isBareNaming(text)) return elaboration !== undefined;
  const isMainBullet =
    line.type === 'listItem' && (line.boldTerms.length > 0 || Boolean(elaboration));
  return wordCount >= MIN_WORD_COUNTS[isMainBullet ? 'phrase' : 'statement'];
}
