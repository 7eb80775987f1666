import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/Checkbox';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import type { ClassRecord, Item } from '../../db/records';
import { joinDetails } from '../../i18n/joinDetails';
import { getLocalDateTime } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { useColors } from '../../theme/theme';
import { getClassLabel } from '../classes/classes.rules';
import { formatShortDueTime } from './formatShortDueTime';
import { ITEM_TYPE_ICONS } from './itemTypes';
import { useItemCompletion } from './useItemCompletion';

interface ItemRowProps {
  item: Item;
  classRecord: Pick<ClassRecord, 'name' | 'code' | 'color' | 'isActive'>;
  /** The detail that the list's heading already gives. */
  omittedDetail?: 'class' | 'date';
  /** Called when the checkbox is pressed, before the change is written. */
  onToggle?: () => void;
}

/** Opens the item's editor, and has a checkbox that marks it done. */
export const ItemRow = memo(function ItemRow({
  item,
  classRecord,
  omittedDetail,
  onToggle,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const clock = useClock();
  const { isDone, setDone } = useItemCompletion(item);
  const due = item.dueAt === null ? null : getLocalDateTime(item.dueAt, clock.timeZone);
  const isUrgent = !isDone && classRecord.isActive && due !== null && due.date <= clock.today;

  function describeDueTime(): string {
    if (!due) return t('items.noDate');
    return omittedDetail === 'date' ? clock.formatTime(due.time) : formatShortDueTime(due, clock);
  }

  function toggleDone(isChecked: boolean): void {
    onToggle?.();
    void setDone(isChecked);
  }

  const classText = omittedDetail !== 'class' && getClassLabel(classRecord);
  const weightText = item.weightPct !== null && t('items.weight', { weightPct: item.weightPct });
  const statusText = item.status === 'in_progress' && t('items.statuses.in_progress');
  const label = joinDetails(
    item.title,
    t(`items.types.${item.type}`),
    classText,
    item.dueAt === null ? t('items.noDate') : clock.formatInstant(item.dueAt),
    weightText,
    statusText,
  );
  const subtitle = (
    <>
      {classText && `${classText} · `}
      <Typography variant="caption" color={isUrgent ? 'dangerText' : 'textSecondary'}>
        {describeDueTime()}
      </Typography>
      {weightText && ` · ${weightText}`}
    </>
  );

  return (
    <ListRow
      title={item.title}
      subtitle={subtitle}
      label={label}
      leading={<IconTile icon={ITEM_TYPE_ICONS[item.type]} color={classRecord.color} />}
      trailing={!classRecord.isActive && <Lock size={18} color={colors.textSecondary} />}
      trailingControl={
        classRecord.isActive && (
          <Checkbox
            label={t('items.markDone', { title: item.title })}
            isChecked={isDone}
            onChange={toggleDone}
          />
        )
      }
      isCompleted={isDone}
      onPress={() => router.navigate(`/item/${item.id}`)}
    >
      {statusText && (
        <Typography variant="captionStrong" color="primaryText">
          {statusText}
        </Typography>
      )}
    </ListRow>
  );
});
