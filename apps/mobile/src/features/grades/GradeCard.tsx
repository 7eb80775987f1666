import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ColorCard } from '../../components/ColorCard';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import type { ClassRecord, Item } from '../../db/records';
import { joinDetails } from '../../i18n/joinDetails';
import { getClassLabel } from '../classes/classes.rules';
import { calculateAverageScore, calculateCourseGrade, formatGrade } from './grades.rules';

/** Shows the average score until a scored item has a weight. */
export function GradeCard({
  classRecord,
  items,
}: {
  classRecord: ClassRecord;
  items: Item[];
}): ReactNode {
  const { t } = useTranslation();
  const { currentGrade, scoredWeight } = calculateCourseGrade(items);
  const shownGrade = currentGrade ?? calculateAverageScore(items);
  const isAverage = shownGrade !== currentGrade;
  const caption =
    currentGrade === null
      ? t(isAverage ? 'grades.averageHint' : 'grades.noScoresHint')
      : t('grades.coverage', { weight: formatGrade(scoredWeight) });

  return (
    <ColorCard color={classRecord.color} style={layout.tightStack}>
      <Typography variant="caption" color="onPrimary">
        {joinDetails(
          getClassLabel(classRecord),
          t(isAverage ? 'grades.average' : 'grades.current'),
        )}
      </Typography>
      <Typography variant="display" color="onPrimary" style={shownGrade !== null && styles.grade}>
        {shownGrade === null ? t('grades.noScores') : formatGrade(shownGrade)}
      </Typography>
      {currentGrade !== null && (
        <ProgressBar label={caption} value={scoredWeight / 100} tone="onColor" />
      )}
      <Typography variant="caption" color="onPrimary">
        {caption}
      </Typography>
    </ColorCard>
  );
}

const styles = StyleSheet.create({ grade: { fontSize: 48, lineHeight: 54 } });
