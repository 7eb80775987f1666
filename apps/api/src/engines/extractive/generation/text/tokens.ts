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
const IGNORED_PUNCTUATION = /^[.!“”"‘’']$/;
const PAST_FORM =
  /(?:[^e]ed|[^p]en|ught|own|made|held|found|built|sent|kept|lost|paid|sold|bound)$/;
const WORD_OR_COMPOUND = /[\p{L}\p{N}]+(?:[-/][\p{L}\p{N}]+)*\+?(?:['’]s\b|(?<=s)['’](?= ))?/gu;
const OPEN_CLASS_TAGS = new Set(['NOUN', 'VERB', 'ADJ', 'X', 'INTJ']);

/** The tagger's frequent errors. The patterns match a token and its neighbors, each as "word TAG". */
const TAG_CORRECTIONS = [
  // The government sets a limit.
  {
    previous: / (?:NOUN|PROPN|BOLD)$/,
    token: / NOUN$/,
    next: /^(?:an?|the|its|their|how|what) /,
    tag: 'VERB',
  },
  // Rain causes erosion.
  { previous: /[^s] NOUN$/, token: /[^csiu]s NOUN$/, next: / NOUN$/, tag: 'VERB' },
  // The solar constant is ...
  { previous: /^(?:an?|the) | ADJ$/, token: / ADJ$/, next: / (?:AUX|OPEN)$/, tag: 'NOUN' },
  // Lists are sets of ...
  { previous: /^(?:is|are) | ADJ$/, token: / VERB$/, next: /^of /, tag: 'NOUN' },
  // ... passed zoning acts, which ...
  { previous: /(?:tion|ment|ing) NOUN$/, token: / VERB$/, next: / (?:COMMA|AUX)$/, tag: 'NOUN' },
  // Transport of sand is ...
  { previous: /^$/, token: /^(?!think )\w+[^s] VERB$/, next: /^of /, tag: 'NOUN' },
  // The mean value ...
  { previous: /^(?:an?|the) DET$/, token: / VERB$/, next: /^/, tag: 'NOUN' },
];

function refineTag(text: string, tag: string, index: number): string {
  if (index > 0 && OPEN_CLASS_TAGS.has(tag) && /^\p{Lu}/u.test(text)) return 'PROPN';
  if (index === 0 && /^(?:when|where|while|once)$/i.test(text)) return 'SCONJ';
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

function correctTags(tokens: Token[]): Token[] {
  const descriptions = ['', ...tokens.map(({ text, tag }) => `${text.toLowerCase()} ${tag}`)];
  return tokens.map((token, index) => {
    const [previous = '', current = '', next = ''] = descriptions.slice(index, index + 3);
    const correction = TAG_CORRECTIONS.find(
      (rule) => rule.token.test(current) && rule.next.test(next) && rule.previous.test(previous),
    );
    return correction ? { ...token, tag: correction.tag } : token;
  });
}

export function tokenize(text: string, boldTerms: string[] = []): Token[] {
  // The tagger takes a final "in." or "I." for an abbreviation.
  const tokens = runTagger(text.replace(/\.$/, ''));
  for (const { 0: word, index } of text.matchAll(WORD_OR_COMPOUND)) {
    if (/[-/+'’]/.test(word)) mergeTokens(tokens, { text: word, start: index }, getCompoundTag);
  }
  for (const term of boldTerms) {
    // A plural ending is often left outside the bold type.
    const start = text.indexOf(term);
    const inflectedTerm = text.startsWith(`${term}s`, start) ? `${term}s` : term;
    mergeTokens(tokens, { text: inflectedTerm, start }, () => 'BOLD');
  }
  return correctTags(tokens.filter((token) => !IGNORED_PUNCTUATION.test(token.text)));
}
