import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import { useClock } from '../../store/ClockContext';
import { useCountBacklogItemsQuery } from './calendar.endpoints';
import type { CalendarViewProps } from './useCalendarSelection';

const CHIPS = [
  { group: 'overdue', icon: ClockAlert, tone: 'danger' },
  { group: 'undated', icon: CalendarOff, tone: 'warning' },
] as const;

/** Switches the agenda to the overdue or undated items, and back. */
export function BacklogChips({
  selection: { classId, backlogGroup },
  onSelect,
}: CalendarViewProps): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useCountBacklogItemsQuery({ now: useClock().now, classId });
  if (!counts) return null;

  return (
    <View style={layout.wrap}>
      {CHIPS.filter(({ group }) => counts[group] > 0).map(({ group, icon, tone }) => (
        <Chip
          key={group}
          label={t(`calendar.backlog.${group}.chip`, { itemCount: counts[group] })}
          icon={group === backlogGroup ? X : icon}
          tone={tone}
          isSelected={group === backlogGroup}
          onPress={() => onSelect({ backlogGroup: group === backlogGroup ? null : group })}
        />
      ))}
    </View>
  );
}
