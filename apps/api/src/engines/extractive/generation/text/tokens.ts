import { nlp } from '../../nlp';

/**
 * `tag` is a Universal Dependencies part of speech, with these additions: PAST and GERUND for verb
 * forms, POSSESSIVE, BOLD for a whole bold term, and the values of PUNCTUATION_TAGS.
 */
export interface Token {
  text: string;
  tag: string;
  start: number;
  end: number;
}

const PUNCTUATION_TAGS = new Map(
  Object.entries({
    ',': 'COMMA',
    ':': 'COLON',
    ';': 'SEMICOLON',
    '(': 'OPEN',
    ')': 'CLOSE',
    '—': 'DASH',
    '–': 'DASH',
    '-': 'DASH',
    '--': 'DASH',
  }),
);
const IGNORED_PUNCTUATION = new Set(`.!“”"‘’'`);
const PAST_FORM =
  /(?:[^e]ed|[^p]en|ught|own|made|held|found|built|sent|kept|lost|paid|sold|bound|sunk|gave|took|came|went|began|wrote|grew|^led|^won|^saw|^got|^done)$/;
const WORD_JOINER = /[-/+'’]/;
const WORD_OR_COMPOUND = /[\p{L}\p{N}]+(?:[-/][\p{L}\p{N}]+)*\+?(?:['’]s\b|(?<=s)['’](?= ))?/gu;
const OPEN_CLASS_TAGS = new Set(['NOUN', 'VERB', 'ADJ', 'X', 'INTJ']);

function refineTag(text: string, tag: string, index: number): string {
  if (index > 0 && OPEN_CLASS_TAGS.has(tag) && /^\p{Lu}/u.test(text)) return 'PROPN';
  if (tag === 'VERB' && text.endsWith('ing')) return 'GERUND';
  if (tag === 'VERB' && PAST_FORM.test(text)) return 'PAST';
  return PUNCTUATION_TAGS.get(text) ?? tag;
}

function runTagger(text: string): Token[] {
  const taggedTokens = nlp.readDoc(text).tokens();
  // eslint-disable-next-line @typescript-eslint/unbound-method -- wink-nlp identifies it by reference.
  const tags = taggedTokens.out(nlp.its.pos);
  let end = 0;
  return taggedTokens.out().map((tokenText, index) => {
    const start = Math.max(text.indexOf(tokenText, end), end);
    end = start + tokenText.length;
    return { text: tokenText, tag: refineTag(tokenText, tags[index] ?? 'X', index), start, end };
  });
}

/** Replaces the tokens that span exactly `text` at offset `start`, if any do, with one token. */
function mergeTokens(
  tokens: Token[],
  { text, start }: Pick<Token, 'text' | 'start'>,
  getTag: (parts: Token[]) => string | null,
): void {
  const end = start + text.length;
  const firstIndex = tokens.findIndex((token) => token.start === start);
  const lastIndex = tokens.findIndex((token) => token.end === end);
  if (firstIndex < 0 || lastIndex < 0) return;
  const tag = getTag(tokens.slice(firstIndex, lastIndex + 1));
  if (tag) tokens.splice(firstIndex, lastIndex - firstIndex + 1, { text, tag, start, end });
}

/** Returns null for a contraction such as "it's", whose parts stay separate. */
function getCompoundTag(parts: Token[]): string | null {
  const { text = '', tag = '' } = parts.at(-1) ?? {};
  if (parts.length === 1) return null;
  if (/^['’]/.test(text)) return /NOUN|PROPN/.test(parts[0]?.tag ?? '') ? 'POSSESSIVE' : null;
  return tag === 'ADJ' || tag === 'PAST' || text === 'like' ? 'ADJ' : 'NOUN';
}

export function tokenize(text: string, boldTerms: string[] = []): Token[] {
  // The tagger takes a final "in." or "I." for an abbreviation.
  const tokens = runTagger(text.replace(/\.$/, ''));
  const words = WORD_JOINER.test(text) ? text.matchAll(WORD_OR_COMPOUND) : [];
  for (const { 0: word, index } of words) {
    if (WORD_JOINER.test(word)) mergeTokens(tokens, { text: word, start: index }, getCompoundTag);
  }
  for (const term of boldTerms) {
    // A plural ending is often left outside the bold type.
    const start = text.indexOf(term);
    const inflectedTerm = text.startsWith(`${term}s`, start) ? `${term}s` : term;
    mergeTokens(tokens, { text: inflectedTerm, start }, () => 'BOLD');
  }
  return tokens.filter((token) => !IGNORED_PUNCTUATION.has(token.text));
}
