import { EVALUATION_NOUNS, GENUS_NOUNS } from '../text/vocabulary';
import { isEverydayTerm, isTechnicalTerm } from '../text/wordFrequency';
import { countWords, getHeadStem, getStems, getTermKey, mentionsTerm } from '../text/words';
import type { ConceptCandidate } from './conceptCandidates';
import { isListLabel } from './labels';
import { isProse } from './lines';
import { isBoldIntroduction, isProperName } from './salience';
import { isVagueTerm, namesEventOrTheory, parseLabel } from './terms';

const MIN_FREQUENT_MENTION_COUNT = 3;
/** Terms that a text contrasts are at most this many lines apart. */
const MAX_CONTRAST_DISTANCE = 2;
/** The genus is among this many opening words: "a natural tendency". */
const GENUS_WORD_COUNT = 3;
/** "the river's bed", "bed of the river" */
const PARTICULAR_THING = /['’]s | of the \p{Ll}/u;
const RESTRICTIVE_CLAUSE = /^(?!the )(?:[\w,-]+ ){1,5}(?:that|who|in which|where)\b/i;
const DEFINING_CONDITION = / (?:(?:occurs?|happens?) when|(?:is|are) responsible for) /;

/**
 * The observations that make a candidate's term more or less likely to be a key term. Each key is a
 * feature value in cardModel.json, so a change needs a new fit.
 */
export const SIGNALS = {
  // The term

  technical: ({ term }) => isTechnicalTerm(term.replace(/ of .*/, '')),
  uncommon: ({ term }) => !isEverydayTerm(term),
  compound: ({ term }) => countWords(term) > 1 && !PARTICULAR_THING.test(term),
  specific: (candidate): boolean => SIGNALS.compound(candidate) || SIGNALS.technical(candidate),
  vague: ({ term }) => isVagueTerm(term),
  eventOrTheory: ({ term }) => namesEventOrTheory(term),
  /** A name may belong to a person in an example. The plural name of a group does not. */
  commonNoun: (candidate) =>
    /^\S+s$/.test(candidate.term) || !isProperName(candidate, candidate.salience),
  /** Bold type can also mark a whole clause. */
  nominal: ({ term }) => parseLabel(term) !== null,

  // Its mentions in the material

  /** Slides also use bold type for stress, so there it counts only in the same sentence. */
  bold: (candidate) =>
    candidate.salience.isBold && (candidate.style.hasBoldKeyTerms || isBoldIntroduction(candidate)),
  boldHere: isBoldIntroduction,
  boldAnywhere: ({ salience }) => salience.isBold,
  /** "**Igneous** rocks form ..." */
  boldModifier: ({ term, line, style }) =>
    style.hasBoldKeyTerms && line.boldTerms.includes(term.replace(/ \S+$/, '')),
  inHeading: ({ salience }) => salience.headings.length > 0,
  inBodyText: ({ salience }) => salience.mentionLines.some(({ type }) => type !== 'heading'),
  repeated: ({ salience }) => salience.mentionLines.length > 1,
  /** Repeated, or in a material too short for that. */
  recurring: ({ salience, style }) => salience.mentionLines.length > 1 || style.isBrief,
  frequent: ({ salience }) => salience.mentionLines.length >= MIN_FREQUENT_MENTION_COUNT,
  firstMention: ({ line, salience }) =>
    salience.mentionLines.find(({ type }) => type !== 'heading') === line,
  /** "Fixed costs ..." near "Variable costs ..." */
  contrasted: ({ term, line, salience }) =>
    getStems(term).length === 2 &&
    salience.relatedDefinitions.some(
      (other) =>
        Math.abs(other.line.index - line.index) <= MAX_CONTRAST_DISTANCE &&
        getStems(other.term).length === 2 &&
        !isVagueTerm(other.term) &&
        getTermKey(other.term) !== getTermKey(term),
    ),

  // The wording of the definition

  phrase: ({ form }) => form === 'phrase',
  nounPhrase: ({ wording }) => wording === 'nounPhrase',
  predicate: ({ wording }) => wording === 'predicate',
  noOwnSubject: ({ wording }) => wording !== 'clause',
  explicit: ({ evidence }) => evidence === 'explicit',
  /** "A valley is a ..." is about the word. "The valley is a ..." is about one valley. */
  generic: ({ term, source }) => !mentionsTerm(source, `the ${term}`),
  /** "Clay is a ..." names a class. "Clay is the cause of ..." makes a claim. */
  classifying: ({ text }) => !/^the /i.test(text),
  indefinite: ({ term, source }) => /^An? /.test(source) && source.includes(` ${term} is `),
  /** "A solution is a ..." */
  dictionaryForm: ({ term, source }) => mentionsTerm(source, `a ${term} is a`),
  /** "... is the tendency to ...", "... is when ..." */
  genus: ({ text, form }) =>
    form === 'phrase' &&
    (/^when /i.test(text) ||
      getStems(text)
        .slice(0, GENUS_WORD_COUNT)
        .some((stem) => GENUS_NOUNS.has(stem))),
  /** "... is a rock that floats", "... occurs when ..." */
  differentia: ({ text, form }) =>
    (form === 'phrase' ? RESTRICTIVE_CLAUSE : DEFINING_CONDITION).test(text),
  relativeClause: ({ term, alias = term, source }) => source.includes(`${alias}, which`),
  /** "Geysers throw ...", unlike the news in "Iceland has ..." or "Iceland closed ..." */
  opensGeneralFact: ({ term, line }) =>
    line.text.startsWith(term) &&
    !/^ (?:has|had|was|were|\w+ed) /.test(line.text.slice(term.length)),
  /** A name at the end of a sentence is its point. One in the middle is given in passing. */
  endsSentence: ({ term, alias = term, text }) => getTermKey(text).endsWith(getTermKey(alias)),

  // The line

  bullet: ({ line }) => line.type === 'listItem',
  tableRow: ({ line }) => line.type === 'table',
  prose: ({ line }) => isProse(line) || (line.type === 'paragraph' && line.text.endsWith('.')),
  /** A label is often bold or a heading, whatever it says. */
  inSentence: ({ term, wording, line }) =>
    !wording && !(line.entry && getTermKey(line.entry.label) === getTermKey(term)),
  hasContext: ({ context }) => context !== undefined,
  opensOwnSection: ({ line, salience }) =>
    salience.headings.some(({ children }) => children.find((child) => !child.row) === line),
  /** Under "Types of rock" */
  listMember: ({ line: { parent } }) =>
    [parent, parent?.parent].some((ancestor) => isListLabel(ancestor?.text ?? '')),
  /** "Farming: ..." under "Applications of basalt" */
  evaluationPoint: ({ line: { entry, parent } }) =>
    entry !== null && EVALUATION_NOUNS.has(getHeadStem(parent?.source ?? '')),

  // The material

  spoken: ({ style }) => style.isSpoken,
  glossary: ({ style }) => style.isGlossary,
  brief: ({ style }) => style.isBrief,
  boldKeyTerms: ({ style }) => style.hasBoldKeyTerms,
  /** False where the key terms are bold, or much is said in passing. */
  plainWriting: ({ line, style }) =>
    !line.isSpeakerNote && (style.isBrief || (!style.isSpoken && !style.hasBoldKeyTerms)),
} satisfies Record<string, (candidate: ConceptCandidate) => boolean>;

export function listSignals(candidate: ConceptCandidate): string[] {
  return Object.entries(SIGNALS).flatMap(([name, isPresent]) => (isPresent(candidate) ? name : []));
}
