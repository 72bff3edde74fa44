import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ PrivacyScreen }) => <PrivacyScreen />);
