import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { Preferences } from '../../db/records';
import { preferences } from '../../db/schema/planner';
import type { RecordWriter } from '../../sync/recordWriter';

export type PreferenceValues = Omit<Preferences, 'id' | 'updatedAt'>;

const DEFAULT_PREFERENCES: PreferenceValues = {
  availableMinutes: [120, 180, 180, 180, 180, 120, 120],
  preferredStartTime: '16:00',
  reminderOffsetsMin: null,
  examReminderOffsetsMin: null,
};

export async function readPreferences(executor: QueryExecutor): Promise<PreferenceValues> {
  const [storedPreferences] = await executor.select().from(preferences);
  return storedPreferences ?? DEFAULT_PREFERENCES;
}

/** An account has one preferences record, whose id is `userId`. */
export async function savePreferences(
  writer: RecordWriter,
  userId: string,
  changes: Partial<PreferenceValues>,
): Promise<void> {
  await writer.saveRecords('preferences', [
    { ...(await readPreferences(writer.executor)), ...changes, id: userId },
  ]);
}

export const { useGetPreferencesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getPreferences: build.query(defineLocalQuery([preferences], readPreferences)),
  }),
});
