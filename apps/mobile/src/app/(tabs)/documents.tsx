import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ DocumentsScreen }) => <DocumentsScreen />);
