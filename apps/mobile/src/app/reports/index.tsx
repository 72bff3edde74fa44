import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ ReportsScreen }) => <ReportsScreen />);
