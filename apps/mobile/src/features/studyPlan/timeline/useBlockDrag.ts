import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DAY_MINUTES, getInstant, getTimeAtMinute } from '../../../lib/time';
import { useServices } from '../../../services/ServicesContext';
import { useClock } from '../../../store/ClockContext';
import { STEP_MINUTES } from '../planner/DaySchedule';
import type { PlanBlock } from '../studyPlan.rules';
import { useBlockActions } from '../useBlockActions';
import { getWallClockMinute, POINTS_PER_MINUTE } from './geometry';

export const DRAG_DELAY_MS = 250;
const SNAP_TIMING = { duration: 90 };
const DRAGGED_SCALE = 1.03;

interface BlockDrag {
  gesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
  /** The instant at which the block would start if it were dropped. Null outside a drag. */
  draggedStart: string | null;
}

/** Moves a planned block within its day, in steps of STEP_MINUTES, after a long press. */
export function useBlockDrag(block: PlanBlock): BlockDrag {
  const { timeZone } = useClock();
  const { playHaptic } = useServices();
  const { moveBlock } = useBlockActions();
  const [draggedStart, setDraggedStart] = useState<string | null>(null);
  const originMinute = getWallClockMinute(block.start, timeZone);
  const targetMinute = useSharedValue(originMinute);
  const scale = useSharedValue(1);

  function getStart(minuteOfDay: number): string {
    return getInstant({ date: block.date, time: getTimeAtMinute(minuteOfDay) }, timeZone);
  }

  function previewStart(minuteOfDay: number): void {
    playHaptic('selection');
    setDraggedStart(getStart(minuteOfDay));
  }

  async function dropBlock(minuteOfDay: number): Promise<void> {
    // A moved block stays where it was dropped until the rebuilt plan replaces its tile.
    if (minuteOfDay !== originMinute && (await moveBlock(block, getStart(minuteOfDay)))) return;
    targetMinute.set(originMinute);
    setDraggedStart(null);
  }

  const gesture = Gesture.Pan()
    .enabled(block.status === 'planned')
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      scale.set(DRAGGED_SCALE);
      scheduleOnRN(previewStart, originMinute);
    })
    .onUpdate(({ translationY }) => {
      const offsetMinutes = translationY / POINTS_PER_MINUTE;
      const stepMinute = Math.round((originMinute + offsetMinutes) / STEP_MINUTES) * STEP_MINUTES;
      const minuteOfDay =
        Math.abs(offsetMinutes) < STEP_MINUTES / 2
          ? originMinute
          : Math.min(Math.max(stepMinute, 0), DAY_MINUTES - STEP_MINUTES);
      if (minuteOfDay === targetMinute.get()) return;
      targetMinute.set(minuteOfDay);
      scheduleOnRN(previewStart, minuteOfDay);
    })
    .onEnd((_event, isCompleted) => {
      scale.set(1);
      scheduleOnRN(dropBlock, isCompleted ? targetMinute.get() : originMinute);
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withTiming(
          (targetMinute.get() - originMinute) * POINTS_PER_MINUTE,
          SNAP_TIMING,
        ),
      },
      { scale: withTiming(scale.get(), SNAP_TIMING) },
    ],
  }));
  return { gesture, dragStyle, draggedStart };
}
