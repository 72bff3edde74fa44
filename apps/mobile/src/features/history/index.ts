export { openReceipt, ReceiptRows } from './entrances.tsx';
export { useWholeHistory } from './use-history.ts';
