import { isProse } from '../tokens/sentences';
import {
  hasOneOf,
  isNumeral,
  isOneOf,
  isTitleToken,
  isWordOrNoun,
  omitParentheses,
  omitWords,
  takeLastWhile,
  takeWhile,
  type Token,
} from '../tokens/token';
import {
  ADMINISTRATIVE_WORDS,
  DETERMINERS,
  FORM_WORDS,
  FUNCTION_WORDS,
  GENERIC_WORDS,
  NEGATIONS,
  PLACE_PREPOSITIONS,
  PLACEHOLDER_WORDS,
  PREPARATION_VERBS,
  PROSE_WORDS,
  READING_WORDS,
  REFERRING_SUFFIXES,
  RELEASE_WORDS,
  TITLE_PREPOSITIONS,
} from '../vocabulary/words';
import { findNounSpans, type Span } from './nounSpans';

export const MAX_TITLE_WORD_COUNT = 8;

function isContentWord(token: Token): boolean {
  return isWordOrNoun(token) && !isNumeral(token) && !isOneOf(token, FUNCTION_WORDS);
}

export function canBeTitle(phrase: Token[]): boolean {
  const isAboutWork = phrase[0]?.kind === 'noun' && phrase[0].noun.role === 'work';
  return (
    phrase.length <= MAX_TITLE_WORD_COUNT &&
    omitWords(phrase, GENERIC_WORDS, READING_WORDS, RELEASE_WORDS).some(
      (token) => isContentWord(token) && token.text.length > 1,
    ) &&
    !isOneOf(phrase[0], READING_WORDS, PLACEHOLDER_WORDS, PREPARATION_VERBS) &&
    !hasOneOf(phrase, PROSE_WORDS, NEGATIONS) &&
    (isAboutWork || !hasOneOf(phrase, ADMINISTRATIVE_WORDS))
  );
}

/** Omits the end of "field notes on Canvas before class". */
export function omitDestination(words: Token[]): Token[] {
  return takeWhile(
    words,
    (word, index) =>
      !isOneOf(word, PLACE_PREPOSITIONS) || !isOneOf(words[index + 1], GENERIC_WORDS),
  );
}

function createPhraseSpan(tokens: Token[], words: Token[]): Span | null {
  const phrase = omitDestination(words);
  const first = phrase.find(isContentWord);
  const last = omitWords(phrase, FUNCTION_WORDS).findLast(({ text }) => !RELEASE_WORDS.has(text));
  if (!first || !last || !canBeTitle(phrase)) return null;
  return { start: tokens.indexOf(first), end: tokens.indexOf(last) + 1 };
}

/** Returns the span of the first run of words at or after `startIndex`. */
export function findPhraseAfter(tokens: Token[], startIndex: number): Span | null {
  const index = tokens.findIndex(
    (token, tokenIndex) => tokenIndex >= startIndex && isWordOrNoun(token) && !isNumeral(token),
  );
  return index < 0
    ? null
    : createPhraseSpan(
        tokens,
        takeWhile(tokens.slice(index), (token) => isWordOrNoun(token) || token.text === '#'),
      );
}

/** Returns the span of the words before a cue, as in "Field notes (2 pages) are due". */
function findPhraseBefore(tokens: Token[], cueIndex: number): Span | null {
  const precedingTokens = omitParentheses(tokens.slice(0, cueIndex));
  const lastWord = omitWords(precedingTokens, PROSE_WORDS).findLast(isWordOrNoun);
  const subject = lastWord ? tokens.slice(0, tokens.indexOf(lastWord) + 1) : [];
  if (isProse(subject)) return null;
  return createPhraseSpan(tokens, takeLastWhile(subject, isTitleToken));
}

/** Returns the span of the words after "Due:" or "Due Oct 5:". */
function findPhraseAfterLabel(tokens: Token[], cueIndex: number): Span | null {
  const label = takeWhile(
    tokens.slice(cueIndex),
    (token) => !isContentWord(token) || isOneOf(token, GENERIC_WORDS),
  );
  const colonIndex = label.findIndex((token) => token.text === ':');
  // In "Due: Oct 5 via the portal", the words say where the work goes.
  if (colonIndex < 0 || isOneOf(omitWords(label, DETERMINERS).at(-1), PLACE_PREPOSITIONS))
    return null;
  return findPhraseAfter(tokens, cueIndex + colonIndex);
}

/** True for "Final documentation, Oct 5, 10%", whose only words are the run at its start. */
function isTitleWithValues(tokens: Token[]): boolean {
  const title = takeWhile(tokens, isTitleToken);
  return !tokens.slice(title.length).some(isWordOrNoun);
}

/** Returns the phrase that the token at `index` marks as an item, if that token is a cue. */
function findCuedPhrase(tokens: Token[], index: number, isFirstName: boolean): Span | null {
  const cue = tokens[index];
  // After another name, a cue that is set off by punctuation is about that name.
  if (!isFirstName && !isWordOrNoun(tokens[index - 1]) && !isTitleWithValues(tokens)) return null;
  if (cue?.kind === 'percent') return isProse(tokens) ? null : findPhraseBefore(tokens, index);
  if (cue?.kind !== 'due') return null;
  if (cue.isVerb) {
    const hasObject = omitWords(tokens.slice(index + 1), DETERMINERS)
      .slice(0, 1)
      .some(isContentWord);
    return isFirstName && hasObject && !isProse(tokens) ? findPhraseAfter(tokens, index) : null;
  }
  return (
    findPhraseBefore(tokens, index) ?? (isFirstName ? findPhraseAfterLabel(tokens, index) : null)
  );
}

/** True if `phrase` is a better name than `span`: "topic for the essay", "project plan". */
function extendsName(tokens: Token[], phrase: Span, span: Span): boolean {
  const leadingWords = omitWords(tokens.slice(phrase.start, span.start), DETERMINERS);
  if (hasOneOf(leadingWords, FORM_WORDS)) return false;
  if (leadingWords.length > 0) return isOneOf(leadingWords.at(-1), TITLE_PREPOSITIONS);
  const [noun, ...trailingWords] = tokens.slice(span.end - 1, phrase.end);
  const [nextWord] = trailingWords;
  if (!nextWord || noun?.kind !== 'noun') return false;
  if (noun.noun.role === 'event' && isOneOf(nextWord, REFERRING_SUFFIXES)) return false;
  if (noun.number !== null) return trailingWords.length === 1;
  // In "paper of 10 pages", the rest is a length.
  const isAboutTopic =
    isOneOf(nextWord, TITLE_PREPOSITIONS) && !trailingWords.slice(0, 2).some(isNumeral);
  return isContentWord(nextWord) || isAboutTopic;
}

function addPhrase(tokens: Token[], spans: Span[], phrase: Span): Span[] {
  const overlaps = (span: Span): boolean => span.start < phrase.end && phrase.start < span.end;
  if (!spans.filter(overlaps).every((span) => extendsName(tokens, phrase, span))) return spans;
  return [...spans.filter((span) => !overlaps(span)), phrase].sort(
    (first, second) => first.start - second.start,
  );
}

/** Finds names by their nouns, as in "Quiz 2", and by their cues, as in "Field notes due". */
export function findNameSpans(tokens: Token[]): Span[] {
  let spans = findNounSpans(tokens);
  for (const index of tokens.keys()) {
    const isFirstName = (spans[0]?.start ?? Infinity) > index;
    const phrase = findCuedPhrase(tokens, index, isFirstName);
    if (phrase) spans = addPhrase(tokens, spans, phrase);
  }
  return spans;
}
