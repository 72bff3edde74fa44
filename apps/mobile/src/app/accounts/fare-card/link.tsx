import { deferredScreen } from '../../../defer.tsx';

export default deferredScreen(({ LinkFareCardScreen }) => <LinkFareCardScreen />);
