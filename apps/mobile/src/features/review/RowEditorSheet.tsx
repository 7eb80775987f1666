import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { FieldRow } from '../../components/FieldRow';
import { FormInputField } from '../../components/InputField';
import { Sheet } from '../../components/Sheet';
import { useSheetDiscardGuard } from '../../components/useSheetDiscardGuard';
import { itemTitleSchema, itemWeightSchema } from '../items/itemFieldSchemas';
import { ItemTypeField } from '../items/ItemTypeField';
import { ITEM_TYPES } from '../items/itemTypes';
import { getDueTime, type ReviewContext, type ReviewRow } from './review.rules';
import { SourceLine } from './SourceLine';

const formSchema = z.object({
  title: itemTitleSchema,
  type: z.enum(ITEM_TYPES),
  dueDate: z.string().nullable(),
  dueTime: z.string().nullable(),
  weightPct: itemWeightSchema,
});

function getFormValues(row: ReviewRow | null): z.input<typeof formSchema> {
  const { title = '', type = 'assignment', dueDate = null, dueTime = null, weightPct } = row ?? {};
  return { title, type, dueDate, dueTime, weightPct: String(weightPct ?? '') };
}

interface RowEditorSheetProps {
  /** Null hides the sheet. A row without a title is being added. */
  row: ReviewRow | null;
  context: ReviewContext;
  onSave: (row: ReviewRow) => void;
  onClose: () => void;
}

export function RowEditorSheet({ row, context, onSave, onClose }: RowEditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getFormValues(row),
  });
  const { field: type } = useController({ control, name: 'type' });
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: dueTime } = useController({ control, name: 'dueTime' });
  const sheetProps = useSheetDiscardGuard(formState.isDirty, { isVisible: row !== null, onClose });
  useEffect(() => {
    if (row) reset(getFormValues(row));
  }, [row, reset]);

  const saveRow = handleSubmit((values) => {
    if (row)
      onSave({
        ...row,
        ...values,
        isChecked: true,
        flags: values.dueDate === row.dueDate ? row.flags : [],
      });
    onClose();
  });

  const shownTime =
    row &&
    getDueTime(
      { ...row, type: type.value, dueDate: dueDate.value, dueTime: dueTime.value },
      context,
    );
  return (
    <Sheet
      {...sheetProps}
      title={t(row?.title ? 'review.editTitle' : 'review.addTitle')}
      footer={<Button label={t('common.done')} onPress={saveRow} />}
    >
      <SourceLine text={row?.sourceLine ?? null} />
      <FormInputField control={control} name="title" label={t('items.fields.title')} />
      <ItemTypeField value={type.value} onChange={type.onChange} />
      <FieldRow>
        <DateTimeField
          mode="date"
          label={t('items.fields.dueDate')}
          value={dueDate.value}
          onChange={dueDate.onChange}
        />
        <DateTimeField
          mode="time"
          label={t('items.fields.dueTime')}
          value={shownTime}
          onChange={dueTime.onChange}
        />
      </FieldRow>
      <FormInputField
        control={control}
        name="weightPct"
        label={t('items.fields.weight')}
        placeholder={t('items.fields.optional')}
        inputMode="decimal"
      />
    </Sheet>
  );
}
