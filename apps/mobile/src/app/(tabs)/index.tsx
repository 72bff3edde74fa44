export { DashboardScreen as default } from '../../features/dashboard/index.ts';
