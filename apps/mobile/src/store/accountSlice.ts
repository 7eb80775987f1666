import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../api/generatedApi';

export const accountSlice = createSlice({
  name: 'account',
  // A session's store is always created with the account as preloaded state.
  initialState: {} as Account,
  reducers: { setAccount: (_state, action: PayloadAction<Account>) => action.payload },
});
