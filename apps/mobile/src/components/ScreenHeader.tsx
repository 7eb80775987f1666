import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../lib/navigation';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title, for example with a progress bar. */
  center?: ReactNode;
  /** Replaces the back arrow, and makes the button's label "Close". */
  closeIcon?: LucideIcon;
  onBack?: () => void;
  /** The trailing buttons. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  center,
  closeIcon,
  onBack = goBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={closeIcon ?? ChevronLeft}
        label={t(closeIcon ? 'common.close' : 'common.back')}
        onPress={onBack}
      />
      <View style={styles.center}>
        {title ? (
          <Typography variant="title" role="heading" numberOfLines={1}>
            {title}
          </Typography>
        ) : (
          center
        )}
      </View>
      {children}
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  overline?: string;
  subtitle?: string;
  /** The trailing buttons. */
  children?: ReactNode;
}

/** The header of one of the five tabs. */
export function TabHeader({ title, overline, subtitle, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={layout.fill}>
        {Boolean(overline) && (
          <Typography variant="caption" color="textSecondary">
            {overline}
          </Typography>
        )}
        <Typography variant="display" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE + 2 * SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
  },
  center: { flex: 1, marginHorizontal: SPACING.xs },
});
