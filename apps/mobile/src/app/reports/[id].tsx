import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ ReportScreen }) => <ReportScreen />);
