import { listRequiredKeywords } from '../../retrieval/matching';
import { EMAIL_ADDRESS, MEETING_TIME, STAFF_ROLES } from '../../retrieval/syllabusPatterns';
import type { Keyword } from '../../studyEngine';
import { findCourseworkFact } from './courseworkFacts';
import type { QuestionType } from './questionTypes';
import type { CourseFact } from './selectCourseFact';

const PERSON_NAME = String.raw`(?!Office|Hours|Meeting|Contact)\p{Lu}[\p{L}.'’-]+ \(?\p{Lu}`;
const TITLED_NAME = new RegExp(String.raw`^(Dr\.?|Prof\.?|Professor) ${PERSON_NAME}`, 'mu');

const MEETING = new RegExp(MEETING_TIME, 'i');
const MEETING_SUBJECT = /^((time|room|days?|building) )?classtime$/;
const LECTURE_LABEL = /^(lectures?\b|class( times?| meetings?)?:)/im;
const CLASS_WORD = /\b(class|lectures?(?! hall)|meets|meetings?|times?)\b/i;
const OTHER_EVENT =
  /\b((?<!credits? )hour|oh|exam|midterm|final|quiz|quizze|test|homework|due|review|help|tutoring|discussion|recitation|lab|laboratory|session|appointment)s?\b|\d\/\d/i;

const OFFICE_SUBJECT = /^((prof|professor|instructor|teacher)s? )?office$/;
/** "Office: Stone 210" names a room. "Dean of Students Office at 555-0100" does not. */
const OFFICE_ROOM =
  /(^|[,.;|] |\b(my|in) )office(( hours)? location:|(?! h(ou)?rs| phone).{0,20}\d{3})/im;
const OFFICE_HOURS = /\b((office|student|drop-in|consultation) h(ou)?rs?\b|oh:)/i;
const HOURS = /\d(:\d\d| ?[ap]\.?m\b)|\b(m|tu?|w|th|r|f|\w+days?),? \d\d? ?[-–] ?\d/i;
const NO_FIXED_HOURS = /hours?\W+(tb[ad]|by appointment)/i;

/** Matches "TA: Kim Lee", "Kim Lee (TA)", and a name in the line below the role. */
function createStaffPattern(role: string): RegExp {
  const roleLabel = String.raw`(^|[|:;] )(?!Guest)([\w/]+ ){0,2}(${role})([^:|\n.]{0,30}[:|]|[.\n]| [-–—])`;
  const nameAfterRole = String.raw`${roleLabel}\P{L}*([Nn]ame\W+)?(${PERSON_NAME}|TB[AD])`;
  const nameBeforeRole = String.raw`^${PERSON_NAME}[\p{L} .]{0,25}([,:] | [[(])(${role})`;
  return new RegExp(`${nameAfterRole}|${nameBeforeRole}`, 'mu');
}

const ASSISTANT_ROLE = new RegExp(STAFF_ROLES.assistant);
const ASSISTANT = createStaffPattern(STAFF_ROLES.assistant);
const INSTRUCTOR = createStaffPattern(STAFF_ROLES.instructor);

/** A weekday with a time is a class meeting unless the line gives it to something else. */
function statesMeetingTime(line: string): boolean {
  const timeIndex = line.search(MEETING);
  if (timeIndex < 0) return false;
  const leadIn = line.slice(0, timeIndex);
  return (
    LECTURE_LABEL.test(leadIn) || !(OTHER_EVENT.test(leadIn) || /\bby (appointment|\d)/.test(line))
  );
}

const ASSISTANT_FACT: CourseFact = { isStatement: (line) => ASSISTANT.test(line) };

const ASSISTANT_EMAIL_FACT: CourseFact = {
  isStatement: (line) => ASSISTANT_ROLE.test(line) && EMAIL_ADDRESS.test(line),
  isMention: ASSISTANT_FACT.isStatement,
};

const INSTRUCTOR_FACT: CourseFact = {
  isStatement: (line) => INSTRUCTOR.test(line) || TITLED_NAME.test(line),
  isPreferred: (line) => INSTRUCTOR.test(line),
};

const MEETING_FACT: CourseFact = {
  isStatement: statesMeetingTime,
  isPreferred: (line) => CLASS_WORD.test(line),
};

const OFFICE_FACT: CourseFact = {
  isStatement: (line) => OFFICE_ROOM.test(line),
  isAlternative: (line) => OFFICE_HOURS.test(line) && HOURS.test(line),
};

const OFFICE_HOURS_FACT: CourseFact = {
  isStatement: (line) => OFFICE_HOURS.test(line) && (HOURS.test(line) || NO_FIXED_HOURS.test(line)),
  isPreferred: (line) => HOURS.test(line),
  isMention: (line) => OFFICE_HOURS.test(line),
};

/** Returns the fact that a question asks for, or undefined for any other question. */
export function findCourseFact(keywords: Keyword[], type?: QuestionType): CourseFact | undefined {
  const subject = listRequiredKeywords(keywords)
    .map(({ word }) => word)
    .join(' ');
  if (type?.name === 'time' && /^(time )?office hours$/.test(subject)) return OFFICE_HOURS_FACT;
  if (type?.name === 'location' && OFFICE_SUBJECT.test(subject)) return OFFICE_FACT;
  if (type?.name === 'email' && /^tas? email/.test(subject)) return ASSISTANT_EMAIL_FACT;
  if (type?.name === 'staff' && /^tas?\b/.test(subject)) return ASSISTANT_FACT;
  if (type?.name === 'staff' && /^(prof|instructor|teacher)/.test(subject)) return INSTRUCTOR_FACT;
  return MEETING_SUBJECT.test(subject) ? MEETING_FACT : findCourseworkFact(subject, type);
}
