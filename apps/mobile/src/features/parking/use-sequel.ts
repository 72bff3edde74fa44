import type { ParkingSession } from '@city/contract';
import { addMinutes, describeSequel, hasPassed, sequelOf } from '@city/domain';
import { useNow } from '../../api/index.ts';
import { useLocale } from '../../i18n/index.ts';
import { useSessionTariffs } from './use-session-tariffs.ts';

/** Whether extending makes sense, and what to say instead where it does not. */
export function useSequel(session: ParkingSession) {
  const locale = useLocale();
  const now = useNow();
  const sequel = sequelOf(session, useSessionTariffs()(session));
  // A long stay can reach past the free hours, into the next paid ones.
  const reachesPaidHours =
    sequel.step === 'nothing' &&
    sequel.freeUntil !== null &&
    !hasPassed(addMinutes(session.startsAt, session.zone.maxMinutes), sequel.freeUntil);
  return {
    canExtend: sequel.step === 'extend' || reachesPaidHours,
    step: sequel.step,
    text: describeSequel(sequel, session.endsAt, now, locale),
  };
}
