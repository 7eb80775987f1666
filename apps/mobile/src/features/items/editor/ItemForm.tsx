import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ItemType, Meeting } from '../../../api/generatedApi';
import { Button } from '../../../components/Button';
import { FieldRow } from '../../../components/FieldRow';
import { IconButton } from '../../../components/IconButton';
import { FormInputField } from '../../../components/InputField';
import { ScrollScreen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useShowToast } from '../../../components/ToastProvider';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import type { ClassRecord } from '../../../db/records';
import { goBack } from '../../../lib/navigation';
import { useAccount } from '../../../store/account';
import { ReminderOffsetsField } from '../../reminders/ReminderOffsetsField';
import { getDefaultOffsets } from '../../reminders/reminders.rules';
import { useGetPreferencesQuery } from '../../settings/preferences';
import { DEFAULT_EST_HOURS } from '../itemDefaults';
import { ItemTypeField } from '../ItemTypeField';
import { ClassField } from './ClassField';
import { DueFields } from './DueFields';
import { itemFormSchema, type ItemFormValues, type ParsedItemForm } from './itemForm.rules';
import { NumberField } from './NumberField';
import { RepeatField } from './RepeatField';
import { StatusFields } from './StatusFields';

interface ItemFormProps {
  initialValues: ItemFormValues;
  classRecords: ClassRecord[];
  /** `onSave` and `onDelete` resolve with whether they succeeded, which closes the form. */
  onSave: (values: ParsedItemForm, meetings: Meeting[]) => Promise<boolean>;
  /** Absent for a new item. */
  onDelete?: () => Promise<boolean>;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ItemForm({
  initialValues,
  classRecords,
  onSave,
  onDelete,
  children,
}: ItemFormProps): ReactNode {
  const { t } = useTranslation();
  const { limits } = useAccount();
  const showToast = useShowToast();
  const { data: preferences } = useGetPreferencesQuery();
  const form = useForm({ resolver: zodResolver(itemFormSchema), defaultValues: initialValues });
  const { control, formState } = form;
  const [type, classId] = useWatch({ control, name: ['type', 'classId'] });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const meetings = classRecords.find(({ id }) => id === classId)?.meetings ?? [];
  const isNew = !onDelete;

  async function closeOnSuccess(result: Promise<boolean>): Promise<void> {
    if (!(await result)) return;
    allowLeaving();
    goBack();
  }

  /** An estimate that the student has not changed follows the type. */
  function selectType(newType: ItemType): void {
    if (form.getValues('estHours') === String(DEFAULT_EST_HOURS[type]))
      form.setValue('estHours', String(DEFAULT_EST_HOURS[newType]));
    form.setValue('type', newType, { shouldDirty: true });
  }

  const submitForm = form.handleSubmit(
    (values) => closeOnSuccess(onSave(values, meetings)),
    (errors) => {
      // An invalid text field takes the focus and scrolls into view. These two cannot.
      const message = (errors.classId ?? errors.repeatUntil)?.message;
      if (message) showToast({ message });
    },
  );

  const header = (
    <ScreenHeader title={t(isNew ? 'items.new' : 'items.edit')}>
      {onDelete && (
        <IconButton
          icon={Trash}
          label={t('items.delete')}
          onPress={() => closeOnSuccess(onDelete())}
        />
      )}
    </ScreenHeader>
  );
  const footer = (
    <Button
      label={t(isNew ? 'items.add' : 'common.save')}
      isLoading={formState.isSubmitting}
      onPress={submitForm}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      {children}
      <FormInputField
        control={control}
        name="title"
        label={t('items.fields.title')}
        placeholder={t('items.fields.titlePlaceholder')}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <ClassField form={form} classRecords={classRecords} />
      <ItemTypeField value={type} onChange={selectType} />
      <DueFields form={form} meetings={meetings} />
      {isNew && <RepeatField form={form} />}
      <StatusFields form={form} />
      <FieldRow>
        <NumberField control={control} name="weightPct" label={t('items.fields.weight')} />
        <NumberField
          control={control}
          name="estHours"
          label={t('items.fields.estHours')}
          placeholder={String(DEFAULT_EST_HOURS[type])}
        />
      </FieldRow>
      {preferences && (
        <Controller
          control={control}
          name="reminderOffsetsMin"
          render={({ field }) => (
            <ReminderOffsetsField
              label={t('items.fields.reminders')}
              value={field.value}
              defaultOffsets={getDefaultOffsets(type, limits, preferences)}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </ScrollScreen>
  );
}
