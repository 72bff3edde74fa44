import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ ChannelsScreen }) => <ChannelsScreen />);
