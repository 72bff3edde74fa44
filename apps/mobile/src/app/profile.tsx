import { UnsentStopWarning } from '../features/parking/index.ts';
import { ProfileScreen } from '../features/profile/profile-screen.tsx';
import { SignOutWarning } from '../features/reports/index.ts';

export default function ProfileRoute() {
  return (
    <ProfileScreen
      signOutWarning={
        <>
          <UnsentStopWarning />
          <SignOutWarning />
        </>
      }
    />
  );
}
