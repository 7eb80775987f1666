import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatDate } from '../../i18n/dateFormat';
import { useClock } from '../../store/ClockContext';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useListClassesQuery } from '../classes/classes.endpoints';
import { AgendaView } from './AgendaView';
import { BacklogView } from './BacklogView';
import { CALENDAR_VIEWS } from './calendar.rules';
import { CalendarToolbar } from './CalendarToolbar';
import { GridView } from './GridView';
import { useCalendarSelection, type CalendarSelection } from './useCalendarSelection';

/** Below this width, the month's name leaves no room for the Study Plan button's text. */
const MIN_WIDE_HEADER_WIDTH = 370;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { today } = useClock();
  const { width, fontScale } = useWindowDimensions();
  const { data: classRecords = [] } = useListClassesQuery();
  const [storedSelection, updateSelection] = useCalendarSelection();
  const [toolbarPressCount, setToolbarPressCount] = useState(0);
  const [agendaScroll, setAgendaScroll] = useState<{ key: string; topDate: string } | null>(null);

  // The filter ends when its class is deleted.
  const classId = classRecords.find(({ id }) => id === storedSelection.classId)?.id ?? null;
  const selection = { ...storedSelection, classId };
  // A new key remounts the agenda at the selected date. A list can report its position after it unmounts.
  const agendaKey = `${selection.date} ${selection.backlogGroup} ${toolbarPressCount}`;
  const visibleDate = agendaScroll?.key === agendaKey ? agendaScroll.topDate : selection.date;
  const isCurrentYear = visibleDate.slice(0, 4) === today.slice(0, 4);

  function selectFromToolbar(changes: Partial<CalendarSelection>): void {
    updateSelection(changes);
    setToolbarPressCount(toolbarPressCount + 1);
  }

  function addItem(): void {
    router.navigate({
      pathname: '/item/new',
      params: { date: visibleDate, ...(classId && { classId }) },
    });
  }

  function renderView(): ReactNode {
    const viewProps = { selection, onSelect: updateSelection };
    if (selection.view !== 'agenda') return <GridView key={selection.view} {...viewProps} />;
    const group = selection.backlogGroup;
    if (group) return <BacklogView key={group} {...viewProps} group={group} />;
    return (
      <AgendaView
        key={agendaKey}
        {...viewProps}
        onAddItem={addItem}
        onTopDateChange={(topDate) => setAgendaScroll({ key: agendaKey, topDate })}
      />
    );
  }

  const studyPlanAction = {
    label: t('calendar.studyPlan'),
    icon: Sparkles,
    onPress: () => router.navigate('/study-plan'),
  };
  const header = (
    <TabHeader title={formatDate(visibleDate, isCurrentYear ? 'MMMM' : 'MMM yyyy')}>
      {width / fontScale < MIN_WIDE_HEADER_WIDTH ? (
        <IconButton {...studyPlanAction} />
      ) : (
        <Chip {...studyPlanAction} tone="primary" style={styles.studyPlanChip} />
      )}
      <IconButton icon={Plus} variant="primary" label={t('items.add')} onPress={addItem} />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <View style={layout.screenPadding}>
        <SegmentedControl
          options={CALENDAR_VIEWS}
          value={selection.view}
          getLabel={(view) => t(`calendar.views.${view}`)}
          onChange={(view) => selectFromToolbar({ view, backlogGroup: null })}
        />
        <CalendarToolbar
          classRecords={classRecords}
          selection={{ ...selection, date: visibleDate }}
          onSelect={selectFromToolbar}
        />
      </View>
      {renderView()}
    </Screen>
  );
}

const styles = StyleSheet.create({ studyPlanChip: { minHeight: TOUCH_TARGET_SIZE } });
