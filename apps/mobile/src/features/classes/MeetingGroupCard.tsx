import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { FieldRow } from '../../components/FieldRow';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { formatWeekday } from '../../i18n/dateFormat';
import { toggleValue } from '../../lib/collections';
import { listWeekdays } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { moveMeetingStart, type MeetingGroup } from './classes.rules';

interface MeetingGroupCardProps {
  group: MeetingGroup;
  errors?: FieldErrors<MeetingGroup>;
  onChange: (group: MeetingGroup) => void;
  onRemove: () => void;
}

export function MeetingGroupCard({
  group,
  errors,
  onChange,
  onRemove,
}: MeetingGroupCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { firstWeekday } = useClock();
  return (
    <Card style={styles.card}>
      <Field label={t('classes.form.weekdays')} error={errors?.weekdays?.message}>
        <View style={styles.weekdays}>
          {listWeekdays(firstWeekday).map((weekday) => {
            const isSelected = group.weekdays.includes(weekday);
            return (
              <Tappable
                key={weekday}
                role="checkbox"
                label={formatWeekday(weekday, 'EEEE')}
                aria-checked={isSelected}
                onPress={() =>
                  onChange({ ...group, weekdays: toggleValue(group.weekdays, weekday) })
                }
                style={[layout.center, styles.weekday, isSelected && styles.selectedWeekday]}
              >
                <Typography
                  variant="captionStrong"
                  color={isSelected ? 'onPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatWeekday(weekday)}
                </Typography>
              </Tappable>
            );
          })}
        </View>
      </Field>
      <FieldRow>
        <DateTimeField
          mode="time"
          label={t('classes.form.start')}
          value={group.start}
          onChange={(start) => onChange(moveMeetingStart(group, start))}
        />
        <DateTimeField
          mode="time"
          label={t('classes.form.end')}
          value={group.end}
          error={errors?.end?.message}
          onChange={(end) => onChange({ ...group, end })}
        />
      </FieldRow>
      <TextButton label={t('classes.form.removeMeeting')} color="dangerText" onPress={onRemove} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingHorizontal: 10, paddingBottom: SPACING.xs },
  weekdays: { flexDirection: 'row', gap: 3 },
  weekday: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceMuted,
  },
  selectedWeekday: { backgroundColor: colors.primary },
}));
