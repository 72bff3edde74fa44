import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ ApplyScreen }) => <ApplyScreen />);
