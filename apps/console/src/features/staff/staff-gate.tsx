import { asFailure, useTexts } from '@city/client';
import { usePrevious } from '@mantine/hooks';
import { useEffect, useMemo, useState } from 'react';
import { Loaded } from '../../api/index.ts';
import { Shell, type Section } from '../../ui/index.ts';
import { useMeQuery, useSignOutMutation } from './queries.ts';
import { SignInPage } from './sign-in-page.tsx';
import { texts } from './texts.ts';
import { forgetDrafts } from './use-draft.ts';

const isSignedOut = (error: unknown) => asFailure(error).code === 'signInRequired';

/** The sign-in page has no address, so a link to a case survives it. */
export function StaffGate({ sections }: { sections: Section[] }) {
  const t = useTexts(texts);
  const me = useMeQuery();
  const [signOut, { isError: isStillSignedIn }] = useSignOutMutation();
  const [hasSignedOut, setHasSignedOut] = useState(false);
  const roles = me.data?.roles;
  const own = useMemo(
    () =>
      sections.filter((section) => section.roles?.some((role) => roles?.includes(role)) ?? true),
    [sections, roles],
  );
  useEffect(() => {
    for (const { prefetch } of own) prefetch?.();
  }, [own]);

  // Tabs share the sign-in. What this one has read and holds belongs to whoever had it then.
  const id = me.data?.id;
  const earlierId = usePrevious(id);
  useEffect(() => {
    if (earlierId && id !== earlierId) location.reload();
  }, [id, earlierId]);

  const leave = async () => {
    const { error } = await signOut();
    // The reply can be lost after the sign-in has ended.
    if (error && !isSignedOut((await me.refetch()).error)) return;
    forgetDrafts();
    setHasSignedOut(true);
  };

  if (me.error && isSignedOut(me.error))
    return <SignInPage hasExpired={me.data !== undefined && !hasSignedOut} />;
  return (
    <Loaded query={me}>
      {({ name }) => (
        <Shell
          sections={own}
          staffName={name}
          signOutProblem={isStillSignedIn && t.stillSignedIn}
          onSignOut={leave}
        />
      )}
    </Loaded>
  );
}
