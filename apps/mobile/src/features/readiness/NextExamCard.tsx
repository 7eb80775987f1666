import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { formatPercentage } from '../../i18n/formatPercentage';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import { useTabQueryOptions } from '../../store/tabVisibility';
import { getClassLabel } from '../classes/classes.rules';
import { ITEM_TYPE_ICONS } from '../items/itemTypes';
import { calculateMeanMastery } from '../mastery/mastery.rules';
import { describeCoverage } from './describeCoverage';
import { useListUpcomingReadinessQuery } from './readiness.endpoints';
import { formatCountdown } from './readiness.rules';

export function NextExamCard(): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const query = useListUpcomingReadinessQuery(
    { now: clock.now, examCount: 1 },
    useTabQueryOptions(),
  );
  const readiness = query.data?.[0];
  if (!readiness) return null;

  const { exam, classRecord, topics } = readiness;
  const mastery = calculateMeanMastery(topics);
  const subtitle = joinDetails(getClassLabel(classRecord), formatCountdown(exam.dueAt, clock));
  const coverage = describeCoverage(readiness);
  return (
    <View>
      <SectionHeader title={t('readiness.nextExam')} />
      <ListGroup>
        <ListRow
          title={exam.title}
          subtitle={subtitle}
          label={joinDetails(
            exam.title,
            t('readiness.title'),
            mastery !== null && formatPercentage(mastery),
            subtitle,
            coverage,
          )}
          leading={
            mastery === null ? (
              <IconTile icon={ITEM_TYPE_ICONS.exam} color={classRecord.color} />
            ) : (
              <ProgressRing
                label={t('readiness.mastery')}
                value={mastery}
                color={classRecord.color}
              />
            )
          }
          hasChevron
          onPress={() => router.navigate(`/exam/${exam.id}`)}
        >
          <Typography variant="caption" color="primaryText">
            {coverage}
          </Typography>
        </ListRow>
      </ListGroup>
    </View>
  );
}
