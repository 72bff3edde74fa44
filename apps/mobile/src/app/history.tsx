export { HistoryScreen as default } from '../features/history/index.ts';
