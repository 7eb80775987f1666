import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Cat from 'lucide-react-native/icons/cat';
import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TAB_LIST_PROPS } from '../components/tabListProps';
import { Tappable } from '../components/Tappable';
import { Typography } from '../components/Typography';
import { createThemedStyles, useColors } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTabPreloading } from './useTabPreloading';

const TABS = [
  { name: 'index', Icon: House },
  { name: 'calendar', Icon: CalendarDays },
  { name: 'classes', Icon: LibraryBig },
  { name: 'tutor', Icon: Cat },
  { name: 'progress', Icon: Chart },
] as const;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

const TabButton = memo(function TabButton({
  tab: { name, Icon },
  isSelected,
  navigation,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const label = t(`shell.tabs.${name}`);
  const color = isSelected ? 'primaryText' : 'textSecondary';

  function selectTab(): void {
    const route = navigation.getState().routes.find((candidate) => candidate.name === name);
    // The selected tab's list scrolls to the top on this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name, route?.params);
  }

  return (
    <Tappable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon size={22} color={colors[color]} />
      </View>
      <Typography variant="small" color={color} numberOfLines={1}>
        {label}
      </Typography>
    </Tappable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;
  useTabPreloading(navigation);

  return (
    <View
      {...TAB_LIST_PROPS}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          navigation={navigation}
        />
      ))}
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
