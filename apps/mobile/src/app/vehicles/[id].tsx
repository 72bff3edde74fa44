import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ VehicleScreen }) => <VehicleScreen />);
