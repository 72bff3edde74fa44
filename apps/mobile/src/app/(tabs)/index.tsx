import { DashboardScreen } from '../../features/dashboard/dashboard-screen.tsx';
import { HomeVehicles } from '../../features/vehicles/index.ts';

/** Made once, since the router renders every open route again at each step. */
const screen = (
  <DashboardScreen>
    <HomeVehicles />
  </DashboardScreen>
);

export default function HomeTab() {
  return screen;
}
