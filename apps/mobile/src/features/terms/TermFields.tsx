import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/DateTimeField';
import { FormInputField } from '../../components/InputField';
import type { TermFormValues } from './terms.rules';

export function TermFields({ control }: { control: Control<TermFormValues> }): ReactNode {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });
  return (
    <>
      <FormInputField
        control={control}
        name="name"
        label={t('terms.name')}
        autoCapitalize="words"
      />
      <DateTimeField
        mode="date"
        label={t('terms.startDate')}
        value={start.field.value}
        onChange={start.field.onChange}
        error={start.fieldState.error?.message}
      />
      <DateTimeField
        mode="date"
        label={t('terms.endDate')}
        hint={t('terms.endDateHint')}
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
    </>
  );
}
