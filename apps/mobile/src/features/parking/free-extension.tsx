import type { ParkingSession } from '@city/contract';
import { router } from 'expo-router';
import { FailureNotice } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button } from '../../ui/index.ts';
import { sessionLink } from './links.ts';
import { useExtendSessionMutation } from './queries.ts';
import { texts } from './texts.ts';

interface Props {
  session: ParkingSession;
  minutes: number;
  onRefused: () => unknown;
}

/** Takes Pay's place where more time costs nothing, but must still be added to cover the car. */
export function FreeExtension({ session: { id, durationMinutes }, minutes, onRefused }: Props) {
  const t = useTexts(texts);
  const [extend, { error, isLoading }] = useExtendSessionMutation();
  const save = async () => {
    const { data } = await extend({
      params: { id },
      body: { totalMinutes: durationMinutes + minutes },
    });
    if (data) router.dismissTo(sessionLink(id));
    else onRefused();
  };
  return (
    <>
      <FailureNotice error={error} />
      <Button label={t.extendFree} isBusy={isLoading} onPress={save} />
    </>
  );
}
