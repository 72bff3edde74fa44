import { deferredScreen } from '../../../defer.tsx';

export default deferredScreen(({ SessionsScreen }) => <SessionsScreen />);
