export { HistoryRow, openReceipt, ReceiptRows } from './entrances.tsx';
export { HistoryScreen } from './history-screen.tsx';
export { useWholeHistory } from './use-history.ts';
