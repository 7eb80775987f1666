import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useClock } from '../../store/ClockContext';
import { formatShortDuration } from './formatPlan';
import { useStudyPlan } from './StudyPlanProvider';

const MAX_ROW_COUNT = 20;

/** Each row opens its item, whose estimate the student can lower. Renders nothing while everything fits. */
export function OverloadList(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useClock();
  const { overloads } = useStudyPlan();
  if (overloads.length === 0) return null;
  const otherCount = overloads.length - MAX_ROW_COUNT;
  return (
    <View>
      <SectionHeader title={t('studyPlan.overload.listTitle')} />
      <ListGroup>
        {overloads.slice(0, MAX_ROW_COUNT).map(({ item, minutes }) => {
          const subtitle = t('studyPlan.due', { time: formatInstant(item.dueAt) });
          const duration = formatShortDuration(minutes);
          return (
            <ListRow
              key={item.id}
              title={item.title}
              subtitle={subtitle}
              label={`${item.title}, ${subtitle}, ${duration}`}
              trailing={<Badge tone="warning" label={duration} />}
              hasChevron
              onPress={() => router.navigate(`/item/${item.id}`)}
            />
          );
        })}
        {otherCount > 0 && (
          <ListRow
            title={t('studyPlan.overload.more', { otherCount })}
            titleColor="textSecondary"
          />
        )}
      </ListGroup>
    </View>
  );
}
