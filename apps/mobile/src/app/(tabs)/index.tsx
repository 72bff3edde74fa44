import { DashboardScreen } from '../../features/dashboard/dashboard-screen.tsx';
import { HomeVehicles } from '../../features/vehicles/index.ts';

export default function HomeTab() {
  return (
    <DashboardScreen>
      <HomeVehicles />
    </DashboardScreen>
  );
}
