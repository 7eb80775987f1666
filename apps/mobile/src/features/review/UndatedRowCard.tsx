import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { createThemedStyles, useColors } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { ReviewRowView, type ReviewRowViewProps } from './ReviewRowView';
import { SourceLine } from './SourceLine';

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
      <ReviewRowView {...rowProps} />
      {isBlocking && (
        <View style={styles.details}>
          <SourceLine text={sourceLine} maxLineCount={3} />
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
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { gap: SPACING.sm, paddingBottom: SPACING.md },
  card: {
    gap: 0,
    marginTop: SPACING.md,
    paddingVertical: 2,
    paddingHorizontal: SPACING.lg - 1,
    borderWidth: 2,
  },
  blockingCard: { borderColor: colors.warning },
  dateButton: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
