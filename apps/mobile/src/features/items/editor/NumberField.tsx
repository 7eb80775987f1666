import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormInputField } from '../../../components/InputField';
import { layout } from '../../../components/layout';
import type { ItemFormMethods } from './itemForm.rules';

interface NumberFieldProps {
  control: ItemFormMethods['control'];
  name: 'weightPct' | 'estHours' | 'scoreEarned' | 'scorePossible';
  label: string;
  placeholder?: string;
  trailing?: ReactNode;
}

/** An optional decimal number, in one column of a row. */
export function NumberField(props: NumberFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={layout.fill}>
      <FormInputField
        placeholder={t('items.fields.optional')}
        keyboardType="decimal-pad"
        {...props}
      />
    </View>
  );
}
