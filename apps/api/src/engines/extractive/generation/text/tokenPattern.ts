import { TAG_CORRECTIONS } from './tagCorrections';
import { tokenize, type Token } from './tokens';

const PATTERN_ATOM = /\(\?<\w+>|[A-Za-z'][\w'-]*|\s+/g;
const TOKEN_WIDTH = 2;
/** The start of Unicode's Private Use Area. */
const FIRST_SYMBOL_CODE = 0xe000;
const OTHER_SYMBOL = '_';

/** The character that stands for each word and tag that some compiled pattern names. */
const symbolsByAtom = new Map<string, string>();

export interface TaggedText {
  text: string;
  tokens: Token[];
  /** Two symbols a token, for its word and its tag. Patterns run on this string. */
  encoding: string;
}

function compileAtom(atom: string): string {
  if (atom.startsWith('(')) return atom;
  if (atom.trim() === '') return '';
  if (atom === 'ANY') return '(?:..)';
  const symbol =
    symbolsByAtom.get(atom) ?? String.fromCharCode(FIRST_SYMBOL_CODE + symbolsByAtom.size);
  symbolsByAtom.set(atom, symbol);
  return atom === atom.toUpperCase() ? `(?:.${symbol})` : `(?:${symbol}.)`;
}

/**
 * Compiles a regular expression whose atoms are tokens: a lower-case word matches that word, an
 * upper-case word matches that tag, and ANY matches every token. Only named groups capture.
 * Example: `^ DET? (?<term> ADJ* NOUN) (is|are)`. Compile a pattern before tagging a text for it.
 */
export function compilePattern(source: string): RegExp {
  return new RegExp(source.replace(/\((?!\?)/g, '(?:').replace(PATTERN_ATOM, compileAtom), 'dg');
}

const CORRECTIONS = TAG_CORRECTIONS.map((correction) => ({
  ...correction,
  pattern: compilePattern(correction.pattern),
}));

function getSymbol(atom: string): string {
  return symbolsByAtom.get(atom) ?? OTHER_SYMBOL;
}

function encodeToken({ text, tag }: Token): string {
  return getSymbol(text.toLowerCase().replace('’', "'")) + getSymbol(tag);
}

/** Updates the tags of `tokens`, and returns their encoding. */
function correctTags(tokens: Token[]): string {
  let encoding = tokens.map(encodeToken).join('');
  for (const { pattern, spelling, previousSpelling, tag } of CORRECTIONS) {
    encoding = encoding.replace(pattern, (symbols, offset: number) => {
      const index = offset / TOKEN_WIDTH;
      const token = tokens[index];
      if (!token || spelling?.test(token.text) === false) return symbols;
      if (previousSpelling?.test(tokens[index - 1]?.text ?? '') === false) return symbols;
      token.tag = tag;
      return encodeToken(token);
    });
  }
  return encoding;
}

export function tagText(text: string, boldTerms: string[] = []): TaggedText {
  const tokens = tokenize(text, boldTerms);
  return { text, tokens, encoding: correctTags(tokens) };
}

export function hasMatch({ encoding }: TaggedText, pattern: RegExp): boolean {
  return encoding.search(pattern) >= 0;
}

export function matchesPattern(text: string, pattern: RegExp): boolean {
  return hasMatch(tagText(text), pattern);
}

function readGroups(match: RegExpExecArray, { text, tokens }: TaggedText): Record<string, string> {
  const groups: Record<string, string> = {};
  for (const [name, offsets] of Object.entries(match.indices?.groups ?? {})) {
    if (!match.groups?.[name]) continue;
    const groupTokens = tokens.slice(...offsets.map((offset) => offset / TOKEN_WIDTH));
    groups[name] = text.slice(groupTokens[0]?.start, groupTokens.at(-1)?.end);
  }
  return groups;
}

/** Returns, for each match of at least one token, the original text of each named group. */
export function findMatches(taggedText: TaggedText, pattern: RegExp): Record<string, string>[] {
  // Not matchAll, which copies the pattern on each call and so costs more than the search.
  const matches: Record<string, string>[] = [];
  pattern.lastIndex = 0;
  let match = pattern.exec(taggedText.encoding);
  while (match?.[0]) {
    matches.push(readGroups(match, taggedText));
    match = pattern.exec(taggedText.encoding);
  }
  return matches;
}
