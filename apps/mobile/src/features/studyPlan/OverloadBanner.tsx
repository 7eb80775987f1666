import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { sumBy } from '../../lib/collections';
import { formatShortDuration } from './formatPlan';
import { useStudyPlan } from './StudyPlanProvider';

/** Renders nothing while everything fits. */
export function OverloadBanner({ onAddHours }: { onAddHours?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { overloads } = useStudyPlan();
  const [firstOverload] = overloads;
  if (!firstOverload) return null;
  const otherCount = overloads.length - 1;
  const duration = formatShortDuration(sumBy(overloads, ({ minutes }) => minutes));
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('studyPlan.overload.title', { duration })}
      message={t(`studyPlan.overload.${otherCount === 0 ? 'singleItem' : 'severalItems'}`, {
        title: firstOverload.item.title,
        otherCount,
      })}
      action={onAddHours && { label: t('studyPlan.overload.addHours'), onPress: onAddHours }}
    />
  );
}
