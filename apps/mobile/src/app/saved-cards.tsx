import { deferredScreen } from '../defer.tsx';

export default deferredScreen(({ SavedCardsScreen }) => <SavedCardsScreen />);
