import { isProse } from '../tokens/sentences';
import {
  hasKind,
  hasOneOf,
  isNumeral,
  isOneOf,
  isWordOrNoun,
  omitParentheses,
  takeLastWhile,
  takeWhile,
  type Token,
} from '../tokens/token';
import {
  ADMINISTRATIVE_WORDS,
  DETERMINERS,
  FUNCTION_WORDS,
  GENERIC_WORDS,
  MODIFIERS,
  NEGATIONS,
  PROSE_WORDS,
  READING_WORDS,
  REFERRING_PREFIXES,
  RELEASE_WORDS,
  TITLE_PREPOSITIONS,
} from '../vocabulary/words';

const MAX_QUALIFIER_COUNT = 3;
const MAX_TITLE_WORD_COUNT = 8;
const STAGE_SEPARATORS = new Set([':', '-', '–', '—', '(']);

/** The tokens of a sentence that name an item. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

function isNumbered(token: Token | undefined): boolean {
  return token?.kind === 'noun' && token.number !== null;
}

function isQualifier(token: Token): boolean {
  return (
    token.kind === 'word' &&
    !isNumeral(token) &&
    ![FUNCTION_WORDS, NEGATIONS, REFERRING_PREFIXES].some((words) => isOneOf(token, words)) &&
    (isOneOf(token, MODIFIERS) ||
      !(isOneOf(token, RELEASE_WORDS) || /^\d|^minute|page$/.test(token.lowerText)))
  );
}

/** True if `noun` extends the name that ends with `previous`, as in "project report". */
function continuesName(previous: Token | undefined, gap: Token[], noun: Token): boolean {
  if (previous?.kind !== 'noun' || noun.kind !== 'noun') return false;
  const links = gap.filter((token) => !isOneOf(token, MODIFIERS) && !isOneOf(token, DETERMINERS));
  if (links.length === 1 && isOneOf(links[0], TITLE_PREPOSITIONS))
    return previous.noun.role === 'stage';
  const isStage = noun.noun.role === 'stage' || noun.noun.family === 'final';
  const canHaveStage = previous.noun.role === 'work' && !previous.isPlural;
  if (links.length === 1 && isOneOf(links[0], STAGE_SEPARATORS)) return isStage && canHaveStage;
  if (!isNumbered(previous))
    return (
      gap.length <= 2 &&
      gap.every(isQualifier) &&
      !previous.isPlural &&
      (gap.length === 0 || !isNumbered(noun))
    );
  return (
    links.length === 0 &&
    previous.noun.role !== 'event' &&
    (isStage || (!isNumbered(noun) && noun.noun.type === 'assignment'))
  );
}

/** Text in a cell can run into a numbered name, so that takes only the usual modifiers. */
function countQualifiers(precedingTokens: Token[], noun: Token): number {
  const qualifiers = takeLastWhile(precedingTokens, isQualifier);
  const maxCount = isNumbered(noun) ? 1 : MAX_QUALIFIER_COUNT;
  if (qualifiers.length <= maxCount) return qualifiers.length;
  const modifierCount = takeLastWhile(qualifiers, (token) => isOneOf(token, MODIFIERS)).length;
  return isNumbered(noun) || modifierCount > 0 ? modifierCount : maxCount;
}

function findNounSpans(tokens: Token[]): Span[] {
  const spans: Span[] = [];
  for (const [index, token] of tokens.entries()) {
    if (token.kind !== 'noun') continue;
    const previous = spans.at(-1);
    const gap = tokens.slice(previous?.end ?? 0, index);
    if (previous && continuesName(tokens[previous.end - 1], gap, token)) previous.end = index + 1;
    else spans.push({ start: index - countQualifiers(gap, token), end: index + 1 });
  }
  return spans;
}

function canBeTitle(phrase: Token[]): boolean {
  const isContentWord = (token: Token): boolean =>
    !isNumeral(token) &&
    token.text.length > 1 &&
    !isOneOf(token, FUNCTION_WORDS) &&
    !isOneOf(token, GENERIC_WORDS);
  return (
    phrase.length <= MAX_TITLE_WORD_COUNT &&
    phrase.some(isContentWord) &&
    !isOneOf(phrase[0], READING_WORDS) &&
    ![PROSE_WORDS, ADMINISTRATIVE_WORDS, NEGATIONS].some((words) => hasOneOf(phrase, words))
  );
}

