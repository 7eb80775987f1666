import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Tappable } from '../../../components/Tappable';
import { formatDuration } from '../../../i18n/dateFormat';
import { joinDetails } from '../../../i18n/joinDetails';
import { addMinutes } from '../../../lib/time';
import { useClock } from '../../../store/ClockContext';
import { useColors } from '../../../theme/theme';
import { TONES, type Tone } from '../../../theme/tokens';
import { getClassLabel } from '../../classes/classes.rules';
import { formatInterval } from '../formatPlan';
import { getBlockMinutes, type PlanBlock } from '../studyPlan.rules';
import { useBlockActions } from '../useBlockActions';
import { getTileFrame } from './geometry';
import { TimelineTile, type TileAppearance } from './TimelineTile';
import { DRAG_DELAY_MS, useBlockDrag } from './useBlockDrag';

const STATUS_STYLES = {
  done: { tone: 'success', icon: CircleCheck },
  skipped: { tone: 'neutral', icon: SkipForward },
} as const;

interface BlockTileProps {
  block: PlanBlock;
  topicNames: string[];
  onPress: () => void;
}

export function BlockTile({ block, topicNames, onPress }: BlockTileProps): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const colors = useColors();
  const { describeConflict } = useBlockActions();
  const { gesture, dragStyle, draggedStart } = useBlockDrag(block);
  const { title, status, classRecord } = block;
  const minutes = getBlockMinutes(block);
  const frame = getTileFrame(block, clock.timeZone);

  function getToneColors(tone: Tone): Pick<TileAppearance, 'fillColor' | 'textColor'> {
    return { fillColor: colors[TONES[tone].fill], textColor: TONES[tone].text };
  }

  function getAppearance(): TileAppearance {
    if (status !== 'planned') {
      const { tone, icon } = STATUS_STYLES[status];
      const detail = joinDetails(t(`studyPlan.statuses.${status}`), formatDuration(minutes));
      return { ...getToneColors(tone), icon, details: [detail] };
    }
    const start = draggedStart ?? block.start;
    const times = formatInterval({ start, end: addMinutes(start, minutes) }, clock);
    const conflict = start === block.start ? null : describeConflict(block, start);
    if (conflict) return { ...getToneColors('danger'), icon: Ban, details: [conflict, times] };

    const details = [joinDetails(times, getClassLabel(classRecord))];
    if (topicNames.length > 0)
      details.push(t('studyPlan.focusTopics', { names: topicNames.join(', ') }));
    return { fillColor: classRecord.color, textColor: 'onPrimary', icon: GripVertical, details };
  }

  const appearance = getAppearance();
  // The gesture's view stays in place, because a move that crosses its edge can go unreported.
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[frame, draggedStart !== null && styles.dragged]}>
        <Animated.View style={dragStyle}>
          <Tappable
            label={joinDetails(title, ...appearance.details)}
            onPress={() => onPress()}
            // A handled long press suppresses onPress, so that a drag does not also open the menu.
            onLongPress={status === 'planned' ? () => undefined : null}
            delayLongPress={DRAG_DELAY_MS}
          >
            <TimelineTile {...appearance} title={title} height={frame.height} />
          </Tappable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ dragged: { zIndex: 1 } });
