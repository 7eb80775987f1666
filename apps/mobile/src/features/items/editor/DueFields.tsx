import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Meeting } from '../../../api/generatedApi';
import { DateTimeField } from '../../../components/DateTimeField';
import { SPACING } from '../../../theme/tokens';
import { getDefaultDueTime } from '../itemDefaults';
import type { ItemFormMethods } from './itemForm.rules';

/** The date field also holds its clear button. */
const MIN_DATE_WIDTH = 190;
const MIN_TIME_WIDTH = 130;

interface DueFieldsProps {
  form: ItemFormMethods;
  meetings: Meeting[];
}

export function DueFields({ form, meetings }: DueFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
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
      <View style={[styles.field, { flexBasis: MIN_DATE_WIDTH * fontScale }]}>
        <DateTimeField
          mode="date"
          label={t('items.fields.dueDate')}
          value={dueDate.value}
          onChange={dueDate.onChange}
          onClear={clearDueDate}
        />
      </View>
      {dueDate.value !== null && (
        <View style={[styles.field, { flexBasis: MIN_TIME_WIDTH * fontScale }]}>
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
  field: { flexGrow: 1, flexShrink: 1 },
});
