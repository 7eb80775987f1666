import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/ToastProvider';
import { useWriteRecords } from '../../components/useWriteRecords';
import { formatDuration } from '../../i18n/dateFormat';
import { useServices } from '../../services/ServicesContext';
import { useClock } from '../../store/ClockContext';
import type { RecordWriter } from '../../sync/recordWriter';
import { findMoveConflict } from './blockMove.rules';
import {
  assignRecordId,
  releaseBlock,
  restoreBlock,
  storeBlock,
  storeMovedBlock,
} from './blockWrites';
import { getBlockMinutes, type PlanBlock } from './studyPlan.rules';
import { useStudyPlan } from './StudyPlanProvider';

/** Each action resolves with whether the block was changed. */
interface BlockActions {
  /** Returns the student's reason why `block` cannot start at `start`, or null if it can. */
  describeConflict: (block: PlanBlock, start: string) => string | null;
  moveBlock: (block: PlanBlock, start: string) => Promise<boolean>;
  completeBlock: (block: PlanBlock) => Promise<boolean>;
  skipBlock: (block: PlanBlock) => Promise<boolean>;
  resetBlock: (block: PlanBlock) => Promise<boolean>;
}

export function useBlockActions(): BlockActions {
  const { t } = useTranslation();
  const { createId, playHaptic } = useServices();
  const clock = useClock();
  const plan = useStudyPlan();
  const writeRecords = useWriteRecords();
  const showToast = useShowToast();

  async function changeBlock(
    block: PlanBlock,
    message: string,
    writeChange: (writer: RecordWriter, block: PlanBlock) => Promise<void>,
  ): Promise<boolean> {
    const record = assignRecordId(block, createId);
    if (!(await writeRecords((writer) => writeChange(writer, record)))) return false;
    const undoChange = (): Promise<boolean> =>
      writeRecords((writer) => restoreBlock(writer, record));
    showToast({ message, action: { label: t('common.undo'), onPress: undoChange } });
    return true;
  }

  function describeConflict(block: PlanBlock, start: string): string | null {
    const conflict = findMoveConflict(block, start, plan, clock);
    return conflict && t(`studyPlan.move.conflicts.${conflict}`);
  }

  return {
    describeConflict,
    async moveBlock(block, start) {
      const conflict = describeConflict(block, start);
      playHaptic(conflict ? 'error' : 'success');
      if (conflict) {
        showToast({ message: conflict });
        return false;
      }
      const message = t('studyPlan.block.moved', { time: clock.formatInstant(start) });
      return changeBlock(block, message, (writer, record) =>
        storeMovedBlock(writer, record, start, clock),
      );
    },
    completeBlock(block) {
      playHaptic('success');
      const duration = formatDuration(getBlockMinutes(block));
      return changeBlock(block, t('studyPlan.block.markedDone', { duration }), (writer, record) =>
        storeBlock(writer, record, { status: 'done' }),
      );
    },
    skipBlock: (block) =>
      changeBlock(block, t('studyPlan.block.skipped'), (writer, record) =>
        storeBlock(writer, record, { status: 'skipped' }),
      ),
    resetBlock: (block) => changeBlock(block, t('studyPlan.block.wasReset'), releaseBlock),
  };
}
