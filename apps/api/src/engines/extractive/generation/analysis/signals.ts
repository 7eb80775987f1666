import { EVALUATION_NOUNS, GENUS_NOUNS } from '../text/vocabulary';
import { isEverydayTerm, isTechnicalTerm } from '../text/wordFrequency';
import { countWords, getHeadStem, getStems, getTermKey, mentionsTerm } from '../text/words';
import type { Definition, Evidence } from './definition';
import { isListLabel } from './labels';
import { isProse } from './lines';
import { isBoldIntroduction, isProperName, type Salience } from './salience';
import type { MaterialStyle } from './style';
import { isVagueTerm, namesEventOrTheory, parseLabel } from './terms';
import { classifyWording, isDefiningWording } from './wording';

const MIN_FREQUENT_MENTION_COUNT = 3;
/** Terms that a text contrasts are at most this many lines apart. */
const MAX_CONTRAST_DISTANCE = 2;
/** The genus is among this many opening words: "a natural tendency". */
const GENUS_WORD_COUNT = 3;

const RESTRICTIVE_CLAUSE = /^(?!the )(?:[\w-]+ ){1,4}(?:that|who|in which|where)\b/;
const DEFINING_CONDITION = / (?:(?:occurs?|happens?) when|(?:is|are) responsible for) /;

/** A reason to believe that a candidate's term is a key term. */
type Signal = (definition: Definition, salience: Salience, style: MaterialStyle) => boolean;

function requireAll(...signals: Signal[]): Signal {
  return (...args) => signals.every((isPresent) => isPresent(...args));
}

function requireAny(...signals: Signal[]): Signal {
  return (...args) => signals.some((isPresent) => isPresent(...args));
}

// The term itself

const isTechnical: Signal = ({ term }) => isTechnicalTerm(term.replace(/ of .*/, ''));
const isUncommon: Signal = ({ term }) => !isEverydayTerm(term);
const isCompound: Signal = ({ term }) => countWords(term) > 1 && !/ of the \p{Ll}/u.test(term);
const isEventOrTheory: Signal = ({ term }) => namesEventOrTheory(term);
/** A name may belong to a person in an example. The plural name of a group does not. */
const isCommonNoun: Signal = (definition, salience) =>
  !isProperName(definition, salience) || /^\S+s$/.test(definition.term);

/** "A valley is a ..." is about the word. "The valley is a ..." is about one valley. */
const isGeneric: Signal = ({ term, source }) => !mentionsTerm(source, `the ${term}`);

const isIndefinite: Signal = ({ term, source }) =>
  mentionsTerm(source, `a ${term}`) || mentionsTerm(source, `an ${term}`);

// How the material stresses the term

/** Slides also use bold type for stress, so there it counts only in the same sentence. */
const isBold: Signal = (definition, salience, { hasBoldKeyTerms }) =>
  hasBoldKeyTerms ? salience.isBold : isBoldIntroduction(definition);

/** "**Igneous** rocks form ..." */
const hasBoldModifier: Signal = ({ term, line }, _salience, { hasBoldKeyTerms }) =>
  hasBoldKeyTerms && line.boldTerms.includes(term.replace(/ \S+$/, ''));

const isEverBold: Signal = (_definition, salience) => salience.isBold;
const isInHeading: Signal = (_definition, { headings }) => headings.length > 0;
const isInBodyText: Signal = (_definition, { mentionLines }) =>
  mentionLines.some(({ type }) => type !== 'heading');
const isRepeated: Signal = (_definition, { mentionLines }) => mentionLines.length > 1;
const isFrequent: Signal = (_definition, { mentionLines }) =>
  mentionLines.length >= MIN_FREQUENT_MENTION_COUNT;

const isFirstUnderOwnHeading: Signal = ({ line }, { headings }) =>
  headings.some(({ children }) => children.find((child) => !child.row) === line);

const isFirstMention: Signal = ({ line }, { mentionLines }) =>
  mentionLines.find(({ type }) => type !== 'heading') === line;

