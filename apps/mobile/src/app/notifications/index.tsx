import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ InboxScreen }) => <InboxScreen />);
