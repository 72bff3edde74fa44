import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ BookScreen }) => <BookScreen />);
