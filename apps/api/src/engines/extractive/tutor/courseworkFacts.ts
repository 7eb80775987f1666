import { convertToTerm } from '../../retrieval/terms';
import { CALENDAR_DATE, SHARE, type QuestionType } from './questionTypes';
import type { CourseFact } from './selectCourseFact';

/** In prose, a value belongs to a name within this many characters. */
const MAX_VALUE_DISTANCE = 130;

/** The names in a group mean the same coursework. */
const NAME_GROUPS = [
  'hw|homework|assignment|problem set|pset|ps',
  'exam|examination|test|mid[ -]?term|prelim',
  'essay|paper',
  'quiz',
  'lab',
  'project',
  'report',
];
const NUMBER_WORDS = ['one|i', 'two|ii', 'three|iii', 'four|iv', 'five|v'];
const ORDINALS = ['first|1st', 'second|2nd', 'third|3rd', 'fourth|4th', 'fifth|5th'];

const PENALTY = /\b(late|penalty|deducted|missing)\b/i;

const QUESTION_END = '( exam| assignment)?( (due|deadline|date|worth|weighted))*$';
const EXAM_QUESTION = new RegExp(
  String.raw`^(?:(?:time|day|date|percent\w*) )?(final|mid ?terms?)${QUESTION_END}`,
);
/** "Review for Exam 2" and "midterm report" do not name the exam itself. */
const NOT_AFTER_PREPARATION = String.raw`(?<!\b(review|study|prepare|practice|discussion|after|before|no|not have a)( session)?( for| of)?( the)?( midterm)? )`;
const NOT_BEFORE_OTHER_NOUN = String.raw`(?!( exam)?( #?\d)? (review|prep|discussion|report|paper|project|grade\b|score|exemption))`;

/** A schedule may also list the day on which the work is handed out. */
const NOT_BEFORE_RELEASE = String.raw`(?!( \([^)]*\))?:?( is)? (assigned|out|released|posted|distributed)\b(?![^|]{0,20}\bdue))`;

/** The sources of two patterns: for one piece of coursework, and for what to offer in its absence. */
interface Coursework {
  name: string;
  alternative: string;
}

const FINAL_EXAM: Coursework = {
  name: String.raw`(?<!\b(be|is|are) )\bfinal( exam(ination)?s?\b|(?= ?[:(|,.]|$| (is|will|on)\b| \d))`,
  alternative: String.raw`\bfinal (paper|project|essay)\b`,
};
const MIDTERM: Coursework = {
  name: String.raw`\bmid[ -]?terms?\b`,
  alternative: String.raw`\b(exam|test|prelim) ?#?([123]|i+|one|two)\b`,
};

/** Returns 2 for "hw 2" and for "second hw", and 0 if `subject` has no numbered name of `names`. */
function parseNumber(subject: string, names: string): number {
  const numeral = new RegExp(
    String.raw`\b(?:${names}) (\d+|one|two|three|four|five)${QUESTION_END}`,
  ).exec(subject)?.[1];
  if (numeral) return Number(convertToTerm(numeral));
  return (
    1 +
    ORDINALS.findIndex((ordinal) =>
      new RegExp(`(${ordinal}) (${names})${QUESTION_END}`).test(subject),
    )
  );
}

function createNumberedCoursework(names: string, number: number): Coursework {
  const numerals = [`0?${number}`, ...NUMBER_WORDS.slice(number - 1, number)].join('|');
  const ordinals = ORDINALS[number - 1] ?? `${number}th`;
  return {
    // The 2 of "HW 2/14" or "Quiz 2%" is not an item's number.
    name: String.raw`\b((${names})( no\.)?[ #-]{0,3}(${numerals})\b(?![/:.]\d| ?%)|(${ordinals}) (${names})\b)`,
    // A rule for all items, such as "Homework is due on Fridays".
    alternative: String.raw`(^|: |\b(each|all|weekly) )((${names})s? )+(is|are|will be) (\w+ )?(due|worth)\b`,
  };
}

function findCoursework(subject: string): Coursework | undefined {
  for (const names of NAME_GROUPS) {
    const number = parseNumber(subject, names);
    if (number > 0) return createNumberedCoursework(names, number);
  }
  const examName = EXAM_QUESTION.exec(subject)?.[1];
  if (!examName) return undefined;
  return examName === 'final' ? FINAL_EXAM : MIDTERM;
}

function createMentionPattern(name: string): RegExp {
  return new RegExp(
    NOT_AFTER_PREPARATION + name + NOT_BEFORE_OTHER_NOUN + NOT_BEFORE_RELEASE,
    'im',
  );
}

/** In a table row, the value may be in any cell. */
function hasValueNearName(line: string, name: RegExp, value: RegExp): boolean {
  const match = name.exec(line);
  if (!match) return false;
  const nearbyText = line.slice(
    Math.max(0, match.index - MAX_VALUE_DISTANCE),
    match.index + match[0].length + MAX_VALUE_DISTANCE,
  );
  return value.test(line.includes(' | ') ? line : nearbyText);
}

/** Returns the date or the weight that a question asks for, if `subject` is one piece of coursework. */
export function findCourseworkFact(subject: string, type?: QuestionType): CourseFact | undefined {
  if (type?.name !== 'time' && type?.name !== 'share') return undefined;
  const coursework = findCoursework(subject);
  if (!coursework) return undefined;

  const value = type.name === 'time' ? CALENDAR_DATE : SHARE;
  const name = createMentionPattern(coursework.name);
  const alternative = createMentionPattern(coursework.alternative);
  const deadline = new RegExp(
    String.raw`${name.source}[^|,;\d]{0,20}\bdue\b|\bdue: ${name.source}`,
    'i',
  );
  return {
    isStatement: (line) =>
      hasValueNearName(line, name, value) && !(value === SHARE && PENALTY.test(line)),
    isPreferred: (line) => deadline.test(line),
    isAlternative: (line) => hasValueNearName(line, alternative, value),
    isMention: (line) => new RegExp(coursework.name, 'i').test(line),
  };
}
