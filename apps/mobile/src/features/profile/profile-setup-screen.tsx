import type { Persona } from '@city/domain';
import { useState } from 'react';
import { FailureNotice, useAppDispatch } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { Button, LinkButton, Screen } from '../../ui/index.ts';
import { changeLocale, keepProfile, signOut } from '../auth/index.ts';
import { IdentityCard } from './identity-card.tsx';
import { Preferences } from './preferences.tsx';
import { useUpdateProfileMutation } from './queries.ts';
import { texts } from './texts.ts';

export function ProfileSetupScreen() {
  const t = useTexts(texts);
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const [persona, setPersona] = useState<Persona>('driver');
  const [update, { error, isLoading }] = useUpdateProfileMutation();

  const save = async () => {
    const { data } = await update({ body: { persona, locale } });
    if (data) await dispatch(keepProfile(data));
  };

  return (
    <Screen
      kind="gate"
      title={t.setup}
      footer={
        <>
          <FailureNotice error={error} />
          <Button label={t.saveAndContinue} onPress={save} isBusy={isLoading} />
        </>
      }
    >
      <IdentityCard />
      <Preferences
        persona={persona}
        onPersona={setPersona}
        onLocale={(chosen) => dispatch(changeLocale(chosen))}
      />
      <LinkButton label={t.notYou} onPress={() => dispatch(signOut())} />
    </Screen>
  );
}
