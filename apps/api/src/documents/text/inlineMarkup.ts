import { decodeHTMLStrict } from 'entities';

const BOLD = /\*\*(?=\S)([^*]{1,300})\*\*(?!\d)/g;
const ITALIC = /(?<=^|[\s(["“])([*_])(?=[\p{L}"“])([^*_]{1,300})(?<=\S)\1(?=$|[\s.,;:!?)\]"”])/gu;
const LINK = /!?\[((?:\\.|[^[\]\\]){0,300})\]\((?=[^\s)]{0,500}[./#:])[^\s)]{1,500}\)/g;
const HTML_COMMENT = /<!--.{0,500}?-->/g;
const LINE_BREAK_TAG = /<br ?\/?>/gi;
/** Pandoc's `{#id .class}`. */
const ATTRIBUTE_LIST = /\{[#.][a-z][^{}]{0,200}\}/g;
const ESCAPED_PUNCTUATION = /\\([*_[\]|#$<>])/g;

/** Removes Markdown's inline syntax. Asterisks and underscores in formulas and names stay. */
export function parseInlineMarkup(source: string): { text: string; boldTerms: string[] } {
  const markedText = decodeHTMLStrict(source)
    .replace(HTML_COMMENT, '')
    .replace(LINK, '$1')
    .replace(ATTRIBUTE_LIST, '')
    .replace(LINE_BREAK_TAG, '\n');
  return {
    text: markedText.replace(BOLD, '$1').replace(ITALIC, '$2').replace(ESCAPED_PUNCTUATION, '$1'),
    boldTerms: Array.from(markedText.matchAll(BOLD), ([, term = '']) => term),
  };
}
