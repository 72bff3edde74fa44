import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ DeleteAccountScreen }) => <DeleteAccountScreen />);
