import { router, useGlobalSearchParams, usePathname, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useSession } from './features/auth/index.ts';

/** An expired sign-in closes every screen. After the next one, this reopens the one that was open. */
export function LinkKeeper() {
  const { profile, signIn } = useSession();
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const open = useRef<Href>(undefined);
  const interrupted = useRef<Href>(undefined);
  const isInside = Boolean(profile?.persona);
  const hasExpired = signIn.step === 'failed' && signIn.failure.code === 'signInRequired';

  useEffect(() => {
    if (isInside) {
      if (interrupted.current) router.navigate(interrupted.current);
      interrupted.current = undefined;
      open.current = { pathname, params };
    } else if (hasExpired) interrupted.current = open.current;
  }, [isInside, hasExpired, pathname, params]);
  return null;
}
