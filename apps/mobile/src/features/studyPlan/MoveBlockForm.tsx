import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { getInstant, getLocalDateTime } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import type { PlanBlock } from './studyPlan.rules';
import { useBlockActions } from './useBlockActions';

interface MoveBlockFormProps {
  block: PlanBlock;
  onMoved: () => void;
}

export function MoveBlockForm({ block, onMoved }: MoveBlockFormProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useClock();
  const { describeConflict, moveBlock } = useBlockActions();
  const [{ date, time }, setLocalStart] = useState(() => getLocalDateTime(block.start, timeZone));
  const start = getInstant({ date, time }, timeZone);
  const isChanged = start !== block.start;
  const conflict = isChanged ? describeConflict(block, start) : null;

  function submitMove(): void {
    onMoved();
    void moveBlock(block, start);
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('studyPlan.move.day')}
        value={date}
        onChange={(newDate) => setLocalStart({ date: newDate, time })}
      />
      <DateTimeField
        mode="time"
        label={t('studyPlan.move.time')}
        value={time}
        error={conflict ?? undefined}
        onChange={(newTime) => setLocalStart({ date, time: newTime })}
      />
      <Button
        label={t('studyPlan.move.confirm')}
        isDisabled={!isChanged || conflict !== null}
        onPress={submitMove}
      />
    </>
  );
}
