import type { Mention } from '../mentions/mention';
import { findToken, isOneOf, omitWords } from '../tokens/token';
import { CONJUNCTIONS, DETERMINERS } from '../vocabulary/words';

/** True if only "and" or a comma separates `mention` from the next name. */
function isConjunct({ after, isLastInSentence }: Mention): boolean {
  const links = omitWords(after, DETERMINERS);
  return (
    !isLastInSentence && links.length > 0 && links.every((link) => isOneOf(link, CONJUNCTIONS))
  );
}

/** Gives each name of "Exam 1 and Exam 2 are on Oct 1 and Nov 5" its date. Returns null if the counts differ. */
function pairWithDates(group: Mention[]): Mention[] | null {
  const details = group.at(-1)?.after ?? [];
  const dateToken = findToken(details, 'date');
  if (group.length < 2 || dateToken?.dates.length !== group.length || dateToken.isRange)
    return null;
  return group.map((mention, index) => {
    const ownDate = { ...dateToken, dates: dateToken.dates.slice(index, index + 1) };
    return { ...mention, after: details.with(details.indexOf(dateToken), ownDate) };
  });
}

/** In "Essay 1 and Quiz 2 due Oct 5", the first name shares what follows the second. */
function shareDetails(group: Mention[]): Mention[] {
  const sharedMentions: Mention[] = [];
  for (const mention of group.toReversed()) {
    const { name, after } = mention;
    const next = sharedMentions.at(-1);
    const isShared =
      omitWords(after, DETERMINERS).some(({ text }) => text !== ',') &&
      name.type !== 'exam' &&
      !name.isPlural;
    sharedMentions.push(next && isShared ? { ...mention, after: next.after } : mention);
  }
  return sharedMentions.reverse();
}

/** Gives the names that a conjunction joins the details that follow the last of them. */
export function distributeDetails(mentions: Mention[]): Mention[] {
  const groups: Mention[][] = [[]];
  for (const mention of mentions) {
    groups.at(-1)?.push(mention);
    if (!isConjunct(mention)) groups.push([]);
  }
  return groups.flatMap((group) => pairWithDates(group) ?? shareDetails(group));
}
