import { deferredScreen } from '../../../defer.tsx';

export default deferredScreen(({ FareCardRechargeScreen }) => <FareCardRechargeScreen />);
