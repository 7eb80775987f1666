import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { SPACING, type ColorName } from '../theme/tokens';
import { CheckboxMark } from './Checkbox';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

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
  isCompleted,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const colors = useColors();
  // A screen reader cannot reach a control inside a group, and `children` may hold one.
  const isTextGrouped = !onPress && !children;
  const content = (
    <>
      {leading}
      <View accessible={isTextGrouped} style={styles.text}>
        <Typography
          variant="bodyStrong"
          color={isCompleted ? 'textSecondary' : titleColor}
          numberOfLines={2}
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
      </View>
      {trailing}
      {isChecked !== undefined && <CheckboxMark isChecked={isChecked} />}
      {hasChevron && <ChevronRight size={20} color={colors.textSecondary} />}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingControl}
      {onPress ? (
        <Tappable
          label={label ?? (typeof subtitle === 'string' ? `${title}, ${subtitle}` : title)}
          role={isChecked === undefined ? 'button' : 'checkbox'}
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
  completed: { textDecorationLine: 'line-through' },
});
