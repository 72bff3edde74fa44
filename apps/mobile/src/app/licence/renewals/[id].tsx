import { deferredScreen } from '../../../defer.tsx';

export default deferredScreen(({ RenewalScreen }) => <RenewalScreen />);
