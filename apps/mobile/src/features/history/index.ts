import { linkTo, PURCHASE_STAGES } from '@city/domain';
import ListIcon from 'lucide-react-native/icons/list';
import { defineFeature, running } from '../../define-feature.ts';
import { useWholeHistory } from './use-history.ts';

export { HistoryRow, openReceipt, ReceiptRows } from './entrances.tsx';
export { SavedEntry, useSavedEntry } from './saved-entry.tsx';

export const history = defineFeature({
  knownValues: [{ 'GET /v1/history': { entries: { stage: PURCHASE_STAGES } } }],
  entrances: { history: { icon: ListIcon, link: linkTo('/history') } },
  offers: { history: 'history' },
  background: running(useWholeHistory),
});
