import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Cat from 'lucide-react-native/icons/cat';
import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '../components/Tappable';
import { Typography } from '../components/Typography';
import { createThemedStyles, useColors } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

const TABS = [
  { name: 'index', Icon: House },
  { name: 'calendar', Icon: CalendarDays },
  { name: 'classes', Icon: LibraryBig },
  { name: 'tutor', Icon: Cat },
  { name: 'progress', Icon: Chart },
] as const;

/** Rendered one by one after Home, so that their first opening is instant. */
const PRELOAD_DELAYS_MS = { calendar: 2000, classes: 2500, tutor: 3000, progress: 3500 };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  useEffect(() => {
    const timers = Object.entries(PRELOAD_DELAYS_MS).map(([name, delayMs]) =>
      setTimeout(() => {
        const { routes, index } = navigation.getState();
        const route = routes.find((candidate) => candidate.name === name);
        if (route !== routes[index]) navigation.preload(name, route?.params);
      }, delayMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {TABS.map(({ name, Icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'primaryText' : 'textSecondary';
        return (
          <Tappable
            key={name}
            role="tab"
            label={t(`shell.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, route?.params)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon size={22} color={colors[color]} />
            </View>
            <Typography variant="small" color={color} numberOfLines={1}>
              {t(`shell.tabs.${name}`)}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  indicator: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primarySoft },
}));
