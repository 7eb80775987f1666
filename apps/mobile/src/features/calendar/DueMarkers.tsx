import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { useColors } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { ITEM_TYPE_ICONS } from '../items/itemTypes';
import type { CalendarEntry } from './calendar.rules';

const MARKER_SIZE = 17;
const MAX_MARKER_COUNT = 2;
/** The most important type keeps its icon. */
const TYPE_RANKS = { exam: 0, quiz: 1, assignment: 2, other: 3, reading: 4 };

/** An icon for each deadline among `entries`. If they do not fit, a count replaces the last icon. */
export function DueMarkers({ entries }: { entries: CalendarEntry[] }): ReactNode {
  const colors = useColors();
  const deadlines = entries
    .filter((entry) => entry.kind === 'item')
    .sort((left, right) => TYPE_RANKS[left.item.type] - TYPE_RANKS[right.item.type]);
  const iconCount = deadlines.length > MAX_MARKER_COUNT ? MAX_MARKER_COUNT - 1 : deadlines.length;

  return (
    <View style={styles.markers}>
      {deadlines.slice(0, iconCount).map(({ item, classRecord }) => {
        const Icon = item.status === 'done' ? Check : ITEM_TYPE_ICONS[item.type];
        return (
          <View
            key={item.id}
            style={[layout.center, styles.marker, { backgroundColor: classRecord.color }]}
          >
            <Icon size={11} strokeWidth={2.5} color={colors.onPrimary} />
          </View>
        );
      })}
      {deadlines.length > iconCount && (
        <Typography variant="small" color="textSecondary" allowFontScaling={false}>
          +{deadlines.length - iconCount}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  markers: { flexDirection: 'row', alignItems: 'center', gap: 1, height: MARKER_SIZE },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADIUS.full },
});
