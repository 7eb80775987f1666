const WEEKDAYS = String.raw`\b((m|tu?|w|th|r|f){2,5}|(mo|tu|we|th|fr){2,5}|[mt]([/ -]| & )(tu|w|th|r)|(mon|tues?|wed(nes)?|thu(rs?)?|fri)(days?)?)\b`;
const CLOCK_TIME = String.raw`\d{1,2}(:\d\d|( ?[-–] ?\d{1,2})?(:\d\d| ?[ap]\.?m))`;
const COURSEWORK = String.raw`\b(exam|midterm|final|quiz|test|homework|assignment|problem set|paper|essay|project|lab|participation|attendance)`;

export const GRADE_SHARE = String.raw`\d ?(%|percent|points|pts)`;
export const MEETING_TIME = String.raw`${WEEKDAYS}\D{1,30}${CLOCK_TIME}|${CLOCK_TIME}[ apm.,]{1,6}(on )?${WEEKDAYS}`;
/** Case-sensitive, so that they combine with a pattern for a capitalized name. */
export const STAFF_ROLES = {
  assistant: String.raw`\b(T\.?A|GSI|[Tt]eaching ([Aa]ssistant|[Ff]ellow)|TEACHING ASSISTANT)[Ss]?\b`,
  instructor: String.raw`\b([Ii]nstructor|[Pp]rofessor|[Ll]ecturer|INSTRUCTOR|PROFESSOR|LECTURER)[Ss]?\b`,
};

export const EMAIL_ADDRESS = /\w ?(@|[[(]at[\])]) ?[\w-]{1,60}\.\w/;

/** A title page sets facts such as the meeting time in the type of a heading. */
export const FACT_HEADING = new RegExp(
  String.raw`${MEETING_TIME}|^(${STAFF_ROLES.assistant}|${STAFF_ROLES.instructor}|office hours): \w|^(dr|prof)\. `,
  'i',
);

/** Matches `role` as a label or a title, not as a word in a sentence. */
function createStaffLabelPattern(role: string): RegExp {
  return new RegExp(String.raw`(${role})(?=[:\])]|$| [|A-Z]|.{0,30}:)`, 'gm');
}

/**
 * A text is indexed under `word` once for each match of `pattern`, since a student asks for these
 * facts by a word that the text need not contain.
 */
export const IMPLIED_WORDS = [
  { word: 'email', pattern: new RegExp(EMAIL_ADDRESS, 'g') },
  { word: 'phone', pattern: /\b\d{3}\)?[ .-]\d{3}[.-]\d{4}\b/g },
  { word: 'percent', pattern: /\d ?%/g },
  { word: 'ta', pattern: /\bteaching assistant/gi },
  { word: 'assistantname', pattern: createStaffLabelPattern(STAFF_ROLES.assistant) },
  { word: 'instructorname', pattern: createStaffLabelPattern(STAFF_ROLES.instructor) },
  { word: 'classtime', pattern: new RegExp(MEETING_TIME, 'gi') },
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
    /^how (do|can|should) i (contact|reach|email) (the|my|our) (prof|professor|instructor|teacher|ta)$/,
    'the $4 email',
  ],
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
    /(?<=^((when|where|when and where|(what|which) (time|room|days?|building)) (is|are|do|does)|whens|wheres) )(the |this |our |my )?(class|classes|course|lectures?|we)( meet| held| start| end| in| have class)?$/,
    'classtime',
  ],
  [/^((what (is|are)|whats) the )?(class|lecture|meeting|class meeting) times?$/, 'classtime'],
  [
    /^(whos|who is|who are) (the|my|our) (ta|gsi|teaching assistant)s?( (for|of) \w+ (class|course))?$|^(whats|what is) (the|my|our) tas name$/,
    'who is the ta assistantname',
  ],
  [
    /^((whos|who is|who are) (the|my|our) (prof|professor|instructor|teacher|lecturer)s?( (for|of) \w+ (class|course))?|(who teaches|whos teaching|who is teaching) \w+ (class|course)|(whats|what is) (the|my|our) (prof|professor|instructor|teacher)s name)$/,
    'who is the professor instructorname',
  ],
];
