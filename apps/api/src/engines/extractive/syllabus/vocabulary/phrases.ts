// Sources of case-insensitive regular expressions.

export const DUE_PHRASES = [
  // "Due to" gives a cause, unless a recipient follows.
  'due(?! (?:process|diligence|course))(?! to (?!me|us|canvas|blackboard|moodle|gradescope))(?: dates?)?',
  'deadlines?',
  'closes',
  '^deliverables?(?=:)',
  '^assignments? due(?=: \\p{L}{4})',
  'no later than',
  '(?<=must be )(?:returned|received)',
  '(?:submitted|uploaded|(?:turned|handed) in)(?= (?:by|on|before|no later|online|electronically|via|through|in class))',
  // "Essay submission" and "submission by Friday", but not "submission guidelines".
  'submission(?! [a-z])',
  'submission(?= (?:on|by|due|date|deadline))',
];

/** These precede the item, as in "submit Essay 1". */
export const SUBMISSION_VERBS = ['submit', 'submission of', 'upload', '(?:turn|hand)[- ]in'];

/** Phrases that stand in for a date that is not known yet. */
export const UNDATED_PHRASES = [
  String.raw`t\.?b\.?[adc]`,
  'to be (?:announced|determined|confirmed|scheduled|arranged|decided)',
  "final(?:s?['’]?|['’]s) (?:week|period)",
  '^finals$',
  '(?<!final )exam(?:ination)?s? (?:week|period)',
  '(?:during|in) (?:the )?(?:[a-z]+ ){0,2}exam(?:ination)?s? (?:week|period)',
  '(?:scheduled|set|determined) by the (?:registrar|university)',
];

// A label is a column header, or a short line that introduces the lines below it.

export const DUE_LABEL =
  /\b(?:due|deadlines?|deliverables?|submit|submissions?|(?:turn|hand)[- ]in)\b/i;
export const ASSIGNMENT_LABEL =
  /\b(?:assignments?|assessments?|homework|tasks?|milestones?|(?:important|key) dates)\b/i;
export const RELEASE_LABEL = /\b(?:assign(?:ed)?|out|released?|posted|opens?|available|set)\b/i;
export const READING_LABEL = /\b(?:read|readings?|chapters?|text(?:book)?s?|pages)\b/i;
export const OPTIONAL_LABEL = /\b(?:optional|recommended|further|suggested|supplementa\w+)\b/i;
export const DATE_LABEL = /\b(?:dates?|when|week of)\b/i;
export const WEEK_LABEL = /^(?:week|wk)\b/i;
export const WEEK_START_LABEL = /\b(?:week|wk) (?:of|beginning|commencing|starting)\b|\bw\/c\b/i;
export const WEIGHT_LABEL = /%|\b(?:weight\w*|percent\w*)\b/i;
export const TOPIC_LABEL =
  /\b(?:topics?|day|class|lecture|session|activit\w+|component|events?|notes|details|item)\b/i;
export const ROW_LABEL = /^(?:due|read(?:ings?)?|topics?|in[- ]class|assign(?:ed)?):?$/i;
export const TITLE_LABEL = /^(?:title|name|what|item|task|assignment)$/i;
export const NOTE_LABEL = /^(?:notes?|remarks?|comments?|description|location|room)$/i;
export const TYPE_LABEL = /^(?:type|category)$/i;
/** The columns of a student's own tracker that say nothing about the item's name or date. */
export const RECORD_LABEL = /^(?:course|status|priority|done|completed|all day event)\??$/i;

/** Headings of the sections that follow a schedule. */
export const POLICY_HEADING =
  /\b(?:policies|grading|grades|requirements|integrity|honesty|accommodations?|disabilit\w+|attendance|office hours|descriptions?)\b|^(?:course )?(?:assessment|evaluation)$/i;

/** The year, the pages or the quoted title of a reading. */
export const CITATION_MARK = /\((?:19|20)\d\d\)|\bpp?\. ?\d|["”] by /;
