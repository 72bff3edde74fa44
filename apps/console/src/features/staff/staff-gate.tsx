import { asFailure } from '@city/client';
import { Loaded } from '../../api/index.ts';
import { Shell, type Section } from '../../ui/index.ts';
import { useMeQuery, useSignOutMutation } from './queries.ts';
import { SignInPage } from './sign-in-page.tsx';

/** The sign-in page has no address, so a link to a case survives it. */
export function StaffGate({ sections }: { sections: Section[] }) {
  const me = useMeQuery(undefined, { refetchOnFocus: true });
  const [signOut] = useSignOutMutation();
  if (me.error && asFailure(me.error).code === 'signInRequired') return <SignInPage />;
  return (
    <Loaded query={me}>
      {({ name, roles }) => (
        <Shell
          sections={sections.filter(({ role }) => roles.includes(role))}
          staffName={name}
          onSignOut={signOut}
        />
      )}
    </Loaded>
  );
}
