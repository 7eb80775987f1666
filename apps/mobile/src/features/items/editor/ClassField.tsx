import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { layout } from '../../../components/layout';
import type { ClassRecord } from '../../../db/records';
import { getClassLabel } from '../../classes/classes.rules';
import type { ItemFormMethods } from './itemForm.rules';

interface ClassFieldProps {
  form: ItemFormMethods;
  classRecords: ClassRecord[];
}

export function ClassField({ form, classRecords }: ClassFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'classId' });
  const options = classRecords.filter(({ isActive }) => isActive);

  return (
    <Field label={t('items.fields.class')} error={fieldState.error?.message}>
      <View style={layout.wrap}>
        {options.map((classRecord) => (
          <Chip
            key={classRecord.id}
            label={getClassLabel(classRecord)}
            color={classRecord.color}
            isSelected={classRecord.id === field.value}
            onPress={() => field.onChange(classRecord.id)}
          />
        ))}
      </View>
    </Field>
  );
}
