import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { useWriteRecords } from '../../components/useWriteRecords';
import { useAccount } from '../../store/account';
import { ReminderOffsetsField } from '../reminders/ReminderOffsetsField';
import { RemindersOffBanner } from '../reminders/RemindersOffBanner';
import { savePreferences, useGetPreferencesQuery } from './preferences';

const LOCKED_FIELDS = [{ name: 'reminderOffsetsMin', labelKey: 'settings.reminders.all' }] as const;
const CUSTOM_FIELDS = [
  { name: 'reminderOffsetsMin', labelKey: 'settings.reminders.deadlines' },
  { name: 'examReminderOffsetsMin', labelKey: 'settings.reminders.exams' },
] as const;

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const { id: userId, limits } = useAccount();
  const { data: preferences } = useGetPreferencesQuery();
  const writeRecords = useWriteRecords();
  const fields = limits.hasCustomReminders ? CUSTOM_FIELDS : LOCKED_FIELDS;
  return (
    <View style={layout.stack}>
      <RemindersOffBanner />
      {fields.map(({ name, labelKey }) => (
        <ReminderOffsetsField
          key={name}
          label={t(labelKey)}
          value={preferences?.[name] ?? null}
          defaultOffsets={limits[name]}
          onChange={(offsets) =>
            writeRecords((writer) => savePreferences(writer, userId, { [name]: offsets }))
          }
        />
      ))}
    </View>
  );
}
