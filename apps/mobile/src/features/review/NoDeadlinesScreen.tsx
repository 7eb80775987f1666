import { router } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { Material } from '../../db/records';
import { useClock } from '../../store/ClockContext';

export function NoDeadlinesScreen({ material }: { material: Material }): ReactNode {
  const { t } = useTranslation();
  const { now } = useClock();
  const writeRecords = useWriteRecords();
  const { id, classId, fileName, reviewedAt } = material;

  // There is nothing to confirm, so seeing this screen completes the review.
  useEffect(() => {
    if (!reviewedAt)
      void writeRecords((writer) => writer.updateRecord('materials', id, { reviewedAt: now }));
  }, [id, now, reviewedAt, writeRecords]);

  const footer = (
    <>
      <Button
        icon={Upload}
        label={t('review.empty.uploadSchedule')}
        onPress={() => router.replace(`/class/${classId}/upload?kind=syllabus`)}
      />
      <Button
        variant="secondary"
        label={t('review.empty.importCalendar')}
        onPress={() => router.replace('/course-calendar')}
      />
      <TextButton
        label={t('review.empty.addItem')}
        onPress={() => router.replace(`/item/new?classId=${classId}`)}
      />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title={t('review.title')} />} footer={footer}>
      <EmptyState
        pose="thinking"
        title={t('review.empty.title')}
        message={t('review.empty.message', { sourceName: fileName })}
      />
    </ScrollScreen>
  );
}
