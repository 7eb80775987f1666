import { i18n } from '../../i18n/i18n';
import { isTopicStarted } from '../mastery/mastery.rules';
import type { ExamReadiness } from './readiness.endpoints';

/** Says what is still missing: material, a first study set, or attempts on some topics. */
export function describeCoverage({ materialIds, topics }: ExamReadiness): string {
  if (materialIds.length === 0) return i18n.t('readiness.noMaterials');
  if (topics.length === 0) return i18n.t('readiness.noTopics');
  return i18n.t('readiness.notStarted', {
    count: topics.filter((topic) => !isTopicStarted(topic)).length,
  });
}
