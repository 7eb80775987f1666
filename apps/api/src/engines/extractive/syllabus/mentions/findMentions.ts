import type { Line } from '../schedule/line';
import { getEntryPrefix } from '../schedule/periods';
import { isProse, splitSentences } from '../tokens/sentences';
import {
  hasKind,
  hasOneOf,
  isOneOf,
  isWordOrNoun,
  takeLastWhile,
  type Token,
} from '../tokens/token';
import { DUE_LABEL, READING_LABEL, TOPIC_LABEL } from '../vocabulary/phrases';
import {
  ADMINISTRATIVE_WORDS,
  CONJUNCTIONS,
  DEFINITE_DETERMINERS,
  DETERMINERS,
  FUNCTION_WORDS,
  NEGATIONS,
  REFERRING_PREFIXES,
  REFERRING_SUFFIXES,
  TITLE_PREPOSITIONS,
} from '../vocabulary/words';
import { createItemName, createMemberName, type ItemName } from './itemName';
import { findNameSpans, findPhraseAfter, type Span } from './nameSpans';

const PREFIX_WORD_COUNT = 3;
const MAX_TITLE_LINE_TOKEN_COUNT = 8;

/** An item's name in a sentence. */
export interface Mention {
  name: ItemName;
  /** The tokens between the previous name and this one. */
  before: Token[];
  /** The tokens between this name and the next one. */
  after: Token[];
  sentence: Token[];
  line: Line;
}

function createMentions(spans: Span[], sentence: Token[], line: Line): Mention[] {
  return spans.map(({ start, end }, index) => ({
    name: createItemName(sentence.slice(start, end)),
    before: sentence.slice(spans[index - 1]?.end ?? 0, start),
    after: sentence.slice(end, spans[index + 1]?.start),
    sentence,
    line,
  }));
}

/** True for "no quiz", "review for Exam 1" and "Exam 1 solutions". */
function isReference({ before, after }: Mention): boolean {
  const words = takeLastWhile(before, isWordOrNoun);
  const linkCount = takeLastWhile(words, (token) => isOneOf(token, FUNCTION_WORDS)).length;
  const prefix = words.slice(-Math.min(linkCount + 1, PREFIX_WORD_COUNT));
  if (hasOneOf(prefix, NEGATIONS)) return true;
  if (hasKind(after, 'percent') || (hasKind(after, 'due') && hasKind(after, 'date', 'weekday')))
    return false;
  return hasOneOf(prefix, REFERRING_PREFIXES) || isOneOf(after[0], REFERRING_SUFFIXES);
}

/** True for the second name in "Essay 1: a response to the film, due Oct 5". */
function isDescription({ name, before }: Mention, previous: Mention | undefined): boolean {
  if (!previous || hasKind(before, 'date', 'percent', 'due', 'undated')) return false;
  const links = before.filter((token) => !isOneOf(token, DETERMINERS));
  if (isOneOf(links.at(-1), TITLE_PREPOSITIONS)) return true;
  if (name.number !== null || previous.name.isPlural) return false;
  if (
    links.length === 0 ||
    (isOneOf(links.at(-1), CONJUNCTIONS) && before.at(-1)?.lowerText !== 'a')
  )
    return false;
  const isPreviousSpecific = previous.name.number !== null || previous.name.keywords.length > 1;
  const isVague = name.headNoun === null || name.headNoun.role === 'activity';
  return isVague
    ? previous.name.headNoun?.role === 'event' || isPreviousSpecific
    : isPreviousSpecific && name.type === previous.name.type && links.at(-1)?.lowerText !== 'and';
}

/** Every entry under a label such as "Due" names an item, whatever its words. */
function findLabelledSpan(sentence: Token[], { label }: Line): Span | null {
  const listsOnlyItems =
    DUE_LABEL.test(label) && !READING_LABEL.test(label) && !TOPIC_LABEL.test(label);
  if (!listsOnlyItems || isProse(sentence)) return null;
  return findPhraseAfter(sentence, getEntryPrefix(sentence).length);
}

