import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { useHome } from '../../dashboard/index.ts';
import { useIsCorrectable } from '../correction/use-is-correctable.ts';
import { EndSheet } from '../end-sheet.tsx';
import { sessionLink } from '../links.ts';
import { texts } from '../texts.ts';

/** A vehicle that is still parked elsewhere has usually been driven here, so the form offers the next step. */
export function useRunningSession(vehicleId: string | undefined, zoneId: string | undefined) {
  const t = useTexts(texts);
  const { code } = useFormat();
  const session = useHome()?.activeSessions.find((each) => each.vehicleId === vehicleId);
  const canMove = useIsCorrectable(session);
  const [endingId, setEndingId] = useState<string>();

  function wayPast(id: string) {
    if (session?.id !== id || !zoneId || session.zone.id === zoneId)
      return { label: t.seeSession, onPress: () => router.navigate(sessionLink(id)) };
    if (!canMove) return { label: t.endIn(code(session.zone.id)), onPress: () => setEndingId(id) };
    const link = linkTo('/parking/sessions/:id/correct', { id, zone: zoneId });
    return { label: t.moveHere(code(zoneId)), onPress: () => router.replace(link) };
  }

  const sheet = session && session.id === endingId && (
    <EndSheet session={session} onClose={() => setEndingId(undefined)} />
  );
  return { wayPast, sheet };
}
