import { isMixedLabel } from '../schedule/labels';
import type { Line } from '../schedule/line';
import { getEntryPrefix } from '../schedule/periods';
import { isProse } from '../tokens/sentences';
import {
  hasKind,
  hasOneOf,
  hasWord,
  isOneOf,
  isWordOrNoun,
  omitWords,
  takeLastWhile,
  type Token,
} from '../tokens/token';
import { CITATION_MARK, DUE_LABEL } from '../vocabulary/phrases';
import {
  CONJUNCTIONS,
  DETERMINERS,
  FUNCTION_WORDS,
  INDEFINITE_DETERMINERS,
  MEETING_WORDS,
  NEGATIONS,
  PLACE_PREPOSITIONS,
  REFERRING_PREFIXES,
  REFERRING_SUFFIXES,
  RELEASE_WORDS,
  SESSION_WORDS,
  SUBTITLE_SEPARATORS,
  TITLE_PREPOSITIONS,
} from '../vocabulary/words';
import { createItemName, isSpecificName } from './itemName';
import type { Mention } from './mention';
import { findNameSpans, findPhraseAfter } from './nameSpans';
import type { Span } from './nounSpans';

const MAX_PREFIX_WORD_COUNT = 4;

function createMentions(spans: Span[], sentence: Token[], line: Line): Mention[] {
  return spans.map(({ start, end }, index) => ({
    name: createItemName(sentence.slice(start, end)),
    before: sentence.slice(spans[index - 1]?.end ?? 0, start),
    after: sentence.slice(end, spans[index + 1]?.start),
    indexInSentence: index,
    isLastInSentence: index === spans.length - 1,
    sentence,
    line,
  }));
}

/** Returns the nearest content word before a name, with the function words that follow it. */
function getPrefix({ before }: Mention): Token[] {
  const words = takeLastWhile(before, isWordOrNoun);
  const linkCount = takeLastWhile(words, (token) => isOneOf(token, FUNCTION_WORDS)).length;
  const prefix = words.slice(-Math.min(linkCount + 1, MAX_PREFIX_WORD_COUNT));
  return takeLastWhile(prefix, (token) => !isOneOf(token, CONJUNCTIONS));
}

/** True for "Project 2: work session". After an exam, such words are the next topic. */
function hasSessionSubtitle({ name, after }: Mention): boolean {
  const [separator, word] = after;
  return (
    name.type === 'assignment' &&
    isOneOf(separator, SUBTITLE_SEPARATORS) &&
    isOneOf(word, SESSION_WORDS) &&
    !hasKind(after, 'due', 'date')
  );
}

/** True for the second name in "essay due on the Assignments page" or "on the day of the exam". */
function isDestination({ before, indexInSentence }: Mention): boolean {
  const link = omitWords(before, DETERMINERS).at(-1);
  const isOccasion = link?.lowerText === 'of' && !hasKind(before, 'date');
  return (
    indexInSentence > 0 &&
    hasKind(before, 'due') &&
    (isOccasion || isOneOf(link, PLACE_PREPOSITIONS))
  );
}

/** True for "no quiz", "review for Exam 1" and "Exam 1 solutions". */
function isReference(mention: Mention): boolean {
  const { name, after } = mention;
  const prefix = getPrefix(mention);
  const hasSuffix = isOneOf(after[0], REFERRING_SUFFIXES) || hasSessionSubtitle(mention);
  if (hasOneOf(prefix, NEGATIONS) || isDestination(mention)) return true;
  if (name.headNoun?.family === 'final' && isOneOf(after[0], MEETING_WORDS)) return true;
  if (hasKind(after, 'percent')) return false;
  if (hasSuffix && name.type !== 'assignment') return true;
  if (hasKind(after, 'due') && hasKind(after, 'date', 'weekday')) return false;
  return hasOneOf(prefix, REFERRING_PREFIXES) || hasSuffix;
}

/** True for the second name in "Essay 1: a response to the film, due Oct 5". */
function isDescription({ name, before }: Mention, { name: previous }: Mention): boolean {
  if (hasKind(before, 'date', 'percent', 'due', 'undated')) return false;
  const link = omitWords(before, DETERMINERS).at(-1);
  if (isOneOf(link, TITLE_PREPOSITIONS)) return true;
  if (!link || name.number !== null || previous.isPlural) return false;

  const isAppositive = link.text === ',' && isOneOf(before.at(-1), INDEFINITE_DETERMINERS);
  if (isOneOf(link, CONJUNCTIONS) && !isAppositive) return false;
  const isVague = name.headNoun === null || name.headNoun.role === 'activity';
  if (isVague) return previous.headNoun?.role === 'event' || isSpecificName(previous);
  return isSpecificName(previous) && name.type === previous.type;
}

/** True for the second name in "review of the homework and quiz". */
function isBareConjunct({ name, before, after }: Mention): boolean {
  const links = omitWords(before, DETERMINERS);
  return links.length === 1 && hasWord(links, 'and') && !isSpecificName(name) && after.length === 0;
}

/** Every entry under a label such as "Due" names an item, whatever its words. */
function findLabelledSpans(sentence: Token[], { label, text }: Line): Span[] {
  const listsOnlyItems = DUE_LABEL.test(label) && !isMixedLabel(label);
  if (!listsOnlyItems || isProse(sentence) || CITATION_MARK.test(text)) return [];
  const span = findPhraseAfter(sentence, getEntryPrefix(sentence).length);
  return span ? [span] : [];
}

/** Under "Due", the whole of "Outline of the field study" is a better name than its bare noun. */
function findSpans(sentence: Token[], line: Line): Span[] {
  const nameSpans = findNameSpans(sentence);
  const labelledSpans = findLabelledSpans(sentence, line);
  if (labelledSpans.length === 0) return nameSpans;
  const isBareNounInEntry = ({ start, end }: Span): boolean => {
    const name = createItemName(sentence.slice(start, end));
    const isInEntry = labelledSpans.some((entry) => entry.start <= start && end <= entry.end);
    return isInEntry && name.type === 'assignment' && !isSpecificName(name);
  };
  const isInstruction = hasOneOf(sentence, REFERRING_PREFIXES, RELEASE_WORDS);
  const prefersEntry = nameSpans.length === 1 && !isInstruction;
  return nameSpans.length === 0 || (prefersEntry && nameSpans.every(isBareNounInEntry))
    ? labelledSpans
    : nameSpans;
}

/** Returns the items that a sentence is about, without those that it only refers to. */
export function findSentenceMentions(sentence: Token[], line: Line): Mention[] {
  const spans = findSpans(sentence, line);
  const mentions = createMentions(spans, sentence, line);
  const isIndependent: boolean[] = [];
  let previous: Mention | undefined;
  for (const mention of mentions) {
    const isDependent =
      isReference(mention) ||
      (previous !== undefined && isDescription(mention, previous)) ||
      (isIndependent.at(-1) === false && isBareConjunct(mention));
    isIndependent.push(!isDependent);
    previous = mention;
  }
  if (!isIndependent.includes(false)) return mentions;
  return createMentions(
    spans.filter((_, index) => isIndependent[index]),
    sentence,
    line,
  );
}
