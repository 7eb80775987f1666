import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { ClassRecord } from '../../db/records';
import { joinDetails } from '../../i18n/joinDetails';
import { useGetCourseGradeQuery } from './grades.endpoints';
import { formatGrade } from './grades.rules';

export function GradeSummaryRow({ classRecord }: { classRecord: ClassRecord }): ReactNode {
  const { t } = useTranslation();
  const { currentGrade = null, scoredWeight = 0 } =
    useGetCourseGradeQuery(classRecord.id).data ?? {};
  return (
    <ListGroup>
      <ListRow
        title={joinDetails(
          t('grades.title'),
          currentGrade !== null && t('grades.summary', { grade: formatGrade(currentGrade) }),
        )}
        subtitle={
          currentGrade === null
            ? t('grades.summaryHint')
            : t('grades.coverage', { weight: formatGrade(scoredWeight) })
        }
        leading={<IconTile icon={Award} tone="warning" />}
        hasChevron
        onPress={() => router.navigate(`/class/${classRecord.id}/grades`)}
      />
    </ListGroup>
  );
}
