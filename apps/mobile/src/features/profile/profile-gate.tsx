import { useEffect, type PropsWithChildren } from 'react';
import { useAppDispatch } from '../../api/index.ts';
import { keepProfile, ProfileContext, useSession } from '../auth/index.ts';
import { ProfileSetupScreen } from './profile-setup-screen.tsx';
import { useProfileQuery } from './queries.ts';

/** Keeps the saved profile fresh, and shows Profile setup until that is done. */
export function ProfileGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { profile } = useSession();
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
