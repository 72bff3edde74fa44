import { deferredScreen } from '../../../defer.tsx';

export default deferredScreen(({ TollRechargeScreen }) => <TollRechargeScreen />);
