import type { InputOf } from '@city/contract';
import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { FailureNotice, useAppDispatch } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, ConfirmSheet, IconTile, ListRow, RowGroup, Screen } from '../../ui/index.ts';
import { keepProfile, signOut, useProfile } from '../auth/index.ts';
import { SavedCardsRow } from '../payments/index.ts';
import { IdentityCard } from './identity-card.tsx';
import { Preferences } from './preferences.tsx';
import { useUpdateProfileMutation } from './queries.ts';
import { texts } from './texts.ts';

export function ProfileScreen({ signOutWarning }: { signOutWarning: ReactNode }) {
  const t = useTexts(texts);
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const [update, { error }] = useUpdateProfileMutation();
  const [isLeaving, setIsLeaving] = useState(false);

  /** Shown at once, and rolled back if the server does not take it. */
  const change = async (body: InputOf<'PATCH /v1/profile'>['body']) => {
    void dispatch(keepProfile({ ...profile, ...body }));
    if ((await update({ body })).error) await dispatch(keepProfile(profile));
  };

  const leave = () => {
    router.dismissTo(linkTo('/'));
    return dispatch(signOut());
  };

  return (
    <Screen title={t.profile} footer={error && <FailureNotice error={error} />}>
      <IdentityCard />
      <Preferences
        persona={profile.persona}
        onPersona={(persona) => change({ persona })}
        onLocale={(locale) => change({ locale })}
      />
      <RowGroup>
        <SavedCardsRow />
        <ListRow
          leading={<IconTile of={Bell} />}
          title={t.notifications}
          onPress={() => router.navigate(linkTo('/notifications/channels'))}
        />
        <ListRow
          leading={<IconTile of={ShieldCheck} />}
          title={t.privacy}
          onPress={() => router.navigate(linkTo('/privacy'))}
        />
      </RowGroup>
      <Button
        kind="quietDanger"
        icon={LogOut}
        label={t.signOut}
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && (
        <ConfirmSheet
          title={t.signOutQuestion}
          consequence={t.signOutConsequence}
          confirm={{ label: t.signOut, onPress: leave }}
          keepLabel={t.staySignedIn}
          onClose={() => setIsLeaving(false)}
        >
          {signOutWarning}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