function findSentenceMentions(sentence: Token[], line: Line): Mention[] {
  const spans = findNameSpans(sentence);
  const labelledSpan = spans.length === 0 ? findLabelledSpan(sentence, line) : null;
  if (labelledSpan) spans.push(labelledSpan);

  const mentions = createMentions(spans, sentence, line);
  const isIndependent = mentions.map(
    (mention, index) => !isReference(mention) && !isDescription(mention, mentions[index - 1]),
  );
  const independentSpans = spans.filter((_, index) => isIndependent[index]);
  return createMentions(independentSpans, sentence, line);
}

/** Returns the item that a heading or a label such as "Museum visit:" introduces. */
function findSubject({ kind, tokens }: Line): ItemName | null {
  const title = tokens.slice(0, MAX_TITLE_LINE_TOKEN_COUNT);
  const colonIndex = title.findIndex((token) => token.text === ':');
  const label = colonIndex < 0 ? title : title.slice(0, colonIndex);
  const [span] = findNameSpans(label);
  if (span && isProse(label.slice(0, span.start))) return null;
  const isTitle = (kind === 'heading' || colonIndex > 0) && !hasKind(label, 'due', 'date', 'week');
  const subjectSpan = span ?? (isTitle ? findPhraseAfter(label, 0) : null);
  return subjectSpan && createItemName(label.slice(subjectSpan.start, subjectSpan.end));
}

/** True for a sentence such as "Due Oct 5." or "It is worth 20%.", which names no item. */
function describesSubject(sentence: Token[], line: Line, subjectLine: Line): boolean {
  if (hasKind(sentence, 'noun') || hasOneOf(sentence, ADMINISTRATIVE_WORDS)) return false;
  if (hasKind(sentence, 'due'))
    return hasKind(sentence, 'date', 'weekday', 'time', 'undated', 'week');
  if (line.kind === 'cell' && line !== subjectLine) return false;
  const isOnlyDate =
    getEntryPrefix(sentence).length >= Math.min(sentence.length, 3) &&
    hasKind(getEntryPrefix(sentence), 'date');
  return isOnlyDate && (line === subjectLine || subjectLine.period === null);
}

/** Replaces "the paper" in the section on the research paper with that name. */
function resolveDefiniteName(mention: Mention, subject: ItemName): Mention {
  const { name, before } = mention;
  const isDefinite =
    isOneOf(before.at(-1), DEFINITE_DETERMINERS) &&
    name.keywords.length === 1 &&
    name.number === null &&
    (name.keywords[0] === 'assignment' ||
      name.keywords[0] === 'exam' ||
      name.headNoun === subject.headNoun);
  return isDefinite && name.type === subject.type && !subject.isPlural && subject.headNoun
    ? { ...mention, name: subject }
    : mention;
}

/** Finds the items that each sentence names or, under an item's heading, implies. */
export function findMentions(lines: Line[]): Mention[] {
  const mentions: Mention[] = [];
  let subject: { name: ItemName; line: Line } | null = null;
  for (const [lineIndex, line] of lines.entries()) {
    const name = findSubject(line);
    if (name && (name.headNoun || line.kind !== 'cell')) subject = { name, line };
    else if (line.kind === 'heading' && !hasKind(line.tokens, 'due', 'date')) subject = null;

    for (const sentence of splitSentences(line.tokens)) {
      const sentenceMentions = findSentenceMentions(sentence, line);
      for (const mention of sentenceMentions) {
        mentions.push(subject ? resolveDefiniteName(mention, subject.name) : mention);
      }
      if (!subject || sentenceMentions.length > 0) continue;
      const isAdjacent = subject.line === line || subject.line === lines[lineIndex - 1];
      if (
        (isAdjacent || hasKind(sentence, 'due')) &&
        describesSubject(sentence, line, subject.line)
      ) {
        const impliedName =
          subject.name.isPlural && hasKind(sentence, 'due')
            ? createMemberName(subject.name, null)
            : subject.name;
        mentions.push({ name: impliedName, before: [], after: sentence, sentence, line });
      }
    }
  }
  return mentions;
}
