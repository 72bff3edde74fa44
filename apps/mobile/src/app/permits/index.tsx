import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ PermitsScreen }) => <PermitsScreen />);
