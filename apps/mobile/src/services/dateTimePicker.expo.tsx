import SystemPicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useAppearance, useColors } from '../theme/theme';
import type { DateTimePickerProps } from './services';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A day without a DST change, so that every time of day exists. */
const REFERENCE_DATE = '2023-01-01';

function parseValue({ mode, value }: DateTimePickerProps): Date {
  return parseISO(mode === 'date' ? value : `${REFERENCE_DATE}T${value}`);
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const { mode, onSelect } = props;
  const { t } = useTranslation();
  const { colorScheme } = useAppearance();
  const colors = useColors();
  const [selection, setSelection] = useState(() => parseValue(props));
  return (
    <>
      <SystemPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        onValueChange={(_event, date) => setSelection(date)}
        accentColor={colors.primaryText}
        themeVariant={colorScheme}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => onSelect(format(selection, PATTERNS[mode]))}
      />
    </>
  );
}

function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode, onSelect, onCancel } = props;
  // The dialog resets its selection whenever it receives new props, so the element is kept.
  const [dialog] = useState(() => (
    <SystemPicker
      mode={mode}
      value={parseValue(props)}
      onValueChange={(_event, date) => onSelect(format(date, PATTERNS[mode]))}
      onDismiss={onCancel}
    />
  ));
  return dialog;
}

export function ExpoDateTimePicker(props: DateTimePickerProps): ReactNode {
  if (Platform.OS === 'android') return props.isVisible && <AndroidPicker {...props} />;
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <IosPicker {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
