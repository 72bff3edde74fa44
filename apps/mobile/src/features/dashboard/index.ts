export { DashboardScreen } from './dashboard-screen.tsx';
export { useDashboardQuery } from './queries.ts';
