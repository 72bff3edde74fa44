import type { ParkingSession } from '@city/contract';
import { ConfirmRequestSheet } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Sheet } from '../../ui/index.ts';
import { meterTexts } from './metered/texts.ts';
import { isMetered, useMeterReading, type MeteredSession } from './metered/use-meter-reading.ts';
import { useStop, useStoppedAt } from './stops.ts';
import { texts } from './texts.ts';
import { UnsentStop } from './unsent-stop.tsx';

interface Props<Session = ParkingSession> {
  session: Session;
  onClose: () => void;
}

/** Asks before a running session of either kind is ended, and then says how that stands. */
export function EndSheet({ session, onClose }: Props) {
  const t = useTexts(texts);
  const { code } = useFormat();
  const stoppedAt = useStoppedAt(session);
  if (stoppedAt) {
    return (
      <Sheet title={t.endIn(code(session.zone.id))} onClose={onClose}>
        <UnsentStop session={session} stoppedAt={stoppedAt} />
      </Sheet>
    );
  }
  return isMetered(session) ? (
    <StopSheet session={session} onClose={onClose} />
  ) : (
    <EndEarlySheet session={session} onClose={onClose} />
  );
}

function EndEarlySheet({ session, onClose }: Props) {
  const t = useTexts(texts);
  const { code } = useFormat();
  const { stop, request } = useStop(session);
  return (
    <ConfirmRequestSheet
      title={t.endQuestion(code(session.zone.id))}
      consequence={t.endConsequence}
      confirm={{ label: t.endNow, onPress: stop }}
      keepLabel={t.keepParking}
      request={request}
      onClose={onClose}
    />
  );
}

function StopSheet({ session, onClose }: Props<MeteredSession>) {
  const t = useTexts(meterTexts);
  const { keepParking } = useTexts(texts);
  const { code, money } = useFormat();
  const { feeFils } = useMeterReading(session);
  const { stop, request } = useStop(session);
  return (
    <ConfirmRequestSheet
      title={t.stopQuestion(code(session.zone.id))}
      consequence={t.stopConsequence}
      confirm={{ label: t.stopAndPay(money(feeFils)), onPress: stop }}
      keepLabel={keepParking}
      request={request}
      onClose={onClose}
    />
  );
}
