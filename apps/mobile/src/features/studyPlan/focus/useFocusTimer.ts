import { router } from 'expo-router';
import { useWriteRecords } from '../../../components/useWriteRecords';
import { useServices } from '../../../services/ServicesContext';
import { useAccount } from '../../../store/account';
import type { RecordWriter } from '../../../sync/recordWriter';
import { assignRecordId, storeBlock } from '../blockWrites';
import { focusTimerValue, readFocusTimer, useGetFocusTimerQuery } from '../studyPlan.endpoints';
import type { PlanBlock } from '../studyPlan.rules';
import { createTimer, getLoggedInterval, type FocusTimer } from './focusTimer.rules';

interface FocusTimerControls {
  /** Undefined while loading. */
  timer: FocusTimer | null | undefined;
  /** Opens the focus screen. A timer of the same item continues, and one of another item is logged. */
  startTimer: (block: PlanBlock) => Promise<void>;
  /** These resolve with whether the write succeeded. A null result of `change` discards the timer. */
  updateTimer: (
    change: (timer: FocusTimer, nowMs: number) => FocusTimer | null,
  ) => Promise<boolean>;
  finishTimer: () => Promise<boolean>;
}

export function useFocusTimer(): FocusTimerControls {
  const { createId, getCurrentTime } = useServices();
  const { hasStudyPlan } = useAccount().limits;
  const writeRecords = useWriteRecords();
  const { data: timer } = useGetFocusTimerQuery(undefined, { skip: !hasStudyPlan });

  async function replaceTimer(writer: RecordWriter, nextTimer: FocusTimer | null): Promise<void> {
    const storedTimer = await readFocusTimer(writer.executor);
    const interval = storedTimer && getLoggedInterval(storedTimer, getCurrentTime().getTime());
    if (interval) await storeBlock(writer, storedTimer.block, { ...interval, status: 'done' });
    await focusTimerValue.write(writer.executor, nextTimer);
  }

  return {
    timer: hasStudyPlan ? timer : null,
    async startTimer(block) {
      if (timer?.block.itemId === block.itemId) return router.navigate('/focus');
      const newTimer = createTimer(assignRecordId(block, createId), getCurrentTime().getTime());
      if (await writeRecords((writer) => replaceTimer(writer, newTimer))) router.navigate('/focus');
    },
    updateTimer: (change) =>
      writeRecords(async ({ executor }) => {
        const storedTimer = await readFocusTimer(executor);
        if (storedTimer)
          await focusTimerValue.write(executor, change(storedTimer, getCurrentTime().getTime()));
      }),
    finishTimer: () => writeRecords((writer) => replaceTimer(writer, null)),
  };
}
