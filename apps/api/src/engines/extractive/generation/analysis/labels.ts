import { LIST_NOUNS } from '../text/vocabulary';

/** A separator inside parentheses does not count. */
const LABEL = String.raw`(?:[^():=]|\([^()]{0,60}\)){1,70}?`;
const ARROW = '[=-]+>|→|⇒';
/** The dash of a range, as in "1914 - 1918", is no separator. */
const DASH = String.raw`—|[-–]{1,2}(?= )(?!(?<=\d{4} .) (?:\d{4}|\d\d ?:))`;
const LABELLED_TEXT = new RegExp(
  `^(?<label>${LABEL}) ?(?:::?(?= |[A-Z][a-z])|(?<arrow>${ARROW})|=|${DASH}) ?(?<text>.+)$`,
);
const LIST_LABEL =
  /^(?:the )?(?:[\w-]+ ){0,2}?(?<noun>\w+s|criteria) (?:of|for|in|that) [^.?!:]{3,50}:?$/i;

export interface Entry {
  label: string;
  text: string;
}

/** Splits "label: text" at its first colon, dash, equals sign or arrow. "A → B → C" has no label. */
export function splitLabel(line: string): Entry | null {
  const { label, text, arrow } = LABELLED_TEXT.exec(line)?.groups ?? {};
  const isChain = arrow !== undefined && text?.includes(arrow);
  return label && text && !isChain ? { label, text } : null;
}

/** True for "Three types of rock" and "Causes of the war:". */
export function isListLabel(label: string): boolean {
  return LIST_NOUNS.has(LIST_LABEL.exec(label)?.groups?.noun?.toLowerCase() ?? '');
}
