const LETTER_OR_DIGIT = String.raw`[\p{L}\p{N}]`;
export const WORD_END = `(?!${LETTER_OR_DIGIT})`;
export const WEB_ADDRESS = String.raw`(?:https?://|www\.)\S+`;
/** The punctuation inside "take-home", "Q&A" and "2.1", but not in "Essay-due". */
const WORD_JOINER = String.raw`(?:[-'’&](?=\p{L})(?!due)|[-.](?=\d))`;
/** "2.1, 2.2, 2.4" is one word, so that it stays in a title. */
const SECTION_LIST = String.raw`\d\d?\.\d\d?(?:, \d\d?\.\d\d?\b){1,9}(?! ?%)`;
export const WORD = String.raw`n/a\b|${SECTION_LIST}|${LETTER_OR_DIGIT}+(?:${WORD_JOINER}${LETTER_OR_DIGIT}+)*`;
