const WEEKDAYS = String.raw`\b((m|tu?|w|th|r|f){2,5}|[mt][/ ](w|th|r)|(mon|tues?|wed(nes)?|thu(rs?)?|fri)(days?)?)\b`;
const CLOCK_TIME = String.raw`\d(:\d\d|([-–]\d+)?(:\d\d| ?[ap]\.?m))`;
const COURSEWORK = String.raw`\b(exam|midterm|final|quiz|test|homework|assignment|problem set|paper|essay|project|lab|participation|attendance)`;
const GRADE_SHARE = String.raw`\d ?(%|percent|points|pts)`;

export const EMAIL_ADDRESS = /\w ?(@|[[(]at[\])]) ?[\w-]{1,60}\.\w/;

/**
 * A text is indexed under `word` once for each match of `pattern`, since a student asks for these
 * facts by a word that the text need not contain.
 */
export const IMPLIED_WORDS = [
  { word: 'email', pattern: new RegExp(EMAIL_ADDRESS, 'g') },
  { word: 'phone', pattern: /\b\d{3}\)?[ .-]\d{3}[.-]\d{4}\b/g },
  { word: 'percent', pattern: /\d ?%/g },
  { word: 'ta', pattern: /\bteaching assistant/gi },
  {
    word: 'classtime',
    pattern: new RegExp(
      String.raw`(^|^(class|course|lecture|meet|time)[\w /&]{0,25}[:|].{0,30}?|\b(class|course|lecture|we)\w* (will )?meets?\b.{0,30}?)${WEEKDAYS}\D{1,30}\d?${CLOCK_TIME}`,
      'gim',
    ),
  },
  {
    word: 'gradeshare',
    pattern: new RegExp(
      `${COURSEWORK}[^.\\n]{0,40}?${GRADE_SHARE}|^\\d?${GRADE_SHARE}.{0,20}?${COURSEWORK}`,
      'gim',
    ),
  },
];

/** Rewrites what students ask about a course into the words under which a syllabus is indexed. */
export const REPHRASINGS: [pattern: RegExp, replacement: string][] = [
  [/\be mail\b/, 'email'],
  [
    /\b(the|my|our) final(?=$| (worth|weighted|count|cumulative|comprehensive|cover|be|on)\b)/,
    'the final exam',
  ],
  [
    /\bhow (is|are|will) (\w+ ){0,2}grades? (be )?(calculated|computed|determined|weighted)\b/,
    'gradeshare',
  ],
  [/\bhow (am i|are we|will (i|we) be|is (the|this) (class|course)) graded\b/, 'gradeshare'],
  [/\bgrad(e|ing) (breakdown|scheme)\b|\bhow does grading work\b/, 'gradeshare'],
  [
    /(?<=^(when|where|what time|what room) (is|are|do|does) )(the |this |our )?(class|classes|lectures?|we)( meet| held| start| in)?$/,
    'classtime',
  ],
];
