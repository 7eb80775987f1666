import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Checkbox } from '../../components/Checkbox';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { getLocalDateTime } from '../../lib/time';
import { useClock, type Clock } from '../../store/ClockContext';
import { SPACING } from '../../theme/tokens';
import { getClassLabel } from '../classes/classes.rules';
import { END_OF_DAY } from '../items/itemDefaults';
import {
  getDueAt,
  getFlag,
  isDateDoubtful,
  type ReviewContext,
  type ReviewRow,
} from './review.rules';
import { SourceLine } from './SourceLine';

export interface ReviewRowViewProps {
  row: ReviewRow;
  context: ReviewContext;
  onCheck: (isChecked: boolean) => void;
  onEdit: () => void;
}

/** Leaves out the time of a deadline at the end of its day. */
function formatDueAt(dueAt: string, { timeZone, formatDay, formatInstant }: Clock): string {
  const { date, time } = getLocalDateTime(dueAt, timeZone);
  return time === END_OF_DAY ? formatDay(date) : formatInstant(dueAt);
}

/** "Was Fri, Feb 12 · Had no weight". Empty unless the row changes an item. */
function describePreviousValues(row: ReviewRow, context: ReviewContext, clock: Clock): string {
  if (!row.existingItem || row.change === 'removed') return '';
  const { dueAt, weightPct } = row.existingItem;
  const previousDate = dueAt
    ? i18n.t('review.previousDate', { date: formatDueAt(dueAt, clock) })
    : i18n.t('review.hadNoDate');
  const previousWeight =
    weightPct === null
      ? i18n.t('review.hadNoWeight')
      : i18n.t('review.previousWeight', { weight: weightPct });
  return joinDetails(
    getDueAt(row, context) !== dueAt && previousDate,
    row.weightPct !== weightPct && previousWeight,
  );
}

/** Quotes the source only beside a doubtful date. The row's editor always quotes it. */
export function ReviewRowView({ row, context, onCheck, onEdit }: ReviewRowViewProps): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const { title, weightPct } = row;
  const dueAt = getDueAt(row, context);
  const isRemoved = row.change === 'removed';
  const flag = isRemoved ? null : getFlag(row, context);
  const flagText = flag && t(`review.flags.${flag}`);
  const flagBadge = flagText && (
    <Badge label={flagText} tone={flag === 'inferred' ? 'primary' : 'warning'} />
  );
  const previousValues = describePreviousValues(row, context, clock);
  const classRecord =
    context.classes.length > 1 && context.classes.find(({ id }) => id === row.classId);
  const subtitle = joinDetails(
    classRecord ? getClassLabel(classRecord) : t(`items.types.${row.type}`),
    dueAt && formatDueAt(dueAt, clock),
    weightPct !== null && t('items.weight', { weightPct }),
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={joinDetails(title, subtitle, previousValues, flagText)}
      leadingControl={
        <Checkbox
          label={t(isRemoved ? 'review.remove' : 'review.include', { title })}
          isChecked={row.isChecked}
          onChange={onCheck}
        />
      }
      trailing={flag === 'needs_date' && flagBadge}
      isCompleted={isRemoved && row.isChecked}
      hasChevron={!isRemoved && flag !== 'needs_date'}
      onPress={isRemoved ? undefined : onEdit}
    >
      {isRemoved && (
        <Typography variant="caption" color="dangerText">
          {t(row.isChecked ? 'review.willBeRemoved' : 'review.removalHint')}
        </Typography>
      )}
      {previousValues !== '' && (
        <Typography variant="caption" color="warningText">
          {previousValues}
        </Typography>
      )}
      {flag && flag !== 'needs_date' && (
        <View style={styles.flag}>
          {flagBadge}
          {isDateDoubtful(flag) && <SourceLine text={row.sourceLine} maxLineCount={2} />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  flag: { alignItems: 'flex-start', gap: 6, marginTop: SPACING.xs },
});
