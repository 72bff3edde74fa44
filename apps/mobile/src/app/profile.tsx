import { deferredScreen } from '../defer.tsx';
import { SignOutWarning } from '../features/reports/index.ts';

export default deferredScreen(({ ProfileScreen }) => (
  <ProfileScreen signOutWarning={<SignOutWarning />} />
));