function createPhraseSpan(tokens: Token[], phrase: Token[]): Span | null {
  const isEdge = (token: Token): boolean => !isOneOf(token, FUNCTION_WORDS);
  const first = phrase.find((token) => isEdge(token) && !isNumeral(token));
  const last = phrase.findLast(isEdge);
  if (!first || !last || !canBeTitle(phrase)) return null;
  return { start: tokens.indexOf(first), end: tokens.indexOf(last) + 1 };
}

/** Returns the span of the first run of words at or after `startIndex`. */
export function findPhraseAfter(tokens: Token[], startIndex: number): Span | null {
  const rest = tokens.slice(startIndex);
  const skippedTokens = takeWhile(rest, (token) => !isWordOrNoun(token) || isNumeral(token));
  return createPhraseSpan(tokens, takeWhile(rest.slice(skippedTokens.length), isWordOrNoun));
}

/** Returns the span of the words before a cue, as in "Field notes (2 pages) are due". */
function findPhraseBefore(
  tokens: Token[],
  cueIndex: number,
  canSkipPunctuation: boolean,
): Span | null {
  const precedingTokens = omitParentheses(tokens.slice(0, cueIndex));
  const links = takeLastWhile(precedingTokens, (token) =>
    isWordOrNoun(token) ? isOneOf(token, PROSE_WORDS) : canSkipPunctuation,
  );
  const subjectTokens = precedingTokens.slice(0, precedingTokens.length - links.length);
  if (!canSkipPunctuation && tokens[cueIndex - 1]?.text === '(') return null;
  const subjectEnd = subjectTokens.at(-1);
  if (!subjectEnd || isProse(subjectTokens)) return null;
  const phrase = takeLastWhile(
    tokens.slice(0, tokens.indexOf(subjectEnd) + 1),
    (token) => isWordOrNoun(token) || token.text === '/',
  );
  return createPhraseSpan(tokens, phrase);
}

/** Returns the phrase that a "due" or a percentage at `cueIndex` is about. */
function findCuedPhrase(tokens: Token[], cueIndex: number, spans: Span[]): Span | null {
  const isFirstName = spans.every((span) => span.start > cueIndex);
  const phraseBefore = findPhraseBefore(tokens, cueIndex, isFirstName);
  if (phraseBefore || !isFirstName || tokens[cueIndex]?.kind !== 'due') return phraseBefore;
  const cueEnd = takeWhile(
    tokens.slice(cueIndex),
    (token) => !isQualifier(token) && token.kind !== 'noun',
  );
  const colonIndex = cueEnd.findIndex((token) => token.text === ':');
  return colonIndex < 0 ? null : findPhraseAfter(tokens, cueIndex + colonIndex);
}

/** A phrase replaces the one noun span in it, unless that is a complete name such as "Essay 2". */
function addPhrase(tokens: Token[], spans: Span[], phrase: Span): Span[] {
  const overlapping = spans.filter((span) => span.start < phrase.end && phrase.start < span.end);
  const isComplete = (span: Span): boolean => {
    const linkWord = tokens
      .slice(phrase.start, span.start)
      .findLast((token) => !isOneOf(token, DETERMINERS));
    if (isOneOf(linkWord, TITLE_PREPOSITIONS)) return false;
    return (
      span.start !== phrase.start ||
      isNumbered(tokens[span.end - 1]) ||
      span.end > phrase.end ||
      (isOneOf(tokens[span.end], FUNCTION_WORDS) && !isOneOf(tokens[span.end], TITLE_PREPOSITIONS))
    );
  };
  if (overlapping.some(isComplete)) return spans;
  return [...spans.filter((span) => !overlapping.includes(span)), phrase].sort(
    (first, second) => first.start - second.start,
  );
}

/** Finds names by their nouns, as in "Quiz 2", and by their cues, as in "Field notes due". */
export function findNameSpans(tokens: Token[]): Span[] {
  let spans = findNounSpans(tokens);
  for (const [index, { kind }] of tokens.entries()) {
    const isCue = kind === 'due' || (kind === 'percent' && !isProse(tokens));
    const phrase = isCue ? findCuedPhrase(tokens, index, spans) : null;
    if (phrase && !hasKind(tokens.slice(phrase.start, phrase.end), 'due'))
      spans = addPhrase(tokens, spans, phrase);
  }
  return spans;
}
