import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import { sumBy } from '../../lib/collections';
import { useAppearance } from '../../theme/theme';
import { formatShortDuration } from './formatPlan';
import { useStudyPlan } from './StudyPlanProvider';

/** Renders nothing while everything fits. */
export function OverloadBanner({ onAddHours }: { onAddHours?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { overloads } = useStudyPlan();
  const { isLargeText } = useAppearance();
  const isCompact = useIsCompactScreen();
  const [firstOverload] = overloads;
  if (!firstOverload) return null;
  const otherCount = overloads.length - 1;
  const duration = formatShortDuration(sumBy(overloads, ({ minutes }) => minutes));
  const message = t(`studyPlan.overload.${otherCount === 0 ? 'singleItem' : 'severalItems'}`, {
    title: firstOverload.item.title,
    otherCount,
  });
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('studyPlan.overload.title', { duration })}
      // The banner does not scroll, so it must leave room for the screen's content.
      message={isCompact || isLargeText ? undefined : message}
      action={onAddHours && { label: t('studyPlan.overload.addHours'), onPress: onAddHours }}
    />
  );
}
