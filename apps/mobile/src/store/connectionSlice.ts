import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isDeviceOnline: true, hasSyncFailed: false },
  reducers: {
    setDeviceOnline(state, action: PayloadAction<boolean>) {
      state.isDeviceOnline = action.payload;
    },
    setSyncFailed(state, action: PayloadAction<boolean>) {
      state.hasSyncFailed = action.payload;
    },
  },
});