/** "Fixed costs ..." near "Variable costs ..." */
const isContrasted: Signal = ({ term, line }, { relatedDefinitions }) =>
  getStems(term).length === 2 &&
  relatedDefinitions.some(
    (other) =>
      Math.abs(other.line.index - line.index) <= MAX_CONTRAST_DISTANCE &&
      getStems(other.term).length === 2 &&
      !isVagueTerm(other.term) &&
      getTermKey(other.term) !== getTermKey(term),
  );

// The sentence or line

/** "... is the tendency to ...", "... is when ..." */
const hasGenus: Signal = ({ text, form }) =>
  form === 'phrase' &&
  (/^when /i.test(text) ||
    getStems(text)
      .slice(0, GENUS_WORD_COUNT)
      .some((stem) => GENUS_NOUNS.has(stem)));

const hasDefiningWording: Signal = ({ text }) => isDefiningWording(classifyWording(text));
/** "... is a rock that floats", "... occurs when ..." */
const hasDifferentia: Signal = ({ text, form }) =>
  (form === 'phrase' ? RESTRICTIVE_CLAUSE : DEFINING_CONDITION).test(text);

/** A name at the end of a sentence is its point. One in the middle is given in passing. */
const endsSentence: Signal = ({ term, alias = term, text }) =>
  getTermKey(text).endsWith(getTermKey(alias));

const isPhrase: Signal = ({ form }) => form === 'phrase';
const hasRelativeClause: Signal = ({ term, alias = term, source }) =>
  source.includes(`${alias}, which`);
const hasNoSubject: Signal = ({ text }) => classifyWording(text) !== 'clause';
const hasContext: Signal = ({ context }) => context !== undefined;
const isInProse: Signal = ({ line }) => line.type === 'paragraph' && line.text.endsWith('.');
const isBullet: Signal = ({ line }) => line.type === 'listItem';
const isTableRow: Signal = ({ line }) => line.type === 'table';
const isListMember: Signal = ({ line }) =>
  [line.parent, line.parent?.parent].some((ancestor) => isListLabel(ancestor?.text ?? ''));

// The material

/** False where the key terms are bold, or much is said in passing. */
const isPlainWriting: Signal = ({ line }, _salience, { isSpoken, isBrief, hasBoldKeyTerms }) =>
  !line.isSpeakerNote && (isBrief || (!isSpoken && !hasBoldKeyTerms));
const isBrief: Signal = (_definition, _salience, style) => style.isBrief;
const isSpoken: Signal = (_definition, _salience, style) => style.isSpoken;
const isInTextbook: Signal = ({ term, line }, _salience, style) =>
  style.hasBoldKeyTerms &&
  line.type === 'paragraph' &&
  !line.entry?.label.endsWith(term) &&
  parseLabel(term) !== null;
const isInNotes: Signal = (_definition, _salience, style) => style.isGlossary;

const isSpecific = requireAny(isTechnical, isCompound);
const isRecurring = requireAny(isRepeated, isBrief);

