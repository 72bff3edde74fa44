import { asFailure } from '@city/client';
import { useEffect, useMemo } from 'react';
import { Loaded } from '../../api/index.ts';
import { Shell, type Section } from '../../ui/index.ts';
import { useMeQuery, useSignOutMutation } from './queries.ts';
import { SignInPage } from './sign-in-page.tsx';
import { forgetDrafts } from './use-draft.ts';

/** The sign-in page has no address, so a link to a case survives it. */
export function StaffGate({ sections }: { sections: Section[] }) {
  const me = useMeQuery(undefined, { refetchOnFocus: true });
  const [signOut, { isSuccess: hasSignedOut }] = useSignOutMutation();
  const roles = me.data?.roles;
  const own = useMemo(
    () =>
      sections.filter((section) => section.roles?.some((role) => roles?.includes(role)) ?? true),
    [sections, roles],
  );
  useEffect(() => {
    for (const { prefetch } of own) prefetch?.();
  }, [own]);

  if (me.error && asFailure(me.error).code === 'signInRequired')
    return <SignInPage hasExpired={me.data !== undefined && !hasSignedOut} />;
  return (
    <Loaded query={me}>
      {({ name }) => (
        <Shell sections={own} staffName={name} onSignOut={() => signOut().then(forgetDrafts)} />
      )}
    </Loaded>
  );
}
