import { isWeakEvidence, type Evidence } from '../analysis/definition';
import { countInformativeWords, isBareNaming } from '../analysis/informativeness';
import { isProse, type Line } from '../analysis/lines';
import type { MaterialStyle } from '../analysis/style';
import { isNounTerm, isVagueTerm } from '../analysis/terms';
import type { ConceptItem } from '../studyItems';
import { BLANK } from '../text/blanks';
import { NOUN_PHRASE, RELATIVE_WORD } from '../text/phrases';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import { GENUS_NOUNS } from '../text/vocabulary';
import { isEverydayTerm, isTechnicalTerm } from '../text/wordFrequency';
import { countWords, getContentStems, mentionsTerm } from '../text/words';
import type { Clue } from './clues';
import { showsInitials } from './giveaways';
import type { TermKind } from './termKinds';

export interface RatedConcept extends Omit<ConceptItem, 'kind'> {
  clue: Clue;
  termKind: TermKind;
  mentionLines: Line[];
  /** The number of entries in the same list that define a term. */
  entryCount: number;
  /** True in a glossary of translations or in another language, where wording is no guide. */
  isVocabulary: boolean;
  /** True if a nearby term has the same main noun, as "fixed cost" has for "variable cost". */
  hasCounterpart: boolean;
  style: MaterialStyle;
}

type Adjustments = Record<string, [score: number, applies: (concept: RatedConcept) => boolean]>;

const WORDING_SCORES: Record<Clue['wording'], number> = {
  nounPhrase: 2.5,
  cloze: 3,
  predicate: 2.5,
  fragment: 1.5,
  clause: 1,
  remark: -2,
};

const EVIDENCE_SCORES: Record<Evidence, number> = {
  explicit: 0,
  description: 0,
  naming: 0,
  aside: -0.5,
  label: -0.5,
  subject: -1.5,
  topic: -1.5,
  mention: -2.5,
};

function isKeyTerm({ term, line }: RatedConcept): boolean {
  return (
    line.type === 'paragraph' &&
    (isProse(line) || !line.entry) &&
    line.boldTerms.some((boldTerm) => mentionsTerm(boldTerm, term))
  );
}

/** True for a term that a long material uses once, outside any list of terms. */
function isIncidental(concept: RatedConcept): boolean {
  const { mentionLines, entryCount, hasCounterpart, style } = concept;
  return (
    mentionLines.length <= 1 &&
    entryCount < 2 &&
    !hasCounterpart &&
    !style.isBrief &&
    !isKeyTerm(concept)
  );
}

const TERM_ADJUSTMENTS: Adjustments = {
  keyTerm: [1, isKeyTerm],
  unmarked: [-0.5, (concept) => concept.style.hasBoldKeyTerms && !isKeyTerm(concept)],
  technical: [0.5, ({ term }) => isTechnicalTerm(term)],
  recurring: [0.5, ({ mentionLines }) => mentionLines.length >= 3],
  listed: [0.5, ({ entryCount }) => entryCount >= 3],
  incidental: [-0.5, isIncidental],
  minorName: [-1, ({ termKind, mentionLines }) => termKind === 'name' && mentionLines.length < 4],
  contrasted: [1, ({ hasCounterpart }) => hasCounterpart],
  named: [1, ({ termKind }) => ['event', 'idea', 'person', 'year'].includes(termKind)],
  everyday: [-0.5, ({ term }) => isEverydayTerm(term)],
  vague: [-1.5, ({ term }) => isVagueTerm(term)],
  dependent: [-1, ({ context, termKind }) => context !== undefined && termKind !== 'adjective'],
  phrase: [-1.5, ({ term }) => countWords(term) > 4 || /[/&]/.test(term) || !isNounTerm(term)],
};

function matchesClue(pattern: RegExp): (concept: RatedConcept) => boolean {
  return ({ clue }) => pattern.test(clue.text);
}

function isSpeech({ style, line }: RatedConcept): boolean {
  return style.isSpoken || line.isSpeakerNote === true;
}

/** A name or a figure in the clue of a general term makes it an example, and no definition. */
function isAnecdote({ clue, termKind }: RatedConcept): boolean {
  const text = clue.text.replace(/\([^)]*\)|\b(?:such as|e\.g).*/g, '');
  return termKind === 'noun' && /\p{Ll},? \p{Lu}\p{Ll}|\d{2}|\d\.\d/u.test(text);
}

function countClueWords({ term, clue }: RatedConcept): number {
  return countInformativeWords({ term, text: clue.text });
}

/** A term is defined when it is introduced. A later "X is a ..." is usually a remark. */
function isLateRemark({ evidence, mentionLines, line }: RatedConcept): boolean {
  const earlierLines = mentionLines.filter(
    ({ index, type }) => index < line.index && type !== 'heading',
  );
  return evidence !== 'explicit' && line.boldTerms.length === 0 && new Set(earlierLines).size >= 4;
}

