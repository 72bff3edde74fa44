export { HistoryRow } from './entrances.tsx';
export { HistoryScreen } from './history-screen.tsx';
