import { linkTo, PURCHASE_STAGES } from '@city/domain';
import ListIcon from 'lucide-react-native/icons/list';
import { defineFeature, running } from '../../define-feature.ts';
import { useWholeHistory } from './use-history.ts';

export { HistoryRow, openReceipt, ReceiptRows } from './entrances.tsx';
export { useReceiptsQuery } from './queries.ts';
export { RefundRow } from './refund-row.tsx';
export { SavedEntry, useSavedEntry } from './saved-entry.tsx';

export const history = defineFeature({
  knownValues: [{ 'GET /v1/history': { entries: { stage: PURCHASE_STAGES } } }],
  refusals: {
    statementTooLong: {
      en: 'That is too many payments for one PDF. Choose a month, or export a spreadsheet.',
      ar: 'عدد المدفوعات أكبر من أن يتسع له ملف واحد. اختر شهرًا أو صدّر جدول بيانات.',
    },
  },
  entrances: { history: { icon: ListIcon, link: linkTo('/history') } },
  offers: { history: 'history' },
  background: running(useWholeHistory),
});
