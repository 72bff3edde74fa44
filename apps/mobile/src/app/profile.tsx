import { ProfileScreen } from '../features/profile/index.ts';
import { SignOutWarning } from '../features/reports/index.ts';

export default function ProfileRoute() {
  return <ProfileScreen signOutWarning={<SignOutWarning />} />;
}
