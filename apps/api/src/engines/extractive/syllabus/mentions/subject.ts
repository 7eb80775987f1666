import type { Line } from '../schedule/line';
import { getEntryPrefix } from '../schedule/periods';
import { parseNumber } from '../tokens/numbers';
import { isProse, splitSentences } from '../tokens/sentences';
import {
  filterTokens,
  hasKind,
  hasOneOf,
  hasWord,
  isNumeral,
  isOneOf,
  isWordOrNoun,
  omitWords,
  takeWhile,
  type Token,
} from '../tokens/token';
import {
  ADMINISTRATIVE_WORDS,
  DEFINITE_DETERMINERS,
  FIELD_WORDS,
  FORM_WORDS,
  FUNCTION_WORDS,
  GENERIC_FAMILIES,
  GENERIC_WORDS,
  MODIFIERS,
  PART_WORDS,
  SCHEDULING_WORDS,
  STAGE_WORDS,
} from '../vocabulary/words';
import {
  createItemName,
  createMemberName,
  createStageName,
  isGenericAssignment,
  isSpecificName,
  type ItemName,
} from './itemName';
import type { Mention } from './mention';
import { findPhraseAfter } from './nameSpans';
import { findSentenceMentions } from './sentenceMentions';

const MAX_TITLE_TOKEN_COUNT = 8;

/** The item that the text is about, which later sentences need not name. */
export interface Subject {
  name: ItemName;
  /** The last line that named or described it. */
  line: Line;
  /** True once it has a date, so that a date on the next line starts a new schedule entry. */
  isDated: boolean;
  /** True for "Quiz dates" and "the exam is on:", which have their dates below them. */
  introducesDates: boolean;
}

function createSubject(name: ItemName, line: Line): Subject {
  const hasDates = name.headNoun !== null && !isSpecificName(name) && hasWord(line.tokens, 'dates');
  const introducesDates = (hasDates && !isGenericAssignment(name)) || line.text.endsWith(' on:');
  return {
    name: { ...name, isPlural: name.isPlural || hasDates },
    line,
    isDated: !introducesDates && (line.period !== null || hasKind(line.tokens, 'date', 'undated')),
    introducesDates,
  };
}

/** In the section on Essay 1, "draft" is its draft, and "final version" is the essay itself. */
function resolveStage({ name, after, line }: Mention, subject: Subject): ItemName | null {
  const isInSection =
    subject.name.headNoun?.role === 'work' && line.period === null && line.kind !== 'cell';
  const [keyword = '', ...otherKeywords] = name.keywords.filter(
    (word) => word !== 'final' && !MODIFIERS.has(word) && !FORM_WORDS.has(word),
  );
  if (!isInSection || otherKeywords.length > 0) return null;
  const isStage = name.headNoun?.role === 'stage' || STAGE_WORDS.has(keyword);
  if (isStage && !subject.isDated) return createStageName(name, subject.name);
  const isFinalVersion = keyword === '' && name.keywords[0] === 'final' && hasKind(after, 'due');
  return isFinalVersion ? subject.name : null;
}

/** True for "the essay" and "this assignment" in the section on Essay 1. */
function refersToSubject({ name, before }: Mention, subjectName: ItemName): boolean {
  if (!isOneOf(before.at(-1), DEFINITE_DETERMINERS) || isSpecificName(name)) return false;
  const isGeneric = GENERIC_FAMILIES.has(name.headNoun?.family ?? '');
  return isGeneric ? name.type === subjectName.type : name.headNoun === subjectName.headNoun;
}

/** Returns the full name of a mention that only makes sense with `subject`, or else null. */
export function resolveName(mention: Mention, subject: Subject | null): ItemName | null {
  if (!subject?.name.headNoun) return null;
  const { name } = mention;
  const isOnlyOrdinal = name.keywords.length === 0 && name.number !== null;
  if (isOnlyOrdinal) return createMemberName(subject.name, Number(name.number));
  if (name.isPlural || subject.name.isPlural) return null;
  return (
    resolveStage(mention, subject) ?? (refersToSubject(mention, subject.name) ? subject.name : null)
  );
}

