import type { ParkingSession } from '@city/contract';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button, Notice } from '../../ui/index.ts';
import { EndSheet } from './end-sheet.tsx';
import { extendLink, parkAgainLink } from './links.ts';
import { StopButton } from './metered/running-meter.tsx';
import { isMetered } from './metered/use-meter-reading.ts';
import { useStoppedAt } from './stops.ts';
import { texts } from './texts.ts';
import { useSequel } from './use-sequel.ts';
import { useSessionStatus } from './use-session-status.ts';

export function SessionActions({ session }: { session: ParkingSession }) {
  const t = useTexts(texts);
  const { code } = useFormat();
  const sequel = useSequel(session);
  const stoppedAt = useStoppedAt(session);
  const [isEnding, setIsEnding] = useState(false);

  if (useSessionStatus(session) !== 'active') {
    return (
      <Button
        label={t.parkAgain(code(session.zone.id))}
        onPress={() => router.replace(parkAgainLink(session))}
      />
    );
  }
  if (stoppedAt) return <Button label={t.unconfirmed} onPress={() => {}} isBusy />;
  if (isMetered(session)) return <StopButton session={session} />;

  return (
    <>
      {sequel.step !== 'extend' && (
        <Notice tone={sequel.step === 'nothing' ? 'good' : 'warning'} text={sequel.text} />
      )}
      {sequel.canExtend && (
        <Button
          kind={sequel.step === 'extend' ? 'primary' : 'secondary'}
          icon={Plus}
          label={t.extend}
          onPress={() => router.navigate(extendLink(session.id))}
        />
      )}
      <Button kind="quietDanger" label={t.endEarly} onPress={() => setIsEnding(true)} />
      {isEnding && <EndSheet session={session} onClose={() => setIsEnding(false)} />}
    </>
  );
}