const QUALIFIED_GENUS = compilePattern(
  `^ (when ANY{6} | ${NOUN_PHRASE} ((?! AUX|SEMICOLON|COLON|OPEN) ANY){0,8}? (${RELATIVE_WORD} | PAST (ADP|to|ADV)))`,
);

/** "A ridge of sand that ..." or "the tendency of ...": a class, and enough to tell its members apart. */
function isFormalDefinition(concept: RatedConcept): boolean {
  const { text, wording } = concept.clue;
  if (
    wording === 'cloze' ||
    wording === 'clause' ||
    countClueWords(concept) < (isSpeech(concept) ? 5 : 4)
  )
    return false;
  const opensWithGenus = getContentStems(text)
    .slice(0, 2)
    .some((stem) => GENUS_NOUNS.has(stem));
  return (
    (opensWithGenus && wording === 'nounPhrase') ||
    matchesPattern(text.toLowerCase(), QUALIFIED_GENUS)
  );
}

/** A date is worth asking for one short event with its own subject. */
function isSingleEvent({ text, wording }: Clue): boolean {
  return wording !== 'predicate' && countWords(text) <= 10 && !/\d{4}|^\w+(?:ed|ing) /.test(text);
}

const CLUE_ADJUSTMENTS: Adjustments = {
  formal: [1.5, isFormalDefinition],
  vocabulary: [2, ({ isVocabulary, clue }) => isVocabulary && clue.wording !== 'cloze'],
  statedClaim: [
    1,
    ({ termKind, clue }) =>
      clue.wording === 'clause' && ['event', 'idea', 'year'].includes(termKind),
  ],
  lateRemark: [-1, isLateRemark],
  spelledOut: [
    -3,
    ({ termKind, term, clue }) => termKind === 'acronym' && showsInitials(clue.text, term),
  ],
  blankInList: [-3, matchesClue(/_, \w+,? and |\(\d\)/)],
  unclearEvent: [-2, ({ termKind, clue }) => termKind === 'year' && !isSingleEvent(clue)],
  narrative: [
    -1.5,
    ({ termKind, evidence }) => ['name', 'person'].includes(termKind) && isWeakEvidence(evidence),
  ],
  missingNoun: [-1, matchesClue(/^one /i)],
  brief: [-1, (concept) => countClueWords(concept) < (concept.clue.wording === 'cloze' ? 5 : 3)],
  long: [-1, ({ clue }) => countWords(clue.text) > 32],
  overlong: [-1, ({ clue }) => countWords(clue.text) > 45],
  anecdote: [-1, isAnecdote],
  bareNaming: [-3, ({ text }) => isBareNaming(text)],
  severalSentences: [-0.5, matchesClue(/[.;] \p{Lu}/u)],
  severalBlanks: [-1, ({ clue }) => clue.text.split(BLANK).length > 2],
  digression: [-1.5, matchesClue(/ [-–—] |\?|\.\.\.|…|: .*: /)],
  symbols: [-2, matchesClue(/[\\[\]{}<>→¿$`|]|-\W?>|\([^)]*$|^[^(]*\)/)],
  addition: [-1.5, matchesClue(/\b(?:also(?! \w+ed | known)|again|similar(?:ly)?|example)\b/i)],
  appraisal: [
    -2.5,
    matchesClue(
      /^(?:\S+ ){0,3}(?:best|first|second|third|last|main|most|only|primary|princip\w+|sole|\w{3,}est|important|key|next|other|same) /i,
    ),
  ],
  vagueness: [
    -2,
    matchesClue(/\b(?:extreme(?:ly| form)|number one|stuff|successful|a lot|lots|sounds like)\b/i),
  ],
  earlyPronoun: [-1.5, matchesClue(/^(?:\S+ ){0,4}(?:it|they|them|he|she)\b/i)],
  spokenCloze: [-0.5, (concept) => isSpeech(concept) && concept.clue.wording === 'cloze'],
  spokenBrief: [-0.5, (concept) => isSpeech(concept) && countClueWords(concept) < 4],
  chat: [
    -2,
    (concept) =>
      isSpeech(concept) &&
      /\b(?:I|me|you|your|we|us|this|these|thing|(?:sort|kind) of|really|actually|just|bunch|(?:it|that|what)['’]s)\b|[–—]/i.test(
        concept.clue.text,
      ),
  ],
};

function sumAdjustments(adjustments: Adjustments, concept: RatedConcept): number {
  return Object.values(adjustments).reduce(
    (total, [score, applies]) => total + (applies(concept) ? score : 0),
    0,
  );
}

/** Rates how surely the term is one of the subject's own. From 0 it may be a wrong choice. */
export function rateTerm(concept: RatedConcept): number {
  return sumAdjustments(TERM_ADJUSTMENTS, concept);
}

/** Rates how surely the clue identifies a term that is worth knowing. */
export function rateQuestion(concept: RatedConcept): number {
  return (
    WORDING_SCORES[concept.clue.wording] +
    EVIDENCE_SCORES[concept.evidence] +
    Math.min(rateTerm(concept), 1.5) +
    sumAdjustments(CLUE_ADJUSTMENTS, concept)
  );
}
