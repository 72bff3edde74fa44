import { deferredScreen } from '../defer.tsx';

export default deferredScreen(({ LocationsScreen }) => <LocationsScreen />);
