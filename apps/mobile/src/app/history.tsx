import { deferredScreen } from '../defer.tsx';

export default deferredScreen(({ HistoryScreen }) => <HistoryScreen />);