/** Returns the subject that `line` introduces as a heading or a label, or else `current`. */
export function readSubject(line: Line, current: Subject | null): Subject | null {
  const { kind, tokens } = line;
  const firstSentence = splitSentences(tokens).find((sentence) => !sentence.every(isNumeral)) ?? [];
  const title = takeWhile(
    firstSentence.slice(0, getEntryPrefix(tokens).length + MAX_TITLE_TOKEN_COUNT),
    (token) => token.text !== ':',
  );
  const [mention] = findSentenceMentions(title, line);
  if (mention && !isProse(mention.before)) {
    const isListEntry = hasKind(tokens, 'percent', 'points') && !isProse(tokens);
    return resolveName(mention, current) && !isListEntry
      ? current
      : createSubject(mention.name, line);
  }
  if (hasKind(title, 'due', 'date')) return current;
  // "Start Essay 1" only refers to the essay, but a due date below it is the essay's.
  const numberedWork = filterTokens(title, 'noun').find(
    ({ noun, number }) => noun.role === 'work' && number !== null,
  );
  if (numberedWork && !isProse(title)) return createSubject(createItemName([numberedWork]), line);

  // "Museum visit: …" introduces a paragraph, while "Length: 3 pages" is a field of the subject.
  const isLabelled = kind === 'text' && tokens[title.length]?.text === ':';
  const isField = current !== null && tokens.length <= MAX_TITLE_TOKEN_COUNT;
  if (kind !== 'heading' && (!isLabelled || isField)) return current;
  if (hasOneOf(title, FIELD_WORDS, PART_WORDS)) return current;
  const span = hasKind(title, 'week') ? null : findPhraseAfter(title, 0);
  return span && createSubject(createItemName(title.slice(span.start, span.end)), line);
}

function hasOnlyFillerWords(tokens: Token[]): boolean {
  return !omitWords(tokens, FUNCTION_WORDS, GENERIC_WORDS, MODIFIERS, SCHEDULING_WORDS).some(
    isWordOrNoun,
  );
}

/** True for "Date: Oct 5" and "The first will be held on Oct 5". */
function isOnlyAboutDate(sentence: Token[]): boolean {
  if (!hasKind(sentence, 'date') || hasKind(sentence, 'week')) return false;
  if (hasKind(getEntryPrefix(sentence), 'date')) return !isProse(sentence);
  return hasOnlyFillerWords(takeWhile(sentence, (token) => token.kind !== 'date'));
}

/** True if `sentence` names no item, but gives the date, the time or the weight of `subject`. */
export function describesSubject(
  subject: Subject,
  sentence: Token[],
  line: Line,
  previousLine: Line | undefined,
): boolean {
  const introduction = takeWhile(sentence, (token) => token.kind !== 'date');
  const namesOtherItem = hasKind(hasKind(introduction, 'due') ? introduction : sentence, 'noun');
  if (
    line.kind === 'cell' &&
    line.period &&
    line !== subject.line &&
    !hasOnlyFillerWords(introduction)
  )
    return false;
  if (namesOtherItem || hasOneOf(sentence, ADMINISTRATIVE_WORDS)) return false;
  if (hasKind(sentence, 'due'))
    return hasKind(sentence, 'date', 'weekday', 'time', 'undated', 'week');
  if (hasKind(sentence, 'percent') && !hasKind(sentence, 'date'))
    return hasOnlyFillerWords(sentence);

  const { name } = subject;
  const isLaterInLine = subject.line === line && sentence[0] !== line.tokens[0];
  const isOnNextLine = subject.line === previousLine && line.kind !== 'cell';
  if (sentence[0]?.kind === 'time' && !hasKind(sentence, 'date'))
    return isLaterInLine || isOnNextLine;
  const canHaveDate =
    name.headNoun?.role === 'event' ||
    subject.introducesDates ||
    (name.headNoun !== null && isSpecificName(name) && !name.isPlural);
  return (
    (isLaterInLine || (isOnNextLine && !subject.isDated)) &&
    canHaveDate &&
    isOnlyAboutDate(sentence)
  );
}

/** Under "Papers", a sentence that starts with "#2" is about Paper 2. */
export function createImpliedMention(subject: Subject, sentence: Token[], line: Line): Mention {
  const [first, second] = sentence;
  const number = first?.text === '#' ? parseNumber(second?.text ?? '') : null;
  const name = number === null ? subject.name : createMemberName(subject.name, number);
  return {
    name,
    before: [],
    after: sentence,
    indexInSentence: 0,
    isLastInSentence: true,
    sentence,
    line,
  };
}

/** Returns the subject after a sentence that described it without naming it. */
export function continueSubject(subject: Subject, sentence: Token[], line: Line): Subject {
  const isDated = subject.isDated || (!subject.name.isPlural && hasKind(sentence, 'date'));
  return { ...subject, line, isDated };
}

/** An exam always becomes the subject. Other work does not replace the work that a heading names. */
export function updateSubject(subject: Subject | null, { name, line }: Mention): Subject {
  const isEstablished =
    subject !== null && (subject.name.headNoun !== null || subject.line === line);
  return isEstablished && name.headNoun?.role !== 'event' ? subject : createSubject(name, line);
}
