import { deferredScreen } from '../../../../defer.tsx';

export default deferredScreen(({ SessionScreen }) => <SessionScreen />);
