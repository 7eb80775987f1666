import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorCard } from '../../components/ColorCard';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ProgressRing } from '../../components/ProgressRing';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import { getClassLabel } from '../classes/classes.rules';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import { calculateMeanMastery } from '../mastery/mastery.rules';
import { TopicMasteryRow } from '../mastery/TopicMasteryRow';
import { useFocusedQueryOptions } from '../studySets/useFocusedQueryOptions';
import { useStudyTopics } from '../studySets/useStudyTopics';
import { describeCoverage } from './describeCoverage';
import { ExamMaterialsSheet } from './ExamMaterialsSheet';
import { ExamStudyButton } from './ExamStudyButton';
import { useGetExamReadinessQuery, type ExamReadiness } from './readiness.endpoints';
import { formatCountdown, isInPracticeWindow } from './readiness.rules';
import { PracticeBanner, UncitedMaterialsBanner } from './ReadinessBanners';

interface ExamOverviewProps {
  readiness: ExamReadiness;
  onChooseMaterials: () => void;
}

function ExamOverview({ readiness, onChooseMaterials }: ExamOverviewProps): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const { exam, classRecord, classMaterials, materialIds, topics } = readiness;
  const { classId, dueAt } = exam;
  const { color, isActive } = classRecord;
  const materialCountText = t('readiness.materials.count', { count: materialIds.length });
  const canChooseMaterials = isActive && classMaterials.length > 0;
  return (
    <View style={layout.stack}>
      <ColorCard color={color} style={layout.tightStack}>
        <Typography variant="bodyStrong" color="onPrimary">
          {exam.title}
        </Typography>
        <Typography variant="display" color="onPrimary">
          {formatCountdown(dueAt, clock)}
        </Typography>
        <Typography variant="caption" color="onPrimary">
          {joinDetails(getClassLabel(classRecord), dueAt && clock.formatInstant(dueAt))}
        </Typography>
      </ColorCard>
      {!isActive && <ReadOnlyBanner />}
      {topics.length === 0 && <OfflineBanner />}
      <ListGroup>
        <ListRow
          title={t('readiness.mastery')}
          subtitle={describeCoverage(readiness)}
          leading={
            <ProgressRing
              label={t('readiness.mastery')}
              value={calculateMeanMastery(topics)}
              color={color}
              size={76}
            />
          }
        />
        <ListRow
          title={t('readiness.materials.title')}
          label={joinDetails(t('readiness.materials.title'), materialCountText)}
          trailing={<Typography color="textSecondary">{materialCountText}</Typography>}
          hasChevron={canChooseMaterials}
          onPress={canChooseMaterials ? onChooseMaterials : undefined}
        />
      </ListGroup>
      {isActive && topics.length > 0 && <UncitedMaterialsBanner readiness={readiness} />}
      {isActive && dueAt !== null && isInPracticeWindow(dueAt, clock) && (
        <PracticeBanner scope={{ classId, materialIds, dueAfter: dueAt }} />
      )}
    </View>
  );
}

export function ExamScreen(): ReactNode {
  const { t } = useTranslation();
  const { openTopics } = useStudyTopics();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const query = useGetExamReadinessQuery(itemId, useFocusedQueryOptions());
  const readiness = query.data;
  if (!readiness) return <QueryFallbackScreen query={query} />;

  const { exam, topics } = readiness;
  const { id: classId, isActive } = readiness.classRecord;
  const openSheet = (): void => setIsSheetVisible(true);
  const header = (
    <ScreenHeader title={t('readiness.title')}>
      {isActive && (
        <IconButton
          icon={Pencil}
          label={t('readiness.edit')}
          onPress={() => router.navigate(`/item/${exam.id}`)}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <GroupedList
        sections={[{ key: 'topics', title: t('readiness.topics'), rows: topics }]}
        renderRow={(topic) => (
          <TopicMasteryRow
            topic={topic}
            onPress={isActive ? () => openTopics({ classId, topicIds: [topic.id] }) : undefined}
          />
        )}
        ListHeaderComponent={<ExamOverview readiness={readiness} onChooseMaterials={openSheet} />}
        ListEmptyComponent={
          <EmptyState
            isInline
            pose="reading"
            title={t('readiness.empty.title')}
            message={t('readiness.empty.message')}
          />
        }
      />
      {isActive && (
        <ScreenFooter>
          <ExamStudyButton readiness={readiness} onChooseMaterials={openSheet} />
        </ScreenFooter>
      )}
      <ExamMaterialsSheet
        isVisible={isSheetVisible}
        readiness={readiness}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
