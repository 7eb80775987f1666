import { MONTH } from '../../../../documents/text/datePatterns';
import { createWordSet } from '../../../textMatching';
import { capitalize, COURSE_CODE } from '../../../titles';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import {
  ANNOTATION_LABELS,
  DISCOURSE_NOUNS,
  PROPERTY_LABELS,
  SELECTING_WORDS,
  VAGUE_MODIFIERS,
  VAGUE_NOUNS,
} from '../text/vocabulary';
import { countWords, getContentStems } from '../text/words';

const MAX_SUBJECT_WORDS = 8;
/** Words, in the singular, that could name a part of any course. */
const GENERIC_STEMS = createWordSet(
  ANNOTATION_LABELS,
  DISCOURSE_NOUNS,
  PROPERTY_LABELS,
  SELECTING_WORDS,
  VAGUE_MODIFIERS,
  VAGUE_NOUNS,
  `chapter check continue course discussion exam homework intro introduction lab lecture open practice
  prerequisite project quiz reading slide student suggestion transcript`,
);
const FRAMES = Object.values({
  numbering:
    /^(?:(?:class|day|lec|lecture|level|notes|phase|step|title|\d+)[ :–-]*(?=\d)|(?:notes|\d+) |title: |\d*[:–-] )+/i,
  question: /^what (?:is|are) (?:the |an? )?|(?<=^what (?:is|are) .*)\?$/gi,
  introduction:
    /^(?:(?:an? )?(?:intro(?:duction)? to|overview of|definition of)|more (?:on|about)) (?:the |an? )?/i,
  note: / \([^()]*[\d .][^()]*\)$/,
});
const NON_SUBJECT_PATTERNS = Object.values({
  formula: /[=|…]|--|^\P{L}|^.{0,2}$/u,
  date: new RegExp(String.raw`\b${MONTH}\.? \d{1,2}(?!\d)|\d[/-]\d\d?\b|\d{5}`, 'i'),
  supplement: /\b(?:agenda|appendi\w+|examples?|exercises|goals|slides)$/i,
  courseCode: COURSE_CODE,
});
const SENTENCE = compilePattern(
  'AUX | (?! i|us|its|their) PRON | ^ (CCONJ|SCONJ|ADP|so|why|when|what)',
);

/** True for "Advantages", "Practice problem" and "Lecture 4". */
export function isGenericName(name: string): boolean {
  return getContentStems(name.replace(/\d+/g, ' ')).every((stem) => GENERIC_STEMS.has(stem));
}

function isNounPhrase(subject: string): boolean {
  return (
    countWords(subject) <= MAX_SUBJECT_WORDS &&
    !/[?!]|\.$/.test(subject) &&
    !matchesPattern(subject.toLowerCase(), SENTENCE)
  );
}

/**
 * Returns "Erosion" for "What Is Erosion?", and null for a date, a sentence or a generic label. A long
 * section is a deliberate unit, so its heading may be worded freely.
 */
export function readSubject(heading: string, { isLongSection = false } = {}): string | null {
  const subject = capitalize(FRAMES.reduce((text, frame) => text.replace(frame, ''), heading));
  if (NON_SUBJECT_PATTERNS.some((pattern) => pattern.test(subject))) return null;
  if (isLongSection && countWords(subject) > 2) return subject;
  return !isGenericName(subject) && isNounPhrase(subject) ? subject : null;
}
