import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the student tapped, which selects the upgrade sheet's headline. */
export type UpgradeReason =
  'general' | 'classes' | 'tutor' | 'studyTools' | 'studyPlan' | 'reminders' | 'calendarSync';

export const upgradeSlice = createSlice({
  name: 'upgrade',
  initialState: { reason: null as UpgradeReason | null },
  reducers: {
    openUpgradeSheet: (_state, action: PayloadAction<UpgradeReason>) => ({
      reason: action.payload,
    }),
    closeUpgradeSheet: () => ({ reason: null }),
  },
});
