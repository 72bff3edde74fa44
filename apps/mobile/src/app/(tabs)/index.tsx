import { DashboardScreen } from '../../features/dashboard/index.ts';

/** Made once, since the router renders every open route again at each step. */
const screen = <DashboardScreen />;

export default function HomeTab() {
  return screen;
}
