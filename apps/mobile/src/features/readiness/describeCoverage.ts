import { i18n } from '../../i18n/i18n';
import { isTopicStarted } from '../mastery/mastery.rules';
import type { ExamReadiness } from './readiness.endpoints';

/** Says what is still missing: material, study sets, or attempts on some topics. */
export function describeCoverage({
  materialIds,
  uncitedMaterialIds,
  topics,
}: ExamReadiness): string {
  if (materialIds.length === 0) return i18n.t('readiness.noMaterials');
  if (topics.length === 0) return i18n.t('readiness.noTopics');
  const count = topics.filter((topic) => !isTopicStarted(topic)).length;
  return count === 0 && uncitedMaterialIds.length > 0
    ? i18n.t('readiness.notCounted', { count: uncitedMaterialIds.length })
    : i18n.t('readiness.notStarted', { count });
}
