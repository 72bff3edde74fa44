import { SECOND_MS } from '@city/domain';
import { useEffect, type PropsWithChildren } from 'react';
import { useAppDispatch, useRetryWhile } from '../../api/index.ts';
import { keepProfile, ProfileContext, useSession } from '../auth/index.ts';
import { ProfileSetupScreen } from './profile-setup-screen.tsx';
import { useProfileQuery, useUpdateProfileMutation } from './queries.ts';

const RETRY_MS = 15 * SECOND_MS;

/** Keeps the saved profile fresh, and shows Profile setup until that is done. */
export function ProfileGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { profile, locale, isLocaleUnsent = false } = useSession();
  const [update] = useUpdateProfileMutation();
  useRetryWhile(isLocaleUnsent && locale !== profile?.locale, RETRY_MS, () =>
    update({ body: { locale } }),
  );
  const { data: fresh } = useProfileQuery();

  useEffect(() => {
    if (fresh) void dispatch(keepProfile(fresh));
  }, [fresh, dispatch]);

  return (
    <ProfileContext value={profile}>
      {profile?.persona ? children : <ProfileSetupScreen />}
    </ProfileContext>
  );
}
