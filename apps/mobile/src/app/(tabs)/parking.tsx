import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ ZonesScreen }) => <ZonesScreen />);
