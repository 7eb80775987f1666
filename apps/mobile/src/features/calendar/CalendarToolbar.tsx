import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { TextButton } from '../../components/TextButton';
import type { ClassRecord } from '../../db/records';
import { useClock } from '../../store/ClockContext';
import { SPACING } from '../../theme/tokens';
import { getClassLabel } from '../classes/classes.rules';
import { ClassPickerSheet } from '../classes/ClassPickerSheet';
import { getAdjacentDate } from './calendar.rules';
import type { CalendarViewProps } from './useCalendarSelection';

/** The class filter, and the buttons that page through the calendar. */
export function CalendarToolbar({
  classRecords,
  selection: { view, date, classId },
  onSelect,
}: CalendarViewProps & { classRecords: ClassRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { today } = useClock();
  const [isFilterVisible, setIsFilterVisible] = useState(false);
  const selectedClass = classRecords.find(({ id }) => id === classId);
  const period = view === 'month' ? 'month' : 'week';
  const selectDate = (newDate: string): void => onSelect({ date: newDate, backlogGroup: null });

  return (
    <>
      <View style={[layout.rowBetween, styles.toolbar]}>
        <Chip
          label={selectedClass ? getClassLabel(selectedClass) : t('calendar.filter.allClasses')}
          color={selectedClass?.color}
          trailingIcon={ChevronDown}
          onPress={() => setIsFilterVisible(true)}
        />
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t(`calendar.previous.${period}`)}
            onPress={() => selectDate(getAdjacentDate(view, date, -1, today))}
          />
          <TextButton label={t('common.today')} onPress={() => selectDate(today)} />
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label={t(`calendar.next.${period}`)}
            onPress={() => selectDate(getAdjacentDate(view, date, 1, today))}
          />
        </View>
      </View>
      <ClassPickerSheet
        isVisible={isFilterVisible}
        title={t('calendar.filter.title')}
        nullOptionTitle={t('calendar.filter.allClasses')}
        selectedId={classId}
        onSelect={(newClassId) => onSelect({ classId: newClassId })}
        onClose={() => setIsFilterVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: SPACING.xs },
  pager: { flexDirection: 'row' },
});
