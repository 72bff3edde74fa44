import type { ParkingSession } from '@city/contract';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { FailureNotice } from '../../../api/index.ts';
import { useTexts } from '../../../i18n/index.ts';
import { Button } from '../../../ui/index.ts';
import { sessionLink } from '../links.ts';
import { useExtendSessionMutation } from '../queries.ts';
import { texts } from '../texts.ts';

/** Leaves the form once the session is as long as was asked, even if the reply was lost. */
export function useFreeExtension(session: ParkingSession | undefined) {
  const [send, { error, isLoading, isSuccess, originalArgs: sent }] = useExtendSessionMutation();
  const doneId =
    sent &&
    (isSuccess || (session?.durationMinutes ?? 0) >= sent.body.totalMinutes) &&
    sent.params.id;
  useEffect(() => {
    if (doneId) router.dismissTo(sessionLink(doneId));
  }, [doneId]);

  const extend = async (minutes: number) =>
    session &&
    send({ params: { id: session.id }, body: { totalMinutes: session.durationMinutes + minutes } });
  return { extend, error, isLoading };
}

interface Props {
  extension: ReturnType<typeof useFreeExtension>;
  minutes: number;
  onRefused: () => unknown;
}

/** Takes Pay's place where more time costs nothing, but must still be added to cover the car. */
export function FreeExtension({
  extension: { extend, error, isLoading },
  minutes,
  onRefused,
}: Props) {
  const t = useTexts(texts);
  const save = async () => {
    if ((await extend(minutes))?.error) onRefused();
  };

  return (
    <>
      <FailureNotice error={error} />
      <Button label={t.extendFree} isBusy={isLoading} onPress={save} />
    </>
  );
}
