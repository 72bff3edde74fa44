import { PURCHASE_STAGES } from '@city/domain';

export { openReceipt, ReceiptRows } from './entrances.tsx';
export { SavedEntry, useSavedEntry } from './saved-entry.tsx';
export { useWholeHistory } from './use-history.ts';

export const history = {
  knownValues: [{ 'GET /v1/history': { entries: { stage: PURCHASE_STAGES } } }],
};
