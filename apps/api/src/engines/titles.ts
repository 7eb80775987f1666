import { truncateAtWord } from './citations';
import { normalizeText } from './textMatching';

/** The number of opening passages that `getMaterialTitle` reads. */
export const TITLE_PASSAGE_COUNT = 2;
const MAX_TITLE_LENGTH = 80;
export const COURSE_CODE = /^[A-Z]{2,4} ?\d{3,4}/;
const FILE_EXTENSION = /\.(?:pdf|docx|pptx|txt|md|jpe?g|png|aac|m4a|mp3|wav)$/i;
const COPY_SUFFIX = /(?: \(\d+\)| copy)+$/i;
const UNIT_NUMBER =
  /^(?:[a-z]{2,4} ?\d{3,4}.{1,80}?\b)?(?:chapter|ch|lecture|lec|lesson|module|part|section|session|topic|unit|week|wk)\.? ?(?:\d+(?:\.\d+)*|[IVX]+\b)\W*/i;
const SECTION_PREFIX = /^(?:\d+(?:\.\d+)+\.?|\d{1,2}[.:)]|[IVX]+\.|(?:Review|Revision|Recap):) /;
export const CONTINUATION_SUFFIX =
  /[ ,–-]*(?:[([](?:\d+(?: ?(?:\/|of) ?\d)?|cont[^)]*|again)[)\]]|\bcont(?:inued?|['’]?d)?[.…]*)$/i;
/** Headings that could open a part of any material. */
const GENERIC_HEADING =
  /^(?:(?:an? |the |some |more |key |quick )?(?:intro(?:duction)?|overview|background|summary|conclusions?|review|recap|notes?|examples?|general|basics|definitions?|terms|vocab(?:ulary)?|glossary|discussion|motivation|misc|why|takeaways|untitled)|(?:figure|table|slide|page) [\d ]+|learning objectives.*|agenda|outline|)$/;
const MINOR_WORDS = /(?<=[^:] )(?:A|An|And|As|At|By|For|From|In|Of|On|Or|The|To|Vs|With)\b/g;

export function capitalize(text: string): string {
  // Case carries meaning in a symbol such as "mRNA", "pH" or "p-value".
  const isSymbol = /^(?:\p{Ll}+\p{Lu}|(?!a )\p{Ll}(?!\p{L}))/u.test(text);
  return isSymbol ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

export function truncateTitle(title: string): string {
  return truncateAtWord(title, MAX_TITLE_LENGTH);
}

function convertUpperCase(heading: string): string {
  const isUpperCase = !/\p{Ll}/u.test(heading) && /\p{Lu}{6}|\p{Lu}{3} \p{Lu}{3}/u.test(heading);
  if (!isUpperCase) return heading;
  return heading
    .replace(/(?<=\p{L})[\p{L}’']+/gu, (letters) => letters.toLowerCase())
    .replace(MINOR_WORDS, (word) => word.toLowerCase());
}

/** Returns the subject that `heading` names, without numbering, or null if it names none. */
export function getHeadingSubject(heading: string): string | null {
  const subject = truncateTitle(heading.replace(UNIT_NUMBER, ''))
    .replace(SECTION_PREFIX, '')
    .replace(CONTINUATION_SUFFIX, '')
    .replace(/:$/, '');
  return GENERIC_HEADING.test(normalizeText(subject))
    ? null
    : capitalize(convertUpperCase(subject));
}

function formatFileName(fileName: string): string {
  const baseName = fileName.replace(FILE_EXTENSION, '').replace(COPY_SUFFIX, '');
  const separators = baseName.includes(' ') ? /[\s_]+/g : /[_-]+/g;
  const words = baseName.replace(separators, ' ').trim();
  return truncateTitle(words === '' ? fileName : capitalize(words));
}

/** Returns the heading that a material starts with or, failing that, its file name in words. */
export function getMaterialTitle(fileName: string, passages: { heading: string | null }[]): string {
  // A title slide often names the course above the lecture.
  const heading = passages
    .slice(0, TITLE_PASSAGE_COUNT)
    .map((passage) => passage.heading ?? '')
    .find((text) => !COURSE_CODE.test(text.replace(UNIT_NUMBER, '')));
  return getHeadingSubject(heading ?? '') ?? formatFileName(fileName);
}
