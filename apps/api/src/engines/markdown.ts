const INLINE_SYNTAX = /[\\`*_[\]<>~|]|&(?=#?\w+;)/g;
const LINE_START_SYNTAX = /^[#+=-]|(?<=^\d+)[.)](?=\s|$)/;

/** Returns one line of Markdown that renders as `text`. */
export function escapeMarkdown(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(LINE_START_SYNTAX, '\\$&');
}
