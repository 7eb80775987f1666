import type { Line } from '../schedule/line';
import { getEntryPrefix } from '../schedule/periods';
import { parseNumber } from '../tokens/numbers';
import { isProse, splitSentences } from '../tokens/sentences';
import {
  hasKind,
  hasOneOf,
  isOneOf,
  isWordOrNoun,
  omitWords,
  takeWhile,
  type Token,
} from '../tokens/token';
import {
  ADMINISTRATIVE_WORDS,
  DEFINITE_DETERMINERS,
  ENUMERATION_WORDS,
  FUNCTION_WORDS,
  GENERIC_FAMILIES,
  GENERIC_WORDS,
  MODIFIERS,
  SCHEDULING_WORDS,
} from '../vocabulary/words';
import {
  createItemName,
  createMemberName,
  createStageName,
  isSpecificName,
  type ItemName,
} from './itemName';
import type { Mention } from './mention';
import { findPhraseAfter } from './nameSpans';
import { findSentenceMentions } from './sentenceMentions';

const MAX_TITLE_TOKEN_COUNT = 8;

/** The item that the text is about, which later sentences need not name. */
interface Subject {
  name: ItemName;
  /** The last line that named or described it. */
  line: Line;
  /** True once it has a date, so that a date on the next line starts a new schedule entry. */
  isDated: boolean;
  /** True for "Quizzes" and "Quiz dates". */
  hasSeveralDates: boolean;
}

function createSubject(name: ItemName, line: Line): Subject {
  return {
    name,
    line,
    isDated: line.period !== null || hasKind(line.tokens, 'date'),
    hasSeveralDates: name.isPlural || hasOneOf(line.tokens, ENUMERATION_WORDS),
  };
}

/** In the section on Essay 1, "the essay" and "final" are Essay 1, and "draft" is its draft. */
function resolveName(
  { name, before, after, line }: Mention,
  subject: Subject | null,
): ItemName | null {
  const subjectNoun = subject?.name.headNoun;
  if (!subjectNoun) return null;
  const isOrdinalOnly = name.keywords.length === 0;
  if (isOrdinalOnly) return createMemberName(subject.name, Number(name.number));
  if (!name.headNoun || name.isPlural || subject.name.isPlural) return null;
  const { family, role } = name.headNoun;

  if (subjectNoun.role === 'work' && line.period === null && line.kind !== 'cell') {
    const isBare = name.keywords.every(
      (keyword) => [family, 'final'].includes(keyword) || MODIFIERS.has(keyword),
    );
    if (role === 'stage' && isBare && !subject.isDated) return createStageName(name, subject.name);
    if (family === 'final' && hasKind(after, 'due') && !isSpecificName(name)) return subject.name;
  }
  if (!isOneOf(before.at(-1), DEFINITE_DETERMINERS) || isSpecificName(name)) return null;
  const isGeneric = GENERIC_FAMILIES.has(family) && name.type === subject.name.type;
  return isGeneric || name.headNoun === subjectNoun ? subject.name : null;
}

/** Returns the subject that `line` introduces as a heading or a label, or else `current`. */
function readSubject(line: Line, current: Subject | null): Subject | null {
  const { kind, tokens } = line;
  const title = takeWhile(
    tokens.slice(0, getEntryPrefix(tokens).length + MAX_TITLE_TOKEN_COUNT),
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

  // "Museum visit: …" introduces a paragraph, while "Length: 3 pages" is a field of the subject.
  const isLabelled = kind === 'text' && tokens[title.length]?.text === ':';
  const isField = current !== null && tokens.length <= MAX_TITLE_TOKEN_COUNT;
  if (kind !== 'heading' && (!isLabelled || isField)) return current;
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
function describesSubject(
  subject: Subject,
  sentence: Token[],
  line: Line,
  previousLine: Line | undefined,
): boolean {
  const introduction = takeWhile(sentence, (token) => token.kind !== 'date');
  const namesOtherItem = hasKind(hasKind(introduction, 'due') ? introduction : sentence, 'noun');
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
    (name.headNoun !== null && isSpecificName(name) && !name.isPlural);
  return (
    (isLaterInLine || (isOnNextLine && !subject.isDated)) &&
    canHaveDate &&
    isOnlyAboutDate(sentence)
  );
}

/** Under "Papers", a sentence that starts with "#2" is about Paper 2. */
function getImpliedName(subjectName: ItemName, [first, second]: Token[]): ItemName {
  const number = first?.text === '#' ? parseNumber(second?.text ?? '') : null;
  return number === null ? subjectName : createMemberName(subjectName, number);
}

/** Finds the items that each sentence names or, under an item's heading, implies. */
export function findMentions(lines: Line[]): Mention[] {
  const mentions: Mention[] = [];
  let subject: Subject | null = null;
  for (const [lineIndex, line] of lines.entries()) {
    subject = readSubject(line, subject);
    for (const sentence of splitSentences(line.tokens)) {
      const namedMentions = findSentenceMentions(sentence, line);
      for (const mention of namedMentions)
        mention.name = resolveName(mention, subject) ?? mention.name;
      mentions.push(...namedMentions);

      const name = namedMentions[0]?.name;
      if (name) {
        const hasFirmSubject =
          subject !== null && (subject.name.headNoun !== null || subject.line === line);
        if (name.headNoun?.role === 'event' || !hasFirmSubject) subject = createSubject(name, line);
      } else if (subject && describesSubject(subject, sentence, line, lines[lineIndex - 1])) {
        const position = {
          before: [],
          after: sentence,
          indexInSentence: 0,
          isLastInSentence: true,
        };
        mentions.push({
          name: getImpliedName(subject.name, sentence),
          sentence,
          line,
          ...position,
        });
        subject.line = line;
        subject.isDated ||= !subject.hasSeveralDates && hasKind(sentence, 'date');
      }
    }
  }
  return mentions;
}
