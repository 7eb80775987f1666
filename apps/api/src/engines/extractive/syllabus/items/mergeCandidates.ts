import { getDistanceToTerm, type Term } from '../../../syllabusDates';
import { canBeSameItem, isSameName, type ItemName } from '../mentions/itemName';
import type { Candidate } from './candidate';

/** Bounds the pairwise comparison for a document that is not a syllabus. */
const MAX_CANDIDATE_COUNT = 2000;
const MAX_DAYS_FROM_TERM = 400;

/** A date years from the term is a citation's, unless the whole syllabus is that old. */
function omitCitationDates(candidates: Candidate[], term: Term): Candidate[] {
  const nearCandidates = candidates.filter(
    ({ date }) => date === null || getDistanceToTerm(date.day, term) <= MAX_DAYS_FROM_TERM,
  );
  return nearCandidates.length > candidates.length / 2 ? nearCandidates : candidates;
}

/** False for a name that several items can share, such as "Quiz". */
function isUniqueName({ number, keywords, headNoun }: ItemName): boolean {
  if (headNoun?.family === 'presentation') return false;
  return (
    number !== null ||
    keywords.includes('final') ||
    (headNoun?.role !== 'event' && keywords.length > 1)
  );
}

function isInferred({ date }: Candidate): boolean {
  return date?.flags.includes('inferred') ?? false;
}

function isDuplicate(candidate: Candidate, kept: Candidate): boolean {
  const { name, date } = candidate;
  if (name.type !== kept.name.type) return false;
  if (date === null)
    return canBeSameItem(name, kept.name) || (name.type === 'exam' && name.title.length <= 4);
  if (date.day === kept.date?.day) {
    return name.type === 'exam'
      ? name.number === null || kept.name.number === null || name.number === kept.name.number
      : canBeSameItem(name, kept.name);
  }
  // The schedule also lists an item on the days when it is handed out or worked on.
  return (
    !candidate.isExplicit &&
    (isUniqueName(name) || (isInferred(candidate) && !isInferred(kept))) &&
    isSameName(name, kept.name) &&
    (name.type !== 'exam' || name.headNoun === kept.name.headNoun || kept.isExplicit)
  );
}

/** Dated before undated, explicit before listed, numbered before unnumbered, later before earlier. */
function compareByReliability(first: Candidate, second: Candidate): number {
  const compareBy = (getRank: (candidate: Candidate) => boolean | number): number =>
    Number(getRank(second)) - Number(getRank(first));
  return (
    compareBy(({ date }) => date !== null) ||
    compareBy((candidate) => !isInferred(candidate)) ||
    compareBy(({ isExplicit }) => isExplicit) ||
    compareBy(({ date }) => date?.day ?? 0)
  );
}

/** Prefers a printed number, then a name that the schedule would use, then the longer name. */
function selectName(first: Candidate, second: Candidate): ItemName {
  const getScore = ({ name, mention }: Candidate): number =>
    (mention.name.number === null ? 0 : 100) +
    (mention.name.isPlural ? 0 : 20) +
    (name.isConventional && name.type === 'exam' ? 10 : 0) +
    name.keywords.length;
  return getScore(second) > getScore(first) ? second.name : first.name;
}

/** Merges the candidates that describe one item, even under two names. */
export function mergeCandidates(candidates: Candidate[], term: Term): Candidate[] {
  const merged: Candidate[] = [];
  const plausible = omitCitationDates(candidates.slice(0, MAX_CANDIDATE_COUNT), term);
  for (const candidate of plausible.sort(compareByReliability)) {
    const original = merged.find((kept) => isDuplicate(candidate, kept));
    if (!original) {
      merged.push({ ...candidate });
    } else if (original.date?.day === candidate.date?.day) {
      original.name = selectName(original, candidate);
      original.dueTime ??= candidate.dueTime;
    }
  }
  return merged;
}
