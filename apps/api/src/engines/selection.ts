import { groupBy } from './collections';
import type { StudySetRequest } from './studyEngine';
import { normalizeText } from './textMatching';

const DEFAULT_SIZES = {
  flashcards: Infinity,
  questions: 15,
  practice_exam: 30,
  drill: 10,
};

/** The length of a summary or a guide follows its material. */
export function getMaxEntryCount({ type, size }: StudySetRequest): number {
  return type === 'summary' || type === 'guide' ? Infinity : (size ?? DEFAULT_SIZES[type]);
}

/**
 * Reorders `entries` so that every prefix gives each topic its proportional share. The entries of
 * one topic keep their order.
 */
export function interleaveTopics<Entry extends { topicName: string }>(entries: Entry[]): Entry[] {
  return [...groupBy(entries, (entry) => entry.topicName).values()]
    .flatMap((group) =>
      group.map((entry, index) => ({ entry, quantile: (index + 0.5) / group.length })),
    )
    .toSorted((left, right) => left.quantile - right.quantile)
    .map(({ entry }) => entry);
}

/**
 * Returns the topic to file a passage's entries under, or undefined if a drill excludes the passage.
 * A stored topic may have another name than `topicName`, which the analysis gives it.
 */
export function findRequestedTopic(
  topicName: string,
  passageId: string,
  { topicNames, topicNamesByPassageId }: StudySetRequest,
): string | undefined {
  const isRequested =
    topicNames.length === 0 || topicNames.map(normalizeText).includes(normalizeText(topicName));
  return isRequested ? topicName : topicNamesByPassageId?.[passageId];
}
