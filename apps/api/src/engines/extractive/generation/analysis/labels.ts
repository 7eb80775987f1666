import { LIST_NOUNS } from '../text/vocabulary';

/** A separator inside parentheses does not count. */
const LABELLED_TEXT =
  /^(?<label>(?:[^():=]|\([^()]{0,40}\)){1,70}?)(?: ?::? | ?(?:[=-]+>|→|—) ?| ?= ?| ?[-–]{1,2} )(?<text>.+)$/;
const LIST_LABEL =
  /^(?:the )?(?:[\w-]+ ){0,2}?(?<noun>\w+s|criteria) (?:of|for|in|that) [^.?!:]{3,50}:?$/i;

/** Splits "label: text" at its first colon, dash, equals sign or arrow. */
export function splitLabel(line: string): { label: string; text: string } | null {
  const { label, text } = LABELLED_TEXT.exec(line)?.groups ?? {};
  return label && text ? { label, text } : null;
}

/** True for "Three types of rock" and "Causes of the war:". */
export function isListLabel(label: string): boolean {
  return LIST_NOUNS.has(LIST_LABEL.exec(label)?.groups?.noun?.toLowerCase() ?? '');
}
