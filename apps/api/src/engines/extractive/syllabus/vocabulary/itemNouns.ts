import type { SyllabusItem } from '../../../studyEngine';

export interface ItemNoun {
  /** The name that all spellings share. */
  family: string;
  /** A regular expression for the singular forms. */
  spellings: string;
  type: SyllabusItem['type'];
  /**
   * - `event` takes place on its date, so it is a deadline without the word "due".
   * - `work` is handed in.
   * - `stage` is handed in as a step of other work, as in "draft of Essay 1".
   * - `activity` is usually a class session, and is a deadline only when it is due.
   */
  role: 'event' | 'work' | 'stage' | 'activity';
  /** The word also occurs in lecture topics, as in "the ratio test". */
  isAmbiguous?: boolean;
}

function defineAssignments(role: ItemNoun['role'], families: string): ItemNoun[] {
  return families
    .split(/\s+/)
    .map((family) => ({ family, spellings: family, type: 'assignment', role }));
}

/** The first match wins, so a phrase precedes the words in it. */
export const ITEM_NOUNS: ItemNoun[] = [
  { family: 'exam', spellings: 'examination|test', type: 'exam', role: 'event', isAmbiguous: true },
  { family: 'exam', spellings: 'exam', type: 'exam', role: 'event' },
  {
    family: 'midterm',
    spellings: 'mid[- ]?term(?: assessment)?|prelim|mid-?sem|mt(?= ?#?\\d)',
    type: 'exam',
    role: 'event',
  },

  // Text that is pasted from a PDF has the "fi" ligature.
  { family: 'final', spellings: 'final|\uFB01nal', type: 'exam', role: 'event', isAmbiguous: true },
  { family: 'practical', spellings: 'lab practic(?:al|um)', type: 'exam', role: 'event' },
  { family: 'quiz', spellings: 'quiz', type: 'quiz', role: 'event' },
  { family: 'presentation', spellings: 'presentation', type: 'assignment', role: 'event' },
  { family: 'speech', spellings: 'speech', type: 'assignment', role: 'event', isAmbiguous: true },
  {
    family: 'homework',
    spellings: 'home ?work(?: set)?|hm?wk?|webassign|webwork',
    type: 'assignment',
    role: 'work',
  },
  {
    family: 'problem set',
    spellings: '(?:problem|exercise) (?:set|sheet)|p-?set|ps(?= ?#?\\d\\d?\\b)',
    type: 'assignment',
    role: 'work',
  },
  {
    family: 'assignment',
    spellings: 'assigne?ment|(?:assign|ass[nt]?|asgn?|pa)\\.?(?= ?#?\\d\\d?\\b)',
    type: 'assignment',
    role: 'work',
  },
  { family: 'project', spellings: 'project|proj\\.?(?= ?#?\\d)', type: 'assignment', role: 'work' },
  { family: 'write-up', spellings: 'write-?up', type: 'assignment', role: 'work' },
  { family: 'précis', spellings: 'pr[eé]cis', type: 'assignment', role: 'work' },
  {
    family: 'review',
    spellings: '(?:book|literature|lit|article|film|critical) review',
    type: 'assignment',
    role: 'work',
  },
  { family: 'paper', spellings: 'review paper(?! ?#?\\d)|paper', type: 'assignment', role: 'work' },
  { family: 'brief', spellings: '(?:case|policy) brief', type: 'assignment', role: 'work' },
  { family: 'peer review', spellings: 'peer review', type: 'assignment', role: 'activity' },
  { family: 'case study', spellings: 'case study', type: 'assignment', role: 'activity' },
  ...defineAssignments(
    'work',
    'essay report portfolio reflection response memo critique worksheet coursework',
  ),
  ...defineAssignments(
    'stage',
    'draft outline proposal prospectus bibliography milestone checkpoint deliverable',
  ),
  ...defineAssignments(
    'activity',
    `lab exercise journal discussion post blog poster abstract summary analysis revision activity
    assessment task`,
  ),
];
