import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ItemStatus } from '../../../api/generatedApi';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ITEM_STATUSES, type ItemFormMethods } from './itemForm.rules';
import { ScoreFields } from './ScoreFields';

/** The status, and a done item's score. */
export function StatusFields({ form }: { form: ItemFormMethods }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'status' });

  function selectStatus(status: ItemStatus): void {
    field.onChange(status);
    if (status === 'done') return;
    // A hidden field must not keep text that fails validation.
    form.resetField('scoreEarned');
    form.resetField('scorePossible');
  }

  return (
    <>
      <Field label={t('items.fields.status')}>
        <SegmentedControl
          options={ITEM_STATUSES}
          value={field.value}
          getLabel={(status) => t(`items.statuses.${status}`)}
          onChange={selectStatus}
        />
      </Field>
      {field.value === 'done' && <ScoreFields form={form} />}
    </>
  );
}
