import { deferredScreen } from '../../../defer.tsx';

export default deferredScreen(({ LinkTollScreen }) => <LinkTollScreen />);
