import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { layout } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import { getLocalDateTime } from '../../lib/time';
import { useClock, type Clock } from '../../store/ClockContext';
import { createThemedStyles, useColors } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { getClassLabel } from '../classes/classes.rules';
import { END_OF_DAY } from '../items/itemDefaults';
import { getDueAt, getFlag, type ReviewContext, type ReviewRow } from './review.rules';

interface ReviewRowViewProps {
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

export function SourceLine({
  text,
  lineCount,
}: {
  text: string | null;
  lineCount?: number;
}): ReactNode {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.sourceLine}>
      <Typography variant="caption" color="textSecondary" numberOfLines={lineCount}>
        {text}
      </Typography>
    </View>
  );
}

function PreviousValues({ row, context }: Pick<ReviewRowViewProps, 'row' | 'context'>): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  if (!row.existingItem) return null;
  if (row.change === 'removed')
    return (
      <Typography variant="caption" color="dangerText">
        {t('review.removalHint')}
      </Typography>
    );

  const { dueAt, weightPct } = row.existingItem;
  const previousDate = dueAt
    ? t('review.previousDate', { date: formatDueAt(dueAt, clock) })
    : t('review.hadNoDate');
  const previousWeight =
    weightPct === null
      ? t('review.hadNoWeight')
      : t('review.previousWeight', { weight: weightPct });
  return (
    <Typography variant="caption" color="warningText">
      {joinDetails(
        getDueAt(row, context) !== dueAt && previousDate,
        row.weightPct !== weightPct && previousWeight,
      )}
    </Typography>
  );
}

function RowSummary({
  row,
  context,
  onCheck,
  onEdit,
  children,
}: ReviewRowViewProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const clock = useClock();
  const dueAt = getDueAt(row, context);
  const isRemoved = row.change === 'removed';
  const flag = isRemoved ? null : getFlag(row, context);
  const flagBadge = flag && (
    <Badge label={t(`review.flags.${flag}`)} tone={flag === 'inferred' ? 'primary' : 'warning'} />
  );
  const classRecord =
    context.classes.length > 1 && context.classes.find(({ id }) => id === row.classId);
  return (
    <ListRow
      title={row.title}
      subtitle={joinDetails(
        classRecord ? getClassLabel(classRecord) : t(`items.types.${row.type}`),
        dueAt && formatDueAt(dueAt, clock),
        row.weightPct !== null && `${row.weightPct}%`,
      )}
      leadingControl={
        <Checkbox
          label={t(isRemoved ? 'review.remove' : 'review.include', { title: row.title })}
          isChecked={row.isChecked}
          onChange={onCheck}
        />
      }
      trailing={flag === 'needs_date' && flagBadge}
      isCompleted={isRemoved && row.isChecked}
      hasChevron={!isRemoved && flag !== 'needs_date'}
      onPress={isRemoved ? undefined : onEdit}
    >
      <PreviousValues row={row} context={context} />
      {flagBadge && flag !== 'needs_date' && <View style={styles.flag}>{flagBadge}</View>}
      {children}
    </ListRow>
  );
}

export function ReviewRowView(props: ReviewRowViewProps): ReactNode {
  const styles = useStyles();
  const { sourceLine } = props.row;
  return (
    <RowSummary {...props}>
      {sourceLine !== null && (
        <View style={styles.inlineSource}>
          <SourceLine text={sourceLine} lineCount={2} />
        </View>
      )}
    </RowSummary>
  );
}

/** A row that had no date in the source, with a shortcut to the date picker. */
export function UndatedRowCard({
  onPickDate,
  ...rowProps
}: ReviewRowViewProps & { onPickDate: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { title, dueDate, isChecked, sourceLine } = rowProps.row;
  const isBlocking = isChecked && dueDate === null;
  return (
    <Card style={[styles.card, isBlocking && styles.blockingCard]}>
      <RowSummary {...rowProps} />
      <SourceLine text={sourceLine} lineCount={3} />
      {isBlocking && (
        <Tappable
          label={t('review.pickDateFor', { title })}
          onPress={onPickDate}
          style={[layout.row, styles.dateButton]}
        >
          <CalendarPlus size={20} color={colors.primaryText} />
          <Typography variant="label" color="primaryText">
            {t('common.pickDate')}
          </Typography>
        </Tappable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sourceLine: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceMuted,
  },
  inlineSource: { marginTop: 6 },
  flag: { flexDirection: 'row', marginTop: SPACING.xs },
  card: {
    gap: 0,
    marginTop: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg - 1,
    borderWidth: 2,
  },
  blockingCard: { borderColor: colors.warning },
  dateButton: {
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
