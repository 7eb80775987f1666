import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Minus from 'lucide-react-native/icons/minus';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { ClassRecord } from '../../db/records';
import { calculateOutlook, formatGrade, type CourseGrade } from './grades.rules';

const DEFAULT_TARGET_GRADE = 90;
const MAX_TARGET_GRADE = 100;
const OUTLOOK_STYLES = {
  reachable: { icon: Target, tone: 'primary' },
  secured: { icon: PartyPopper, tone: 'success' },
  outOfReach: { icon: CircleAlert, tone: 'danger' },
  unknown: { icon: Scale, tone: 'warning' },
} as const;

export function TargetGradeCard({
  classRecord,
  grade,
}: {
  classRecord: ClassRecord;
  grade: CourseGrade;
}): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const { id, isActive } = classRecord;
  const storedGrade = classRecord.targetGradePct ?? DEFAULT_TARGET_GRADE;
  // `storedGrade` lags behind quick presses, which would then be lost.
  const [pendingGrade, setPendingGrade] = useState<number | null>(null);
  if (pendingGrade === storedGrade) setPendingGrade(null);
  const targetGrade = pendingGrade ?? storedGrade;
  const { status, neededAverage, remainingWeight, worstGrade, bestGrade } = calculateOutlook(
    grade,
    targetGrade,
  );
  const values = {
    needed: formatGrade(neededAverage),
    remaining: formatGrade(remainingWeight),
    worst: formatGrade(worstGrade),
    best: formatGrade(bestGrade),
    total: formatGrade(grade.totalWeight),
    missing: formatGrade(grade.missingWeight),
  };

  if (grade.totalWeight === 0)
    return (
      <Banner
        icon={Scale}
        tone="primary"
        title={t('grades.noWeights.title')}
        message={t('grades.noWeights.message')}
      />
    );

  async function saveTargetGrade(targetGradePct: number): Promise<void> {
    setPendingGrade(targetGradePct);
    const isSaved = await writeRecords((writer) =>
      writer.updateRecord('classes', id, { targetGradePct }),
    );
    if (!isSaved) setPendingGrade(null);
  }

  return (
    <Card>
      <View style={layout.rowBetween}>
        <IconButton
          icon={Minus}
          label={t('grades.target.decrease')}
          isDisabled={!isActive || targetGrade <= 1}
          onPress={() => saveTargetGrade(targetGrade - 1)}
        />
        <View accessible aria-live="polite" style={layout.center}>
          <Typography variant="caption" color="textSecondary">
            {t('grades.target.label')}
          </Typography>
          <Typography variant="display">{formatGrade(targetGrade)}</Typography>
        </View>
        <IconButton
          icon={Plus}
          label={t('grades.target.increase')}
          isDisabled={!isActive || targetGrade >= MAX_TARGET_GRADE}
          onPress={() => saveTargetGrade(targetGrade + 1)}
        />
      </View>
      <Banner
        {...OUTLOOK_STYLES[status]}
        title={t(`grades.outlook.${status}.title`, values)}
        message={t(`grades.outlook.${status}.message`, values)}
      />
      {grade.missingWeight > 0 && (
        <Typography variant="caption" color="textSecondary" isCentered>
          {t('grades.missingWeight', values)}
        </Typography>
      )}
    </Card>
  );
}
