import { ABBREVIATIONS, PROSE_WORDS } from '../vocabulary/words';
import { isOneOf, omitParentheses, type Token } from './token';

/** Bounds the work for each sentence, so that text without punctuation is parsed in linear time. */
const MAX_SENTENCE_TOKEN_COUNT = 150;
const SEPARATORS = new Set([';', '|', '•', '●']);
const SENTENCE_START = /^[\p{Lu}"“]/u;
const INITIAL = /^\p{L}$/u;
const FULL_STOPS = new Set(['.', '!', '?']);

function isAbbreviation(token: Token, next: Token): boolean {
  if (token.kind === 'time') return next.kind === 'date' || next.kind === 'weekday';
  return token.kind === 'weekday' || INITIAL.test(token.text) || isOneOf(token, ABBREVIATIONS);
}

function endsSentence(previous: Token | undefined, token: Token, next: Token | undefined): boolean {
  if (!isOneOf(token, FULL_STOPS) || !previous || !next) return false;
  return SENTENCE_START.test(next.text) && !isAbbreviation(previous, next);
}

export function splitSentences(tokens: Token[]): Token[][] {
  let sentence: Token[] = [];
  const sentences = [sentence];
  let isInParentheses = false;
  for (const [index, token] of tokens.entries()) {
    if (token.text === '(') isInParentheses = true;
    if (token.text === ')') isInParentheses = false;
    const isBoundary =
      token.kind === 'punctuation' &&
      ((isOneOf(token, SEPARATORS) && !isInParentheses) ||
        endsSentence(tokens[index - 1], token, tokens[index + 1]));
    if (!isBoundary) sentence.push(token);
    if (isBoundary || sentence.length === MAX_SENTENCE_TOKEN_COUNT) {
      sentence = [];
      sentences.push(sentence);
    }
  }
  return sentences.filter(({ length }) => length > 0);
}

/** False for a schedule entry such as "Essay 1 is due". */
export function isProse(tokens: Token[]): boolean {
  return omitParentheses(tokens).some(
    (token, index, mainTokens) =>
      isOneOf(token, PROSE_WORDS) && mainTokens[index + 1]?.kind !== 'due',
  );
}
