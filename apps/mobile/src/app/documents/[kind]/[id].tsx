import { deferredScreen } from '../../../defer.tsx';

export default deferredScreen(({ DocumentScreen }) => <DocumentScreen />);
