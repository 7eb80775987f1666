import { decodeHTMLStrict } from 'entities';

const BOLD = /\*\*(?=\S)([^*]{1,300})\*\*(?!\d)/g;
const ITALIC = /(?<=^|[\s(["“])([*_])(?=[\p{L}"“])([^*_]{1,300})(?<=\S)\1(?=$|[\s.,;:!?)\]"”])/gu;
const IMAGE = /!\[[^[\]]{0,300}\]\([^\s)]{1,500}\)|!\[\[[^[\]]{1,300}\]\]|<img [^<>]{1,500}>/g;
/** `[[text]]`, `[[page|text]]` or `[[page#text]]`. */
const WIKI_LINK = /(?<!\w)\[\[(?:[^[\]]{0,200}[|#])?(\p{L}[^[\]|]{0,200})\]\]/gu;
const LINK = /\[((?:\\.|[^[\]\\]){0,300})\]\((?=[^\s)]{0,500}[./#:])[^\s)]{1,500}\)/g;
const HTML_COMMENT = /<!--.{0,500}?-->/g;
const INLINE_ELEMENT = /<(em|i|small|span|sub|u)(?: [^<>]{0,200})?>(.{0,500}?)<\/\1>/g;
const ORDINAL_SUFFIX = /(?<=\d)<sup>(st|nd|rd|th)<\/sup>/g;
const SUPERSCRIPT = /<sup>([^<>]{1,50})<\/sup>/g;
const BOLD_ELEMENT = /<(b|mark|strong)(?: [^<>]{0,200})?>([^<>*]{1,300})<\/\1>/g;
const HIGHLIGHT = /(?<![\w=*])(==|\*{3})(?=\p{L})([^=*]{1,300})(?<=\S)\1/gu;
const CODE_SPAN = /(?<![\w`])`([^`]{1,300})`(?!`)/g;
/** `[^1]`, and the ` ^a1b2c3` that note apps append to a linked line. */
const REFERENCE_MARK = /\[\^\d{1,3}\]| \^[a-z\d]{6}$/g;
const STRIKETHROUGH = /~~(?=\S)[^~]{1,300}~~ ?/g;
const LINE_BREAK_TAG = /<br ?\/?>/gi;
/** Pandoc's `{#id .class}`. */
const ATTRIBUTE_LIST = /\{[#.][a-z][^{}]{0,200}\}/g;
const ESCAPED_PUNCTUATION = /\\([*_[\]|#$<>])/g;

/** Parenthesizes an exponent of several terms, since "2^n+1" differs from "2^(n+1)". */
function formatExponent(_element: string, exponent: string): string {
  return /\w\W+\w/.test(exponent) ? `^(${exponent})` : `^${exponent}`;
}

/** Reduces HTML and the extensions of note apps to plain text and `**bold**`. */
function simplifyMarkup(text: string): string {
  return text
    .replace(HTML_COMMENT, '')
    .replace(STRIKETHROUGH, '')
    .replace(IMAGE, '')
    .replace(WIKI_LINK, '$1')
    .replace(INLINE_ELEMENT, '$2')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(SUPERSCRIPT, formatExponent)
    .replace(BOLD_ELEMENT, '**$2**')
    .replace(HIGHLIGHT, '**$2**')
    .replace(REFERENCE_MARK, '')
    .replace(ATTRIBUTE_LIST, '')
    .replace(LINE_BREAK_TAG, '\n');
}

/** Removes Markdown's inline syntax. Asterisks and underscores in formulas and names stay. */
export function parseInlineMarkup(source: string): { text: string; boldTerms: string[] } {
  // `split` puts the content of each code span at an odd index.
  const markedText = decodeHTMLStrict(source)
    .split(CODE_SPAN)
    .map((part, index) => (index % 2 === 1 ? part : simplifyMarkup(part)))
    .join('')
    .replace(LINK, '$1');
  return {
    text: markedText.replace(BOLD, '$1').replace(ITALIC, '$2').replace(ESCAPED_PUNCTUATION, '$1'),
    boldTerms: Array.from(markedText.matchAll(BOLD), ([, term = '']) => term),
  };
}
