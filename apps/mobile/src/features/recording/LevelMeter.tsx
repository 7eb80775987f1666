import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { useRecorder } from './RecorderContext';

const BAR_COUNT = 35;
const BAR_WIDTH = 5;

/** The latest input levels, scrolling to the left. */
export function LevelMeter({ height, isActive }: { height: number; isActive: boolean }): ReactNode {
  const styles = useStyles();
  const { liveStatus } = useRecorder();
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));

  useEffect(
    () =>
      liveStatus.subscribe((status) => {
        if (status && !status.isInterrupted)
          setLevels((previous) => [...previous.slice(1), status.level]);
      }),
    [liveStatus],
  );

  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            isActive && styles.activeBar,
            { height: Math.max(BAR_WIDTH, level * height) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.full, backgroundColor: colors.border },
  activeBar: { backgroundColor: colors.primary },
}));
