import { tokenize, type Token } from './tokens';

const PATTERN_ATOM = /\(\?<\w+>|[A-Za-z'][\w'-]*|\s+/g;

export interface TaggedText {
  text: string;
  tokens: Token[];
  /** "<word TAG>" for each token. Patterns run on this string. */
  encoding: string;
}

function compileAtom(atom: string): string {
  if (atom.startsWith('(')) return atom;
  if (atom.trim() === '') return '';
  if (atom === 'ANY') return '(?:<[^>]*>)';
  return atom === atom.toUpperCase() ? `(?:<[^ ]* ${atom}>)` : `(?:<${atom} \\w+>)`;
}

/**
 * Compiles a regular expression whose atoms are tokens: a lower-case word matches that word, an
 * upper-case word matches that tag, and ANY matches every token. Example: `^DET? ADJ* NOUN (is|are)`.
 */
export function compilePattern(source: string): RegExp {
  return new RegExp(source.replace(/\((?!\?)/g, '(?:').replace(PATTERN_ATOM, compileAtom), 'd');
}

function encodeToken({ text, tag }: Token): string {
  return `<${text.toLowerCase().replace('’', "'").replace(/[<> ]/g, '_')} ${tag}>`;
}

export function tagText(text: string, boldTerms: string[] = []): TaggedText {
  const tokens = tokenize(text, boldTerms);
  return { text, tokens, encoding: tokens.map(encodeToken).join('') };
}

export function matchesPattern(text: string, pattern: RegExp): boolean {
  return pattern.test(tagText(text).encoding);
}

/** Returns, for each match, the original text of each named group. */
export function findMatches(
  { text, tokens, encoding }: TaggedText,
  pattern: RegExp,
): Record<string, string>[] {
  if (!pattern.test(encoding)) return [];
  const countTokens = (offset: number): number => encoding.slice(0, offset).split('>').length - 1;

  return [...encoding.matchAll(new RegExp(pattern, 'dg'))].map((match) => {
    const groups: Record<string, string> = {};
    for (const [name, offsets] of Object.entries(match.indices?.groups ?? {})) {
      if (!match.groups?.[name]) continue;
      const groupTokens = tokens.slice(...offsets.map(countTokens));
      groups[name] = text.slice(groupTokens[0]?.start, groupTokens.at(-1)?.end);
    }
    return groups;
  });
}
