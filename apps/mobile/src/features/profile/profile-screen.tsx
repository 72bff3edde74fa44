import { linkTo, type Persona } from '@city/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { FailureNotice, useAppDispatch } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import {
  AfterPaint,
  Button,
  ConfirmSheet,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
} from '../../ui/index.ts';
import { changeLocale, keepProfile, signOut, useProfile } from '../auth/index.ts';
import { HelpRow } from '../help/index.ts';
import { SavedCardsRow } from '../payments/index.ts';
import { IdentityCard } from './identity-card.tsx';
import { Preferences } from './preferences.tsx';
import { useUpdateProfileMutation } from './queries.ts';
import { texts } from './texts.ts';

export function ProfileScreen({ signOutWarning }: { signOutWarning: ReactNode }) {
  const t = useTexts(texts);
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const [update, { error, isLoading, originalArgs }] = useUpdateProfileMutation();
  const [isLeaving, setIsLeaving] = useState(false);

  const savingPersona = isLoading ? originalArgs?.body.persona : undefined;

  const choosePersona = async (persona: Persona) => {
    const { data: saved } = await update({ body: { persona } });
    if (saved) await dispatch(keepProfile(saved));
  };

  const leave = () => {
    router.dismissTo(linkTo('/'));
    return dispatch(signOut());
  };

  return (
    <Screen title={t.profile} footer={error && <FailureNotice error={error} />}>
      <IdentityCard />
      <Preferences
        persona={savingPersona ?? profile.persona}
        onPersona={choosePersona}
        onLocale={(locale) => dispatch(changeLocale(locale))}
      />
      <AfterPaint>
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
          <HelpRow />
        </RowGroup>
        <Button
          kind="quietDanger"
          icon={LogOut}
          label={t.signOut}
          onPress={() => setIsLeaving(true)}
        />
      </AfterPaint>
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
