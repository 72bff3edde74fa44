import type { Item, ParkingSession } from '@city/contract';
import { useLocalSearchParams } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { Loaded } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { AfterPaint, EmptyState, Fact, RowGroup, Screen } from '../../ui/index.ts';
import { ReceiptRows } from '../history/index.ts';
import { OpenPayments, useAttempt } from '../payments/index.ts';
import { PointsFact } from '../rewards/index.ts';
import { CarRow } from './car-row.tsx';
import { CorrectionOffer } from './correction/correction-offer.tsx';
import { CountdownRing } from './countdown.tsx';
import { ChargeRow, RunningMeter } from './metered/running-meter.tsx';
import { isMetered } from './metered/use-meter-reading.ts';
import { useParkingSessionQuery } from './queries.ts';
import { ReminderRow } from './reminder-row.tsx';
import { SessionActions } from './session-actions.tsx';
import { StaySummary } from './stay-summary.tsx';
import { useStoppedAt } from './stops.ts';
import { texts } from './texts.ts';
import { UnsentStop } from './unsent-stop.tsx';
import { useSessionStatus } from './use-session-status.ts';

export function SessionScreen() {
  const t = useTexts(texts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useParkingSessionQuery({ params: { id } });
  return (
    <Screen
      title={t.session}
      onRefresh={query.refetch}
      footer={query.currentData && <SessionActions session={query.currentData} />}
    >
      <Loaded query={query}>
        {(session) => (
          <>
            <SessionFacts session={session} />
            <AfterPaint>
              <CorrectionOffer session={session} />
              <CarRow session={session} />
              <ReceiptRows deliveredId={session.id} awaitsCharge={session.status !== 'active'} />
            </AfterPaint>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function SessionFacts({ session }: { session: ParkingSession }) {
  const t = useTexts(texts);
  const format = useFormat();
  const status = useSessionStatus(session);
  const stoppedAt = useStoppedAt(session);
  const isExtension = (item: Item) =>
    item.product === 'parkingExtension' && item.vehicleId === session.vehicleId;
  const { item, step, purchase } = useAttempt() ?? {};
  const mayBeExtended =
    item && isExtension(item) && (step !== 'answered' || purchase?.deliveredId === session.id);
  const isCorrection = (each: Item) =>
    each.product === 'parkingCorrection' && each.formerVehicleId === session.vehicleId;

  if (stoppedAt && status === 'active')
    return <UnsentStop session={session} stoppedAt={stoppedAt} />;
  if (isMetered(session) && status === 'active') return <RunningMeter session={session} />;
  return (
    <>
      <OpenPayments isFor={(each) => isExtension(each) || isCorrection(each)} />
      {status === 'active' ? (
        <CountdownRing session={session} />
      ) : (
        !mayBeExtended && (
          <EmptyState
            icon={TimerOff}
            tone="muted"
            title={t.over[status]}
            hint={t.noLongerCovered}
          />
        )
      )}
      <RowGroup>
        <StaySummary item={session} />
        {status === 'active' && <ReminderRow session={session} />}
        <Fact label={t.started} value={format.dateTime(session.startsAt)} />
        {status !== 'active' && (
          <Fact
            label={t.statuses[status]}
            value={format.dateTime(session.endedAt ?? session.endsAt)}
          />
        )}
        {isMetered(session) ? (
          <ChargeRow session={session} />
        ) : (
          <Fact
            label={t.paidFor(format.duration(session.durationMinutes))}
            value={format.money(session.feeFils)}
          />
        )}
        {session.pointsEarned > 0 && <PointsFact points={session.pointsEarned} />}
      </RowGroup>
    </>
  );
}
