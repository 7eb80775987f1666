const ABBREVIATIONS = new Map([
  ['hw', 'homework'],
  ['ps', 'problem set'],
  ['pset', 'problem set'],
  ['ch', 'chapter'],
  ['examination', 'exam'],
  ['i', '1'],
  ['ii', '2'],
  ['iii', '3'],
  ['iv', '4'],
  ['one', '1'],
  ['two', '2'],
  ['three', '3'],
  ['four', '4'],
]);
const FILLER_WORDS = new Set(['the', 'due', 'no']);
/** A title with one of these names another piece of work than the same title without it. */
const DISTINGUISHING_WORDS = new Set([
  'draft',
  'proposal',
  'outline',
  'review',
  'revision',
  'corrections',
  'practice',
  'reflection',
  'presentation',
  'quiz',
  'pre',
  'prelab',
  'part',
  'project',
  'paper',
]);

/** "HW #03" and "Homework 3" give the same words. */
function splitTitle(title: string): string[] {
  const words = title.toLowerCase().match(/\d+|\p{L}+/gu) ?? [title];
  return words
    .filter((word) => !FILLER_WORDS.has(word))
    .flatMap((word) => (ABBREVIATIONS.get(word) ?? word.replace(/^0+(?=\d)/, '')).split(' '));
}

export function normalizeTitle(title: string): string {
  return splitTitle(title).join(' ');
}

/** "homework 3" for "HW 3: Paper circuits" and for "Homework 3". Null unless that part ends in a number. */
export function getNumberedLabel(title: string): string | null {
  const label = normalizeTitle(title.replace(/:.*/, ''));
  return /\d$/.test(label) ? label : null;
}

/** True if one normalized title only adds a description to the other: "quiz 1" and "quiz 1 cells". */
export function areTitlesSimilar(leftTitle: string, rightTitle: string): boolean {
  const [shorter, longer] =
    leftTitle.length <= rightTitle.length ? [leftTitle, rightTitle] : [rightTitle, leftTitle];
  if (!` ${longer} `.includes(` ${shorter} `)) return false;
  const addedWords = ` ${longer} `.replace(` ${shorter} `, ' ').split(' ');
  return !addedWords.some((word) => DISTINGUISHING_WORDS.has(word));
}
