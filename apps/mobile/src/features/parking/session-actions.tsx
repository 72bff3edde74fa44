import type { ParkingSession } from '@city/contract';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ConfirmRequestSheet } from '../../api/deferred.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button } from '../../ui/index.ts';
import { extendLink, parkAgainLink } from './links.ts';
import { useEndSessionMutation } from './queries.ts';
import { texts } from './texts.ts';
import { useSessionStatus } from './use-session-status.ts';

export function SessionActions({ session }: { session: ParkingSession }) {
  const t = useTexts(texts);
  const [isEnding, setIsEnding] = useState(false);
  const [end, request] = useEndSessionMutation();

  if (useSessionStatus(session) !== 'active') {
    return <Button label={t.parkAgain} onPress={() => router.replace(parkAgainLink(session))} />;
  }
  return (
    <>
      <Button
        icon={Plus}
        label={t.extend}
        onPress={() => router.navigate(extendLink(session.id))}
      />
      <Button kind="quietDanger" label={t.endEarly} onPress={() => setIsEnding(true)} />
      {isEnding && (
        <ConfirmRequestSheet
          title={t.endQuestion}
          consequence={t.endConsequence}
          confirm={{ label: t.endNow, onPress: () => end({ params: { id: session.id } }) }}
          keepLabel={t.keepParking}
          request={request}
          onClose={() => setIsEnding(false)}
        />
      )}
    </>
  );
}
