import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ AddVehicleScreen }) => <AddVehicleScreen />);
