import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Meeting } from '../../../api/generatedApi';
import { DateTimeField } from '../../../components/DateTimeField';
import { SPACING } from '../../../theme/tokens';
import { getDefaultDueTime } from '../itemDefaults';
import type { ItemFormMethods } from './itemForm.rules';

interface DueFieldsProps {
  form: ItemFormMethods;
  meetings: Meeting[];
}

export function DueFields({ form, meetings }: DueFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const type = useWatch({ control, name: 'type' });
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: dueTime } = useController({ control, name: 'dueTime' });

  function clearDueDate(): void {
    dueDate.onChange(null);
    setValue('repeatUntil', null, { shouldDirty: true });
  }

  return (
    <View style={styles.fields}>
      <View style={styles.date}>
        <DateTimeField
          mode="date"
          label={t('items.fields.dueDate')}
          value={dueDate.value}
          onChange={dueDate.onChange}
          onClear={clearDueDate}
        />
      </View>
      {dueDate.value !== null && (
        <View style={styles.time}>
          <DateTimeField
            mode="time"
            label={t('items.fields.dueTime')}
            value={dueTime.value ?? getDefaultDueTime(type, dueDate.value, meetings)}
            onChange={dueTime.onChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  date: { flexGrow: 1, flexBasis: 190 },
  time: { flexGrow: 1, flexBasis: 130 },
});