/** One of the signals must be present. The weaker the evidence, the more they demand. */
const SIGNALS_BY_EVIDENCE: Record<Evidence, Signal[]> = {
  explicit: [() => true],
  description: [
    isBold,
    hasBoldModifier,
    isInHeading,
    isEventOrTheory,
    requireAll(isInNotes, isSpecific),
    requireAll(isPlainWriting, isCompound),
    requireAll(isPlainWriting, isCommonNoun, isTechnical),
    requireAll(
      isPlainWriting,
      isCommonNoun,
      isGeneric,
      requireAny(isBrief, isIndefinite, hasDifferentia),
    ),
    requireAll(isCommonNoun, isSpoken, isSpecific, isFrequent),
    requireAll(isCommonNoun, isGeneric, isSpecific, isRepeated, isPhrase),
    requireAll(isCommonNoun, isTechnical, isRepeated, requireAny(isSpoken, isPhrase)),
    requireAll(isCommonNoun, isGeneric, hasGenus),
    requireAll(
      isCommonNoun,
      hasDifferentia,
      requireAny(isTechnical, requireAll(isCompound, isGeneric)),
    ),
  ],
  naming: [
    isBold,
    isEventOrTheory,
    requireAll(isPlainWriting, isRepeated),
    requireAll(isCommonNoun, isPlainWriting),
    requireAll(
      isCommonNoun,
      isSpecific,
      requireAny(isPhrase, endsSentence, requireAll(isSpoken, isRepeated)),
    ),
  ],
  aside: [
    isBoldIntroduction,
    requireAll(requireAny(isBold, isInHeading), isSpecific),
    isEventOrTheory,
    requireAll(isCommonNoun, isSpecific, hasGenus),
    requireAll(isCommonNoun, isTechnical, hasDifferentia),
    requireAll(isCommonNoun, isSpecific, isFirstMention, isFrequent),
    requireAll(isCommonNoun, isPlainWriting, isInProse, isSpecific, isRecurring),
  ],
  label: [
    isInHeading,
    isEventOrTheory,
    isContrasted,
    requireAll(isTechnical, requireAny(isRecurring, isListMember, hasNoSubject)),
    requireAll(hasDefiningWording, isSpecific, requireAny(isRecurring, isListMember, isEverBold)),
    requireAll(hasDefiningWording, isUncommon, requireAny(isRecurring, isListMember, hasGenus)),
    requireAll(hasNoSubject, hasContext, isListMember),
  ],
  subject: [
    isBold,
    hasBoldModifier,
    requireAll(isEventOrTheory, isUncommon),
    requireAll(isFirstUnderOwnHeading, isRepeated, requireAny(isPlainWriting, isCompound)),
    requireAll(isBullet, isInHeading, isCompound),
    requireAll(isPlainWriting, isContrasted, isCommonNoun, isGeneric, isRecurring),
    requireAll(
      isPlainWriting,
      hasRelativeClause,
      isCommonNoun,
      isFirstMention,
      requireAny(requireAll(isSpecific, isRepeated), requireAll(isTechnical, isCompound)),
    ),
  ],
  topic: [
    isEventOrTheory,
    requireAll(isTableRow, requireAny(isCompound, requireAll(isTechnical, isPlainWriting))),
    isContrasted,
    requireAll(isTechnical, isBullet, requireAny(isEverBold, isListMember)),
    requireAll(isTechnical, isCommonNoun, isFirstUnderOwnHeading, isInBodyText),
  ],
  mention: [requireAll(isBoldIntroduction, isInTextbook)],
};

/** A glossary line, an explicit wording, or "A solution is a ...". */
const isDeliberateDefinition: Signal = ({ term, text, source, evidence, line }, _salience, style) =>
  (evidence === 'explicit' &&
    ((style.isGlossary && classifyWording(text) !== 'clause') || isProse(line))) ||
  (evidence === 'description' && mentionsTerm(source, `a ${term} is a`));

/** A label is often bold or a heading whatever it says. */
const isOutsideLabel: Signal = ({ term, evidence, line }) =>
  evidence !== 'label' && evidence !== 'topic' && !line.entry?.label.includes(term);

const canOverrideVagueness = requireAny(
  isDeliberateDefinition,
  requireAll(requireAny(isBold, isInHeading), isOutsideLabel),
);

/** "Farming: ..." under "Applications of basalt" */
function isEvaluationPoint({ line: { entry, parent } }: Definition): boolean {
  return entry !== null && EVALUATION_NOUNS.has(getHeadStem(parent?.text ?? ''));
}

export function isSalient(
  definition: Definition,
  salience: Salience,
  style: MaterialStyle,
): boolean {
  return (
    SIGNALS_BY_EVIDENCE[definition.evidence].some((isPresent) =>
      isPresent(definition, salience, style),
    ) &&
    (!isEvaluationPoint(definition) || isFrequent(definition, salience, style)) &&
    (!isVagueTerm(definition.term) || canOverrideVagueness(definition, salience, style))
  );
}
