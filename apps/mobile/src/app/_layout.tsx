import { Stack } from 'expo-router';
import { useRefetchOnReturn } from '../api/index.ts';
import { Background } from '../background.tsx';
import { UpdateGate } from '../features/app-update/index.ts';
import { useFinishSignOuts, useSession, WelcomeScreen } from '../features/auth/index.ts';
import { ProfileGate } from '../features/profile/index.ts';
import { VisitCounter } from '../features/services/index.ts';
import { LinkKeeper } from '../link-keeper.tsx';
import { AppFrame } from '../ui/index.ts';

export { CrashScreen as ErrorBoundary } from '../ui/index.ts';

/** A screen opened by its link has the tabs beneath it to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

/** Welcome and Profile setup have no address, so a link survives the sign-in that it leads through. */
export default function RootLayout() {
  const { isRestored, profile, locale } = useSession();
  useRefetchOnReturn();
  useFinishSignOuts();
  return (
    <AppFrame locale={locale} isReady={isRestored}>
      {profile ? (
        <ProfileGate>
          <UpdateGate>
            <Stack screenOptions={{ headerShown: false }} />
          </UpdateGate>
          <Background />
          <VisitCounter />
        </ProfileGate>
      ) : (
        <WelcomeScreen />
      )}
      <LinkKeeper />
    </AppFrame>
  );
}
