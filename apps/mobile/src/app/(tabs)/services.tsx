import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ ServicesScreen }) => <ServicesScreen />);
