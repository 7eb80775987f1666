import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorCard } from '../../../components/ColorCard';
import { layout } from '../../../components/layout';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ScrollScreen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Typography } from '../../../components/Typography';
import type { ClassRecord, Item } from '../../../db/records';
import { formatDuration } from '../../../i18n/dateFormat';
import { HOUR_MINUTES } from '../../../lib/time';
import { useClock } from '../../../store/ClockContext';
import { getClassLabel } from '../../classes/classes.rules';
import { ReadOnlyBanner } from '../../classes/ReadOnlyBanner';
import { formatGrade, getScorePct } from '../../grades/grades.rules';

/** Replaces the editor for an inactive class's item. */
export function ReadOnlyItem({
  item,
  classRecord,
}: {
  item: Item;
  classRecord: ClassRecord;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useClock();
  const scorePct = getScorePct(item);

  function renderDetail(title: string, value: string): ReactNode {
    return (
      <ListRow title={title} trailing={<Typography color="textSecondary">{value}</Typography>} />
    );
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t(`items.types.${item.type}`)} />}>
      <ColorCard color={classRecord.color} style={layout.tightStack}>
        <Typography variant="caption" color="onPrimary">
          {getClassLabel(classRecord)}
        </Typography>
        <Typography variant="title" color="onPrimary">
          {item.title}
        </Typography>
        <Typography variant="caption" color="onPrimary">
          {item.dueAt === null ? t('items.noDate') : formatInstant(item.dueAt)}
        </Typography>
      </ColorCard>
      <ReadOnlyBanner />
      <ListGroup>
        {renderDetail(t('items.fields.status'), t(`items.statuses.${item.status}`))}
        {scorePct !== null && renderDetail(t('items.fields.score'), formatGrade(scorePct))}
        {item.weightPct !== null &&
          renderDetail(t('items.fields.weight'), formatGrade(item.weightPct))}
        {renderDetail(t('items.fields.estHours'), formatDuration(item.estHours * HOUR_MINUTES))}
      </ListGroup>
    </ScrollScreen>
  );
}
