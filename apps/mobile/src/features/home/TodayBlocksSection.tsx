import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useClock } from '../../store/ClockContext';
import { StudyBlockRow } from '../studyPlan/StudyBlockRow';
import { useStudyPlan } from '../studyPlan/StudyPlanProvider';

/** Renders nothing on a day without study blocks. */
export function TodayBlocksSection(): ReactNode {
  const { t } = useTranslation();
  const { today } = useClock();
  const blocks = useStudyPlan().blocksByDate.get(today) ?? [];
  const unskippedBlocks = blocks.filter(({ status }) => status !== 'skipped');
  if (unskippedBlocks.length === 0) return null;

  return (
    <View>
      <SectionHeader
        title={t('home.todayBlocks')}
        action={{ label: t('calendar.studyPlan'), onPress: () => router.navigate('/study-plan') }}
      />
      <ListGroup>
        {unskippedBlocks.map((block) => (
          <StudyBlockRow key={block.id} block={block} />
        ))}
      </ListGroup>
    </View>
  );
}
