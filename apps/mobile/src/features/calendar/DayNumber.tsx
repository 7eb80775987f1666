import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';
import { createThemedStyles } from '../../theme/theme';

interface DayNumberProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
}

export function DayNumber({ date, isSelected, isToday }: DayNumberProps): ReactNode {
  const styles = useStyles();
  const unselectedColor = isToday ? 'primaryText' : 'text';

  return (
    <View style={[styles.tile, isToday && styles.today, isSelected && styles.selected]}>
      <Typography
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={1.3}
      >
        {Number(date.slice(-2))}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 32,
    height: 32,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: colors.primarySoft },
  selected: { backgroundColor: colors.primary },
}));
