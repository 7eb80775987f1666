import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PickerField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { toggleValue } from '../../lib/collections';
import { DAY_MINUTES, HOUR_MINUTES } from '../../lib/time';
import { useAccount } from '../../store/account';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import { formatOffset, formatOffsets } from './formatOffsets';

const OFFSET_OPTIONS = [
  ...[0.5, 1, 2, 6].map((hourCount) => hourCount * HOUR_MINUTES),
  ...[1, 2, 3, 7, 14].map((dayCount) => dayCount * DAY_MINUTES),
];

interface ReminderOffsetsFieldProps {
  label: string;
  /** Minutes before the deadline. Null means `defaultOffsets`, and an empty list means no reminders. */
  value: number[] | null;
  defaultOffsets: number[];
  onChange: (value: number[] | null) => void;
}

/** On a tier without custom reminders, it shows `defaultOffsets` and opens the upgrade sheet. */
export function ReminderOffsetsField({
  label,
  value,
  defaultOffsets,
  onChange,
}: ReminderOffsetsFieldProps): ReactNode {
  const { t } = useTranslation();
  const isLocked = !useAccount().limits.hasCustomReminders;
  const openUpgradeSheet = useOpenUpgradeSheet();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const offsets = isLocked ? defaultOffsets : (value ?? defaultOffsets);
  const closeSheet = (): void => setIsSheetVisible(false);

  function toggleOffset(offset: number): void {
    const toggledOffsets = toggleValue(offsets, offset);
    onChange(OFFSET_OPTIONS.filter((option) => toggledOffsets.includes(option)));
  }

  return (
    <>
      <PickerField
        label={label}
        icon={isLocked ? Lock : Bell}
        valueText={formatOffsets(offsets)}
        placeholder={t('reminders.none')}
        hint={isLocked ? t('reminders.premiumHint') : undefined}
        onPress={() => (isLocked ? openUpgradeSheet('reminders') : setIsSheetVisible(true))}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={label}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <ListGroup>
          <ListRow
            title={t('reminders.useDefault')}
            subtitle={formatOffsets(defaultOffsets)}
            isChecked={value === null}
            onPress={() => onChange(value === null ? defaultOffsets : null)}
          />
        </ListGroup>
        <Field label={t('reminders.chooseOffsets')}>
          <View style={layout.wrap}>
            {OFFSET_OPTIONS.map((offset) => (
              <Chip
                key={offset}
                label={formatOffset(offset)}
                isSelected={offsets.includes(offset)}
                onPress={() => toggleOffset(offset)}
              />
            ))}
          </View>
        </Field>
      </Sheet>
    </>
  );
}
