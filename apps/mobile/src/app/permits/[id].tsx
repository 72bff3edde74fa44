import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ PermitScreen }) => <PermitScreen />);
