import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { serverNow, type Thunk } from '../../api/index.ts';
import { sessionSlice } from '../auth/index.ts';
import {
  isQueued,
  recordOf,
  toQueued,
  type QueuedReport,
  type UnsentReport,
} from './unsent-report.ts';

interface Outbox {
  isRestored: boolean;
  reports: Record<string, UnsentReport>;
}

export interface WithOutbox {
  outbox: Outbox;
}

const initialState: Outbox = { isRestored: false, reports: {} };

/** Mirrors the signed-in user's drafts and queued reports, which storage holds. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    restored: (_, { payload }: PayloadAction<UnsentReport[]>) => ({
      isRestored: true,
      reports: Object.fromEntries(payload.map((report) => [report.id, report])),
    }),
    kept({ reports }, { payload }: PayloadAction<UnsentReport>) {
      reports[payload.id] = payload;
    },
    dropped({ reports }, { payload }: PayloadAction<string>) {
      delete reports[payload];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionSlice.actions.signedOut, () => initialState),
});

const { restored, kept, dropped } = outboxSlice.actions;

/** Oldest first, the refused ones included. */
export const selectQueue = createSelector(
  ({ outbox }: WithOutbox) => outbox.reports,
  (reports) =>
    Object.values(reports)
      .filter(isQueued)
      .sort((a, b) => a.content.madeAt.localeCompare(b.content.madeAt)),
);

export const useOutbox = () => useSelector(({ outbox }: WithOutbox) => outbox);
export const useQueue = () => useSelector(selectQueue);

export const restoreOutbox =
  (userId: string): Thunk =>
  async (dispatch, _, { storage }) => {
    dispatch(restored(await storage.readUnsent(recordOf({ userId, id: '' })).catch(() => [])));
  };

/** Storage that is full costs only the copy. */
export const keepReport =
  (report: UnsentReport): Thunk =>
  async (dispatch, _, { storage }) => {
    dispatch(kept(report));
    await storage.write(recordOf(report), report).catch(() => {});
  };

/** Does nothing to a report that has been deleted meanwhile. */
export const amendReport =
  (id: string, changes: Partial<QueuedReport>): Thunk<void, WithOutbox> =>
  async (dispatch, getState) => {
    const report = getState().outbox.reports[id];
    if (report) await dispatch(keepReport({ ...report, ...changes }));
  };

/** A report counts as queued only once it is stored. */
export const queueReport =
  (report: UnsentReport): Thunk =>
  async (dispatch, _, { storage }) => {
    const queued = toQueued(report, serverNow());
    await storage.write(recordOf(queued), queued);
    dispatch(kept(queued));
  };

export const dropReport =
  (report: UnsentReport): Thunk =>
  async (dispatch, _, { storage }) => {
    dispatch(dropped(report.id));
    await storage.removeUnsent(recordOf(report));
  };
