import type { ParkingSession } from '@city/contract';
import { router } from 'expo-router';
import { useTexts } from '../../../i18n/index.ts';
import { Button, Notice } from '../../../ui/index.ts';
import { sessionLink } from '../links.ts';
import { texts } from '../texts.ts';
import { correctionTexts } from './texts.ts';

/** For a form that asks for what the session already has, as after a payment made elsewhere. */
export function AlreadyCorrected({ session }: { session: ParkingSession }) {
  return (
    <>
      <Notice tone="good" text={useTexts(correctionTexts).alreadyCorrected} />
      <Button
        label={useTexts(texts).seeSession}
        onPress={() => router.dismissTo(sessionLink(session.id))}
      />
    </>
  );
}
