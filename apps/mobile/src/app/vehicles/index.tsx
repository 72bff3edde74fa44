import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ VehiclesScreen }) => <VehiclesScreen />);
