import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormInputField } from '../../../components/InputField';
import type { ItemFormMethods } from './itemForm.rules';

interface NumberFieldProps {
  control: ItemFormMethods['control'];
  name: 'weightPct' | 'estHours' | 'scoreEarned' | 'scorePossible';
  label: string;
  placeholder?: string;
  trailing?: ReactNode;
}

/** An optional decimal number. */
export function NumberField(props: NumberFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <FormInputField
      placeholder={t('items.fields.optional')}
      keyboardType="decimal-pad"
      {...props}
    />
  );
}
