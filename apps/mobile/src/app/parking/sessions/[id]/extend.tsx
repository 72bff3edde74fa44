import { deferredScreen } from '../../../../defer.tsx';

export default deferredScreen(({ ExtendScreen }) => <ExtendScreen />);
