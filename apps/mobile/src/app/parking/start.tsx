import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ StartParkingScreen }) => <StartParkingScreen />);
