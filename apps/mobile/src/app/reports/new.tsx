import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ NewReportScreen }) => <NewReportScreen />);
