import type { StudySetType } from '../../api/generatedApi';
import type { Material } from '../../db/records';
import { normalizeText } from '../../lib/normalizeText';
import { isWeakTopic, sortByMastery, type TopicMastery } from '../mastery/mastery.rules';

export const MAX_TITLE_LENGTH = 120;
export const MAX_SOURCE_COUNT = 100;
export const MAX_TOPIC_COUNT = 50;
const DEFAULT_DRILL_TOPIC_COUNT = 3;

/** A syllabus describes the course instead of teaching it, so it is a source only if nothing else is. */
export function omitSyllabi<Source extends Pick<Material, 'kind'>>(materials: Source[]): Source[] {
  const courseMaterials = materials.filter(({ kind }) => kind !== 'syllabus');
  return courseMaterials.length > 0 ? courseMaterials : materials;
}

/** An exam or a guide covers the whole class, and other types the newest material, which is first in `materials`. */
export function selectDefaultSourceIds(
  type: StudySetType,
  materials: Pick<Material, 'id' | 'kind'>[],
): string[] {
  const sourceCount = type === 'practice_exam' || type === 'guide' ? MAX_SOURCE_COUNT : 1;
  return omitSyllabi(materials)
    .slice(0, sourceCount)
    .map(({ id }) => id);
}

/** The lowest weak topics or, if no topic is weak, the lowest of all. */
export function selectDrillTopicIds(topics: TopicMastery[]): string[] {
  const weakTopics = topics.filter(isWeakTopic);
  return sortByMastery(weakTopics.length > 0 ? weakTopics : topics)
    .slice(0, DEFAULT_DRILL_TOPIC_COUNT)
    .map(({ id }) => id);
}

/** Returns the topic to show before the answer is revealed, or null if its name contains the answer. */
export function getTopicHint(topicName: string | null, answer: string): string | null {
  return topicName && !normalizeText(topicName).includes(normalizeText(answer)) ? topicName : null;
}
