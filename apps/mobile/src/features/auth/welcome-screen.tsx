import { LANGUAGE_NAMES } from '@city/domain';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect } from 'react';
import { FailureNotice, useAppDispatch } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import { Button, Column, Notice, Screen, Text, useIsTextLarge } from '../../ui/index.ts';
import { changeLocale } from './session.ts';
import { useSession } from './session-slice.ts';
import { beginSignIn, finishSignIn } from './sign-in.ts';
import { Skyline } from './skyline.tsx';
import { texts } from './texts.ts';

export function WelcomeScreen() {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const dispatch = useAppDispatch();
  const { externalPages } = useDevice();
  const { locale, signIn } = useSession();
  const isTextLarge = useIsTextLarge();
  const otherLocale = locale === 'en' ? 'ar' : 'en';
  const isRetry = signIn.step === 'failed' && signIn.failure.code !== 'signInRequired';

  useEffect(
    () => externalPages.onReturn((url) => void dispatch(finishSignIn(url))),
    [externalPages, dispatch],
  );

  return (
    <Screen
      kind="gate"
      actions={
        <Button
          kind="secondary"
          icon={Languages}
          label={LANGUAGE_NAMES[otherLocale]}
          onPress={() => dispatch(changeLocale(otherLocale))}
        />
      }
      footer={
        <>
          {signIn.step === 'failed' && <FailureNotice error={signIn.failure} />}
          {(signIn.step === 'approving' || signIn.step === 'deleted') && (
            <Notice tone="primary" text={t[signIn.step]} />
          )}
          {(signIn.step === 'cancelled' || signIn.step === 'blocked') && (
            <Notice tone="warning" text={t[signIn.step]} />
          )}
          <Button
            label={isRetry ? common.tryAgain : t.signIn}
            isBusy={signIn.step === 'working'}
            onPress={() => dispatch(beginSignIn())}
          />
          <Text variant="caption" centred>
            {t.whoCan}
          </Text>
        </>
      }
    >
      <Column gap={8} style={{ flexGrow: 1, justifyContent: 'center' }}>
        {!isTextLarge && <Skyline />}
        <Text role="heading" variant="display" style={{ marginTop: 20 }}>
          {common.appName}
        </Text>
        <Text color="muted">{t.promise}</Text>
      </Column>
    </Screen>
  );
}
