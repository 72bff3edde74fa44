import { deferredScreen } from '../../../defer.tsx';

export default deferredScreen(({ LoadScreen }) => <LoadScreen />);
