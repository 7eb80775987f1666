import type { ItemName } from './itemName';

/** Exams go by many names, so only "final" and "lab" tell two of them apart. */
function getExamKind({ keywords }: ItemName): string {
  if (keywords.includes('lab') || keywords.includes('practical')) return 'lab';
  return keywords.includes('final') || keywords.includes('comprehensive') ? 'final' : 'midterm';
}

function getDistinctiveKeywords(name: ItemName): string[] {
  if (name.type === 'exam') return [getExamKind(name)];
  // A "homework assignment" is homework.
  const keywords = name.keywords.filter((keyword) => keyword !== 'assignment');
  return keywords.length > 0 ? keywords : name.keywords;
}

export function isFinalExam(name: ItemName): boolean {
  return name.type === 'exam' && getExamKind(name) === 'final';
}

/** True if `name` is `general` with or without more words: "Reading Quiz 2" and "quizzes". */
export function isInstanceOf(name: ItemName, general: ItemName): boolean {
  if (name.type !== general.type) return false;
  if (general.number !== null && general.number !== name.number) return false;
  const keywords = name.type === 'exam' ? [getExamKind(name)] : name.keywords;
  return getDistinctiveKeywords(general).every((keyword) => keywords.includes(keyword));
}

export function isSameName(first: ItemName, second: ItemName): boolean {
  return isInstanceOf(first, second) && isInstanceOf(second, first);
}

export function haveConflictingNumbers(first: ItemName, second: ItemName): boolean {
  if (first.number === null || second.number === null) return false;
  // "Exam 1 Part 2" is numbered 1.2, and belongs to "Exam 1".
  const isWithin = (part: string, whole: string): boolean => `${part}.`.startsWith(`${whole}.`);
  return !isWithin(first.number, second.number) && !isWithin(second.number, first.number);
}

/** True if nothing in the two names says that they are different items. */
export function canBeSameItem(first: ItemName, second: ItemName): boolean {
  if (first.type !== second.type || haveConflictingNumbers(first, second)) return false;
  const isStage = (name: ItemName): boolean => name.headNoun?.role === 'stage';
  if (first.headNoun && second.headNoun && isStage(first) !== isStage(second)) return false;
  return (
    isInstanceOf(first, { ...second, number: null }) ||
    isInstanceOf(second, { ...first, number: null })
  );
}
