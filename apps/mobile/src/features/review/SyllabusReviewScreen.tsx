import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSyllabusQuery } from '../../api/generatedApi';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import { formatLocation } from '../materials/formatLocation';
import { useGetMaterialEntryQuery } from '../materials/materials.endpoints';
import { DeadlineReview } from './DeadlineReview';
import { NoDeadlinesScreen } from './NoDeadlinesScreen';

const TABLE_CELL_SEPARATOR = /\s*\|\s*/;

export function SyllabusReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { now } = useClock();
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  const materialQuery = useGetMaterialEntryQuery(materialId);
  const syllabusQuery = useGetSyllabusQuery({ id: materialId });
  if (materialQuery.data?.source !== 'server') return <QueryFallbackScreen query={materialQuery} />;
  if (!syllabusQuery.data) return <QueryFallbackScreen query={syllabusQuery} />;
  if (syllabusQuery.data.items.length === 0)
    return <NoDeadlinesScreen material={materialQuery.data} />;

  const { classId, fileName, reviewedAt } = materialQuery.data;
  const deadlines = syllabusQuery.data.items.map(
    ({ citation: { snippet, location }, ...item }) => ({
      ...item,
      classId,
      calendarUid: null,
      sourceLine: joinDetails(
        t('review.sourceLine', { snippet: joinDetails(...snippet.split(TABLE_CELL_SEPARATOR)) }),
        location && formatLocation(location),
      ),
    }),
  );
  return (
    <DeadlineReview
      source="syllabus"
      sourceName={fileName}
      classIds={[classId]}
      deadlines={deadlines}
      wasReviewed={reviewedAt !== null}
      isRemovable={(item) => item.source === 'syllabus'}
      markReviewed={(writer) => writer.updateRecord('materials', materialId, { reviewedAt: now })}
      unmarkReviewed={(writer) => writer.updateRecord('materials', materialId, { reviewedAt })}
    />
  );
}
