import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ BookingsScreen }) => <BookingsScreen />);
