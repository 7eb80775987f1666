import { DAYS_PER_WEEK, getDistanceToTerm, type Term } from '../../../syllabusDates';
import { assertWithinSyllabusLimit } from '../../../validation/syllabusLimits';
import { isSpecificName, type ItemName } from '../mentions/itemName';
import {
  canBeSameItem,
  haveConflictingNumbers,
  isFinalExam,
  isSameName,
} from '../mentions/nameMatching';
import { isProse } from '../tokens/sentences';
import { hasKind } from '../tokens/token';
import type { Candidate } from './candidate';
import { isStatedDue, isWholePhrase } from './deadlineRules';

const MAX_DAYS_FROM_TERM = 400;
const MAX_USUAL_DAYS_FROM_TERM = 45;
const EXAM_PERIOD_DAY_COUNT = 10;

type Criterion = (candidate: Candidate) => boolean | number;

/** Each criterion ranks a higher value first, and a later one only breaks a tie. */
const RELIABILITY_CRITERIA: Criterion[] = [
  ({ date }) => date !== null,
  (candidate) => !isInferred(candidate),
  ({ isExplicit }) => isExplicit,
  (candidate) => hasOwnDate(candidate),
  ({ mention }) => isWholePhrase(mention),
  ({ date }) => date?.day ?? 0,
];
const NAME_CRITERIA: Criterion[] = [
  ({ mention }) => !mention.name.isPlural,
  ({ name }) => name.number !== null,
  ({ name }) => name.type === 'exam' && name.isConventional && isSpecificName(name),
  ({ name, mention }) => isSpecificName(name) && !isProse(mention.sentence),
  ({ name }) => name.keywords.length,
  ({ name }) => name.headNoun?.family !== 'exam',
];

function compareBy(criteria: Criterion[], first: Candidate, second: Candidate): number {
  const criterion = criteria.find((getRank) => getRank(first) !== getRank(second));
  return criterion ? Number(criterion(second)) - Number(criterion(first)) : 0;
}

function isInferred({ date }: Candidate): boolean {
  return date?.flags.includes('inferred') ?? false;
}

function hasOwnDate({ mention }: Candidate): boolean {
  return hasKind(mention.after, 'date');
}

/** A date years from the term is a citation's. So is one months from it, unless its item is evident. */
function isCitationDate({ name, date, mention }: Candidate, term: Term): boolean {
  const isEvidentItem = name.isConventional || isStatedDue(mention);
  const maxDistance = isEvidentItem ? MAX_DAYS_FROM_TERM : MAX_USUAL_DAYS_FROM_TERM;
  return date !== null && getDistanceToTerm(date.day, term) > maxDistance;
}

/** Keeps every date if most are far from the term, as in an old syllabus. */
function omitCitationDates(candidates: Candidate[], term: Term): Candidate[] {
  const distances = candidates.flatMap(({ date }) =>
    date ? getDistanceToTerm(date.day, term) : [],
  );
  const farCount = distances.filter((distance) => distance > MAX_USUAL_DAYS_FROM_TERM).length;
  if (farCount > distances.length / 2) return candidates;
  return candidates.filter((candidate) => !isCitationDate(candidate, term));
}

/** True for the "Policy Paper" of a schedule and "the research paper" of a paragraph about it. */
function isParaphrase(first: Candidate, second: Candidate): boolean {
  const mentions = [first.mention, second.mention];
  return (
    first.name.headNoun !== null &&
    first.name.headNoun === second.name.headNoun &&
    !haveConflictingNumbers(first.name, second.name) &&
    mentions.filter(({ sentence }) => isProse(sentence)).length === 1
  );
}

/** False for a name that several items can share, such as "Quiz". */
function isUniqueName(name: ItemName): boolean {
  if (name.headNoun?.role !== 'event') return isSpecificName(name);
  return name.number !== null || isFinalExam(name);
}

function isDuplicate(candidate: Candidate, kept: Candidate, term: Term): boolean {
  const { name, date } = candidate;
  if (name.type !== kept.name.type) return false;
  if (!date || !kept.date) {
    if (name.type !== 'exam' && name.number !== null && kept.name.number === null) return false;
    const isInExamPeriod = (kept.date?.day ?? 0) > term.lastDay - EXAM_PERIOD_DAY_COUNT;
    return (
      canBeSameItem(name, kept.name) ||
      (isFinalExam(name) && isInExamPeriod && kept.name.number === null)
    );
  }
  const dayDifference = Math.abs(date.day - kept.date.day);
  if (dayDifference === 0) {
    return name.type === 'exam'
      ? !haveConflictingNumbers(name, kept.name)
      : canBeSameItem(name, kept.name) || isParaphrase(candidate, kept);
  }
  if (!isSameName(name, kept.name)) return false;
  if (candidate.isExplicit) {
    // The date of a row may only be the start of the week in which the item is due.
    const isLessPrecise = hasOwnDate(kept) && !hasOwnDate(candidate);
    return isLessPrecise && isUniqueName(name) && dayDifference < DAYS_PER_WEEK;
  }
  // The schedule also lists an item on the days when it is handed out or prepared for.
  const isSameExam = name.type === 'exam' && dayDifference < DAYS_PER_WEEK;
  return isUniqueName(name) || isSameExam || (isInferred(candidate) && !isInferred(kept));
}

/** Merges the candidates that describe one item, even under two names. */
export function mergeCandidates(candidates: Candidate[], term: Term): Candidate[] {
  assertWithinSyllabusLimit('itemCount', candidates.length);
  const merged: Candidate[] = [];
  const rankedCandidates = omitCitationDates(candidates, term).sort((first, second) =>
    compareBy(RELIABILITY_CRITERIA, first, second),
  );
  for (const candidate of rankedCandidates) {
    const original = merged.find((kept) => isDuplicate(candidate, kept, term));
    if (!original) {
      merged.push({ ...candidate });
    } else if (original.date?.day === candidate.date?.day || isFinalExam(candidate.name)) {
      if (compareBy(NAME_CRITERIA, original, candidate) > 0) original.name = candidate.name;
      original.subtitle ??= candidate.subtitle;
      original.dueTime ??= candidate.dueTime;
    }
  }
  return merged;
}
