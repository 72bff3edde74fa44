import { deferredScreen } from '../defer.tsx';

export default deferredScreen(({ ChatScreen }) => <ChatScreen />);
