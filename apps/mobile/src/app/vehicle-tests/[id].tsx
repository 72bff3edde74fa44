import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ PassScreen }) => <PassScreen />);
