import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useSheetDiscardGuard } from '../../components/useSheetDiscardGuard';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { Item } from '../../db/records';
import { useClock } from '../../store/ClockContext';
import { getChangedFields, getFormValues, itemFormSchema } from '../items/editor/itemForm.rules';
import { NumberField } from '../items/editor/NumberField';
import { ScoreFields } from '../items/editor/ScoreFields';
import { updateItem } from '../items/editor/updateItem';

interface ScoreSheetProps {
  /** Null hides the sheet. */
  item: Item | null;
  onClose: () => void;
}

/** The score and weight fields of the item form. */
export function ScoreSheet({ item, onClose }: ScoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useClock();
  const writeRecords = useWriteRecords();
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: { scoreEarned: '', scorePossible: '', weightPct: '' },
  });
  const { reset, formState } = form;
  const sheetProps = useSheetDiscardGuard(formState.isDirty, { isVisible: item !== null, onClose });

  useLayoutEffect(() => {
    if (item) reset(getFormValues(item, timeZone));
  }, [item, reset, timeZone]);

  const saveScore = form.handleSubmit(async (values) => {
    if (!item) return;
    // Only the score of a done item counts toward the grade.
    const status = values.scoreEarned === null ? values.status : 'done';
    const changes = getChangedFields(item, { ...values, status }, [], timeZone);
    if (await writeRecords((writer) => updateItem(writer, item.id, changes))) onClose();
  });

  return (
    <Sheet {...sheetProps} title={item?.title ?? ''}>
      <ScoreFields form={form} />
      <NumberField control={form.control} name="weightPct" label={t('items.fields.weight')} />
      <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={saveScore} />
    </Sheet>
  );
}
