import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ PurchaseScreen }) => <PurchaseScreen />);
