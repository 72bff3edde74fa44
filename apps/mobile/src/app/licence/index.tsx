import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ LicenceScreen }) => <LicenceScreen />);
