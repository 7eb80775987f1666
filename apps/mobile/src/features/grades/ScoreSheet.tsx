import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { Item } from '../../db/records';
import { useClock } from '../../store/ClockContext';
import { getChangedFields, getFormValues, itemFormSchema } from '../items/editor/itemForm.rules';
import { NumberField } from '../items/editor/NumberField';
import { ScoreFields } from '../items/editor/ScoreFields';
import { updateItem } from '../items/editor/updateItem';

/** The score and weight fields of the item form. */
function ScoreForm({ item, onSaved }: { item: Item; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useClock();
  const writeRecords = useWriteRecords();
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: getFormValues(item, timeZone),
  });

  const saveScore = form.handleSubmit(async (values) => {
    // Only the score of a done item counts toward the grade.
    const status = values.scoreEarned === null ? values.status : 'done';
    const changes = getChangedFields(item, { ...values, status }, [], timeZone);
    if (await writeRecords((writer) => updateItem(writer, item.id, changes))) onSaved();
  });

  return (
    <>
      <ScoreFields form={form} />
      <NumberField control={form.control} name="weightPct" label={t('items.fields.weight')} />
      <Button
        label={t('common.save')}
        isLoading={form.formState.isSubmitting}
        onPress={saveScore}
      />
    </>
  );
}

interface ScoreSheetProps {
  /** Null hides the sheet. */
  item: Item | null;
  onClose: () => void;
}

export function ScoreSheet({ item, onClose }: ScoreSheetProps): ReactNode {
  return (
    <Sheet isVisible={item !== null} title={item?.title ?? ''} onClose={onClose}>
      {item && <ScoreForm key={item.id} item={item} onSaved={onClose} />}
    </Sheet>
  );
}
