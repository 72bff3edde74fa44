import type { Routes } from '../../platform/http/routes.ts';
import type { DashboardReader } from './read-dashboard.ts';

export const routes = ({ readDashboard }: { readDashboard: DashboardReader }): Partial<Routes> => ({
  'GET /v1/dashboard': ({ userId }) => readDashboard(userId),
});
