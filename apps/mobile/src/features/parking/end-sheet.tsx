import type { ParkingSession } from '@city/contract';
import { ConfirmRequestSheet } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { useStop } from './metered/stops.ts';
import { meterTexts } from './metered/texts.ts';
import { isMetered, useMeterReading, type MeteredSession } from './metered/use-meter-reading.ts';
import { useEndSessionMutation } from './queries.ts';
import { texts } from './texts.ts';

interface Props<Session = ParkingSession> {
  session: Session;
  onClose: () => void;
}

/** Asks before a running session of either kind is ended. */
export const EndSheet = ({ session, onClose }: Props) =>
  isMetered(session) ? (
    <StopSheet session={session} onClose={onClose} />
  ) : (
    <EndEarlySheet session={session} onClose={onClose} />
  );

function EndEarlySheet({ session: { id, zone }, onClose }: Props) {
  const t = useTexts(texts);
  const { code } = useFormat();
  const [end, request] = useEndSessionMutation();
  return (
    <ConfirmRequestSheet
      title={t.endQuestion(code(zone.id))}
      consequence={t.endConsequence}
      confirm={{ label: t.endNow, onPress: () => end({ params: { id } }) }}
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
