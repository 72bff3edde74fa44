import type { ParkingSession } from '@city/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { FailureNotice } from '../../../api/index.ts';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { PayButton, RefusedNotice, type useCheckout } from '../../payments/index.ts';
import { EndSheet } from '../end-sheet.tsx';
import { texts } from '../texts.ts';
import { useSessionStatus } from '../use-session-status.ts';

interface Props {
  session: ParkingSession;
  /** Tells the outcome of a Pay that came too late. */
  checkout: ReturnType<typeof useCheckout>;
  formLink: string;
}

/** The way on once a session can no longer be corrected: end it, then pay for the right one. */
export function StartAgain({ session, checkout, formLink }: Props) {
  const t = useTexts(texts);
  const { code } = useFormat();
  const isActive = useSessionStatus(session) === 'active';
  const [isEnding, setIsEnding] = useState(false);
  const wayOn = isActive
    ? { label: t.endIn(code(session.zone.id)), onPress: () => setIsEnding(true) }
    : { label: t.start, onPress: () => router.replace(formLink) };
  return (
    <>
      <FailureNotice error={{ code: isActive ? 'correctionClosed' : 'sessionNotActive' }} />
      {isActive && checkout.refusedOrder && <RefusedNotice />}
      <PayButton checkout={checkout} wayOn={wayOn} />
      {isActive && isEnding && <EndSheet session={session} onClose={() => setIsEnding(false)} />}
    </>
  );
}
