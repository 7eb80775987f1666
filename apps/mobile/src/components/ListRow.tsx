import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance, useColors } from '../theme/theme';
import { SPACING, type ColorName } from '../theme/tokens';
import { CheckboxMark } from './Checkbox';
import { RadioMark } from './RadioMark';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

const CHECKBOX = { role: 'checkbox', Mark: CheckboxMark } as const;
const RADIO_BUTTON = { role: 'radio', Mark: RadioMark } as const;

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  /** What a screen reader announces. Defaults to the title and a string subtitle. */
  label?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls with their own action, outside the row's touch target. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  /** Makes the whole row a checkbox. */
  isChecked?: boolean;
  /** Makes the checkbox a radio button. */
  isSingleChoice?: boolean;
  isCompleted?: boolean;
  onPress?: () => void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  label,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  hasChevron,
  isChecked,
  isSingleChoice,
  isCompleted,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const { isLargeText } = useAppearance();
  const { role, Mark } = isSingleChoice ? RADIO_BUTTON : CHECKBOX;
  // A screen reader cannot reach a control inside a group, and `children` may hold one.
  const isTextGrouped = !onPress && !children;
  const content = (
    <>
      {leading}
      <View accessible={isTextGrouped} style={styles.text}>
        <Typography
          variant="bodyStrong"
          color={isCompleted ? 'textSecondary' : titleColor}
          numberOfLines={isLargeText ? 4 : 2}
          style={isCompleted && styles.completed}
        >
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        )}
        {children}
        {isLargeText && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
      {isChecked !== undefined && <Mark isChecked={isChecked} />}
      {hasChevron && <ChevronRight size={20} color={colors.textSecondary} />}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingControl}
      {onPress ? (
        <Tappable
          label={label ?? (typeof subtitle === 'string' ? `${title}, ${subtitle}` : title)}
          role={isChecked === undefined ? 'button' : role}
          aria-checked={isChecked}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailingControl}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  stackedTrailing: { alignItems: 'flex-start' },
  completed: { textDecorationLine: 'line-through' },
});
