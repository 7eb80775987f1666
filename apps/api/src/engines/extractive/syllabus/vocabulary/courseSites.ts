// The interface text of Canvas, Moodle, Brightspace and mail programs.

const ENTRY_TYPE = '(?:Assignment|Quiz|Discussion Topic|Forum)';
export const ENTRY_TYPE_LINE = new RegExp(`^${ENTRY_TYPE}$`);

/** Canvas's course summary puts the type before each title in this column. */
export const SUMMARY_TITLE_LABEL = 'Details';
export const ENTRY_TYPE_PREFIX = new RegExp(`^${ENTRY_TYPE} (?=[A-Z][A-Za-z])(?![IVX]+\\b)`);

const STATUSES = [
  String.raw`(?:[-\d.]+ ?/ ?)?[\d.]+ pts(?:$| No submission| Score)`,
  '(?:Not a|A)vailable (?:until|on|from) ',
  'Open(?:s|ed): ',
  '(?:Not )?Submitted(?:$|\t)',
  String.raw`\w+ (?:is due|closes) · `,
  '(?:Closed|Done|To do|Mark as done|Add submission|Attempt quiz now)$',
  '(?:Upcoming|Overdue|Undated|Past) Assignments$',
];
export const STATUS_LINE = new RegExp(`^(?:${STATUSES.join('|')})`);

export const MAIL_SUBJECT = /^subject: /i;

/** A browser prints the time above each page. */
export const PRINT_HEADER = /^\d\d?\/\d\d?\/\d{2,4}, \d\d?:\d\d(?: [AP]M)?\t/;
