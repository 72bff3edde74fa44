import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: { changed: (_, { payload }: PayloadAction<boolean>) => ({ isOffline: payload }) },
  selectors: { isOffline: ({ isOffline }) => isOffline },
});

export const useIsOffline = () => useSelector(connectionSlice.selectors.isOffline);
