import { MONTH } from '../../../documents/text/datePatterns';
import { normalizeQuestion } from '../../retrieval/questionWords';
import { EMAIL_ADDRESS, GRADE_SHARE } from '../../retrieval/syllabusPatterns';

export const CALENDAR_DATE = new RegExp(
  [
    String.raw`\d/\d|\d[.-]\d\d?[.-]\d`,
    String.raw`\b(mon|tues|wednes|thurs|fri|satur|sun)day`,
    String.raw`\b${MONTH}\.? ?\d|\d(st|nd|rd|th)?[ -]${MONTH}`,
    String.raw`\btb[ad]\b|\bweek \d`,
  ].join('|'),
  'i',
);
const DATE_OR_TIME = new RegExp(
  String.raw`${CALENDAR_DATE.source}|\b(1\d|20)\d\d\b|\d ?[ap]\.?m\b|\d:\d|by appointment`,
  'i',
);

const PROPER_NAME = /\p{Lu}[\p{Ll}.]+ \p{Lu}\p{Ll}|\p{Ll} \(?\p{Lu}\p{Ll}/u;
export const SHARE = new RegExp(GRADE_SHARE, 'i');

export interface QuestionType {
  name: string;
  /** Matches the normalized question. */
  questionPattern: RegExp;
  /** What a sentence that answers such a question tends to contain. */
  answerPattern: RegExp;
  /** Set if the answer is at most this many sentences with `answerPattern`, not an explanation. */
  maxFactCount?: number;
  /** True if a bold term counts like `answerPattern`. */
  acceptsBoldTerm?: boolean;
  /** True if the answer is where the material defines or labels the subject. */
  prefersDefinition?: boolean;
}

/** In order of precedence. */
const QUESTION_TYPES: QuestionType[] = [
  {
    name: 'term',
    acceptsBoldTerm: true,
    questionPattern: /\b(called|call|known as|(word|term|name) for|which term)\b/,
    answerPattern: /\b(called|calls?|known as|termed|referred to as|dubbed|named|term)\b/i,
  },
  {
    name: 'reason',
    questionPattern: /\b(why|how come|caus(e|es|ed)|reasons?|purpose)\b/,
    answerPattern:
      /\b(because|since|due to|caus(e|es|ed|ing)|reason|result|so that|therefore|thus|why|in order to|leads? to|led to)\b/i,
  },
  {
    name: 'example',
    questionPattern: /\bexamples?\b/,
    answerPattern: /\b(examples?|for instance|such as|e\.g|consider|suppose|imagine)\b/i,
  },
  { name: 'grading', questionPattern: /\bgradeshare\b/, answerPattern: SHARE, maxFactCount: 8 },
  {
    name: 'share',
    questionPattern: /\b(what (percent|percentage)|worth|weighted)\b/,
    answerPattern: SHARE,
    maxFactCount: 3,
  },
  {
    name: 'quantity',
    questionPattern:
      /\bhow (many|much|long|old|far|big|often|fast)\b|\b(what|typical|average|standard) (\w+ )?(value|rate|range|temperature|number|size)\b/,
    answerPattern:
      /\d|\b(two|three|four|five|six|seven|eight|nine|ten|twelve|half|twice|hundred|thousand|million)\b/i,
  },
  {
    name: 'time',
    questionPattern:
      /^(and |so )?(whens|when (is|are|was|were|did|will))\b|\bwhat (year|time|day|date)\b|\b(date|when|due|deadline|classtime|office hours)$|\b(deadline|date) (for|of)\b/,
    answerPattern: DATE_OR_TIME,
    maxFactCount: 3,
  },
  {
    name: 'email',
    questionPattern: /\bemail( address)?$/,
    answerPattern: EMAIL_ADDRESS,
    prefersDefinition: true,
    maxFactCount: 3,
  },
  {
    name: 'location',
    questionPattern: /^(and |so )?wheres?\b/,
    answerPattern:
      /\b((takes?|took) place|occurs?|occurred|located|found in|held|comes? from|room|hall)\b/i,
  },
  {
    name: 'staff',
    questionPattern: /\b(assistantname|instructorname)$/,
    answerPattern: PROPER_NAME,
    maxFactCount: 2,
    prefersDefinition: true,
  },
  {
    name: 'person',
    questionPattern: /^(and |so )?whos?\b/,
    answerPattern: PROPER_NAME,
  },
  {
    name: 'choice',
    acceptsBoldTerm: true,
    questionPattern: /\bwhich\b|^what (?!is|are|was|were|do|did|can|happen|about)/,
    answerPattern: /\b(called|known as)\b|[\p{Ll},] \p{Lu}\p{Ll}/u,
  },
  {
    name: 'comparison',
    prefersDefinition: true,
    questionPattern: /\b(differ\w*|vs|compare)\b/,
    answerPattern: /\b(whereas|unlike|in contrast|difference between)\b/i,
  },
  {
    name: 'definition',
    prefersDefinition: true,
    questionPattern:
      /^(what (is|are|was|were)|whats|explain|describe|tell me)\b|\b(mean|meaning|defined?|definition|stand for)\b|^\S+( \S+){0,2}$/,
    answerPattern: /\b(refers? to|defined as)\b/i,
  },
];

export function getQuestionType(question: string): QuestionType | undefined {
  const text = normalizeQuestion(question);
  return QUESTION_TYPES.find(({ questionPattern }) => questionPattern.test(text));
}
