import Check from 'lucide-react-native/icons/check';
import { FailureNotice, useNow } from '../../../api/index.ts';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Badge, Card, Column, ListRow, RowGroup, Text } from '../../../ui/index.ts';
import { useReceiptsQuery } from '../../history/index.ts';
import { cardName, GuardedButton } from '../../payments/index.ts';
import { ReminderRow } from '../reminder-row.tsx';
import { StaySummary } from '../stay-summary.tsx';
import { useStop } from '../stops.ts';
import { LimitBar, TimeParked } from './meter-clock.tsx';
import { meterTexts } from './texts.ts';
import { useMeterReading, type MeteredSession } from './use-meter-reading.ts';

interface Props {
  session: MeteredSession;
}

export function RunningMeter({ session }: Props) {
  const t = useTexts(meterTexts);
  const { code, money, moment } = useFormat();
  const now = useNow();
  const { feeFils, until } = useMeterReading(session);
  const card = useReceiptsQuery({ query: { deliveredId: session.id } }).currentData?.at(-1)?.card;

  return (
    <>
      <Card fill="hero" style={{ gap: 20 }}>
        <StaySummary item={session} onHero />
        <Column gap={0} style={{ alignItems: 'center' }}>
          <Badge tone="good" icon={Check} label={t.covered} />
          <TimeParked session={session} centred />
        </Column>
        <LimitBar session={session} caption={moment(session.startsAt, now)} />
      </Card>
      <RowGroup>
        <ListRow
          title={t.soFar}
          detail={t.sameUntil(moment(until, now))}
          trailing={<Text variant="title">{money(feeFils)}</Text>}
        />
        <ListRow
          title={card ? t.heldOn(code(cardName(card))) : t.held}
          detail={t.heldDuring}
          trailing={<Text variant="strong">{money(session.meter.heldFils)}</Text>}
        />
        <ReminderRow session={session} />
      </RowGroup>
    </>
  );
}

export function StopButton({ session }: Props) {
  const t = useTexts(meterTexts);
  const { money } = useFormat();
  const { feeFils } = useMeterReading(session);
  const { stop, request } = useStop(session);
  return (
    <>
      <FailureNotice error={request.error} />
      <GuardedButton
        label={t.stopAndPay(money(feeFils))}
        isBusy={request.isLoading}
        onPress={stop}
      />
    </>
  );
}

/** Of a session that is over. */
export function ChargeRow({ session }: Props) {
  const t = useTexts(meterTexts);
  const { duration, money } = useFormat();
  const { feeFils, minutes } = useMeterReading(session);
  const { heldFils } = session.meter;
  if (feeFils === 0) return <ListRow title={t.notCharged} detail={t.released(money(heldFils))} />;
  return (
    <ListRow
      title={t.charge(duration(minutes))}
      detail={heldFils > feeFils ? t.heldAfter(money(heldFils)) : undefined}
      trailing={<Text variant="strong">{money(feeFils)}</Text>}
    />
  );
}
