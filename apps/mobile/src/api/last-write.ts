import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** When the user last changed something, by the device's clock. */
export const lastWriteSlice = createSlice({
  name: 'lastWrite',
  initialState: { atMs: 0 },
  reducers: { noted: (_, { payload }: PayloadAction<number>) => ({ atMs: payload }) },
  selectors: { hasWrittenSince: ({ atMs }, readAtMs: number) => atMs > readAtMs },
});

export const noteWrite = () => lastWriteSlice.actions.noted(Date.now());

export const hasWrittenSince = (state: unknown, readAtMs: number) =>
  lastWriteSlice.selectors.hasWrittenSince(state as never, readAtMs);
