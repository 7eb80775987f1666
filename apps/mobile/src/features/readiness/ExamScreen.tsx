import { router, useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ColorCard } from '../../components/ColorCard';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ProgressRing } from '../../components/ProgressRing';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import { useIsOnline } from '../../store/SessionContext';
import { getClassLabel } from '../classes/classes.rules';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import { calculateMeanMastery } from '../mastery/mastery.rules';
import { TopicMasteryRow } from '../mastery/TopicMasteryRow';
import { useStudyTopics } from '../studySets/useStudyTopics';
import { AddMaterialButton } from '../uploads/AddMaterialButton';
import { describeCoverage } from './describeCoverage';
import { ExamMaterialsSheet } from './ExamMaterialsSheet';
import { useGetExamReadinessQuery, type ExamReadiness } from './readiness.endpoints';
import { findWeakestTopic, formatCountdown, isInPracticeWindow } from './readiness.rules';
import { PracticeBanner, UncitedMaterialsBanner } from './ReadinessBanners';

function StudyButton({
  readiness: {
    exam: { classId },
    materialIds,
    topics,
  },
}: {
  readiness: ExamReadiness;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openTopics, isPending } = useStudyTopics();
  const weakestTopic = findWeakestTopic(topics);
  if (weakestTopic) {
    return (
      <Button
        icon={Play}
        label={t('readiness.actions.study')}
        onPress={() => openTopics({ classId, topicIds: [weakestTopic.id] })}
      />
    );
  }
  if (materialIds.length === 0) return <AddMaterialButton classId={classId} />;
  return (
    <Button
      icon={Layers}
      label={t('readiness.actions.generate')}
      isDisabled={!isOnline}
      isLoading={isPending}
      onPress={() => openTopics({ classId, topicIds: [], sourceMaterialIds: materialIds })}
    />
  );
}

export function ExamScreen(): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const refreshControl = useSyncRefreshControl();
  const { openTopics } = useStudyTopics();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const query = useGetExamReadinessQuery(useLocalSearchParams<{ itemId: string }>().itemId);
  const readiness = query.data;
  if (!readiness) return <QueryFallbackScreen query={query} />;

  const { exam, classRecord, classMaterials, materialIds, topics } = readiness;
  const { classId, dueAt } = exam;
  const { color, isActive } = classRecord;
  const materialCountText = t('readiness.materials.count', { count: materialIds.length });
  const openSheet = (): void => setIsSheetVisible(true);
  const canChooseMaterials = isActive && classMaterials.length > 0;
  const needsChoice =
    materialIds.length === 0 && classMaterials.some(({ kind }) => kind !== 'syllabus');
  const footer = needsChoice ? (
    <Button label={t('readiness.actions.chooseMaterials')} onPress={openSheet} />
  ) : (
    <StudyButton readiness={readiness} />
  );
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
    <ScrollScreen header={header} footer={isActive && footer} refreshControl={refreshControl}>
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
          onPress={canChooseMaterials ? openSheet : undefined}
        />
      </ListGroup>
      {isActive && topics.length > 0 && <UncitedMaterialsBanner readiness={readiness} />}
      {isActive && dueAt !== null && isInPracticeWindow(dueAt, clock) && (
        <PracticeBanner scope={{ classId, materialIds, dueAfter: dueAt }} />
      )}
      {topics.length > 0 && (
        <View>
          <SectionHeader title={t('readiness.topics')} />
          <ListGroup>
            {topics.map((topic) => (
              <TopicMasteryRow
                key={topic.id}
                topic={topic}
                onPress={isActive ? () => openTopics({ classId, topicIds: [topic.id] }) : undefined}
              />
            ))}
          </ListGroup>
        </View>
      )}
      <ExamMaterialsSheet
        isVisible={isSheetVisible}
        readiness={readiness}
        onClose={() => setIsSheetVisible(false)}
      />
    </ScrollScreen>
  );
}
