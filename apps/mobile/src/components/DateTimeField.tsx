import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useClock } from '../store/ClockContext';
import { PickerField, type PickerFieldProps } from './PickerField';

interface DateTimeFieldProps extends Pick<
  PickerFieldProps,
  'label' | 'hint' | 'error' | 'onClear'
> {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, by `mode`. */
  value: string | null;
  /** Where the picker opens while `value` is null. */
  suggestedValue?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  suggestedValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { today, formatDay, formatTime } = useClock();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { icon, placeholder, formatValue, defaultValue } = {
    date: {
      icon: CalendarDays,
      placeholder: t('common.pickDate'),
      formatValue: formatDay,
      defaultValue: today,
    },
    time: {
      icon: Clock,
      placeholder: t('common.pickTime'),
      formatValue: formatTime,
      defaultValue: '12:00',
    },
  }[mode];

  function selectValue(selectedValue: string): void {
    setIsPickerVisible(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={icon}
        valueText={value && formatValue(value)}
        placeholder={placeholder}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        title={fieldProps.label}
        mode={mode}
        value={value ?? suggestedValue ?? defaultValue}
        onSelect={selectValue}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
