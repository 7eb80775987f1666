import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import { getClassLabel } from '../classes/classes.rules';
import { formatInterval } from './formatPlan';
import type { PlanBlock } from './studyPlan.rules';

const STATUS_TONES = { planned: 'primary', done: 'success', skipped: 'neutral' } as const;

/** Opens the block in the Study Plan. */
export const StudyBlockRow = memo(function StudyBlockRow({
  block,
}: {
  block: PlanBlock;
}): ReactNode {
  const { t } = useTranslation();
  const { id: blockId, date, title, classRecord, status } = block;
  const subtitle = joinDetails(getClassLabel(classRecord), formatInterval(block, useClock()));
  const statusLabel = t(`studyPlan.statuses.${status}`);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={joinDetails(title, statusLabel, subtitle)}
      leading={<IconTile icon={Timer} color={classRecord.color} />}
      trailing={<Badge label={statusLabel} tone={STATUS_TONES[status]} />}
      isCompleted={status !== 'planned'}
      onPress={() => router.navigate({ pathname: '/study-plan', params: { date, blockId } })}
    />
  );
});
