import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import { SPACING } from '../../theme/tokens';
import { ClassCard } from '../classes/ClassCard';
import { useListClassSummariesQuery } from '../classes/classes.endpoints';
import { describeMeetings } from '../classes/classes.rules';
import { DeleteClassButton } from '../classes/DeleteClassButton';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import { ClassItemsTab } from '../items/ClassItemsTab';
import { ClassMaterialsTab } from '../materials/ClassMaterialsTab';
import { ClassStudyTab } from '../studySets/ClassStudyTab';

const TAB_NAMES = ['items', 'materials', 'study'] as const;
const TAB_COMPONENTS = { items: ClassItemsTab, materials: ClassMaterialsTab, study: ClassStudyTab };

export function ClassDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { now, formatTime } = useClock();
  const { classId, tab } = useLocalSearchParams<{ classId: string; tab?: string }>();
  const query = useListClassSummariesQuery(now);
  const summary = query.data && (query.data.find(({ id }) => id === classId) ?? null);
  if (!summary)
    return (
      <QueryFallbackScreen query={{ ...query, data: query.isFetching ? undefined : summary }} />
    );

  const tabName = TAB_NAMES.find((name) => name === tab) ?? 'items';
  const Tab = TAB_COMPONENTS[tabName];
  // The card would push every study set off a small screen.
  const hasClassCard = tabName !== 'study';
  const classButton = summary.isActive ? (
    <IconButton
      icon={Pencil}
      label={t('classes.edit')}
      onPress={() => router.navigate(`/class/${classId}/edit`)}
    />
  ) : (
    <DeleteClassButton classRecord={summary} />
  );
  const header = (
    <ScreenHeader title={hasClassCard ? undefined : summary.name}>
      <IconButton
        icon={Search}
        label={t('classes.search')}
        onPress={() => router.navigate(`/class/${classId}/search`)}
      />
      {hasClassCard && classButton}
    </ScreenHeader>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {hasClassCard && (
        <ClassCard
          summary={summary}
          overline={joinDetails(summary.code, describeMeetings(summary.meetings, formatTime))}
        />
      )}
      {!summary.isActive && <ReadOnlyBanner />}
      <SegmentedControl
        options={TAB_NAMES}
        value={tabName}
        getLabel={(name) => t(`classes.tabs.${name}`)}
        onChange={(name) => router.setParams({ tab: name })}
      />
    </View>
  );
  return (
    <Screen header={header}>
      <Tab classRecord={summary} listHeader={listHeader} />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: SPACING.md, paddingBottom: SPACING.md } });
