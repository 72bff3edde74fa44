import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { ConfirmRequestSheet } from '../../../api/index.ts';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Button, MessageCard } from '../../../ui/index.ts';
import { HeroCard } from '../hero-card.tsx';
import { StaySummary } from '../stay-summary.tsx';
import { texts } from '../texts.ts';
import { LimitBar, TimeParked } from './meter-clock.tsx';
import { useStop } from './stops.ts';
import { meterTexts } from './texts.ts';
import { useMeterReading, type MeteredSession } from './use-meter-reading.ts';

export function UnsentStop({ session, stoppedAt }: { session: MeteredSession; stoppedAt: string }) {
  const t = useTexts(meterTexts);
  const { time } = useFormat();
  return (
    <MessageCard
      icon={TimerOff}
      tone="warning"
      title={t.stoppedAt(time(stoppedAt))}
      hint={t.stopUnsent}
    >
      <StaySummary item={session} />
    </MessageCard>
  );
}

/** A running "Until I leave" session, for Home. */
export function MeterCard({ session }: { session: MeteredSession }) {
  const t = useTexts(meterTexts);
  const { keepParking } = useTexts(texts);
  const { money } = useFormat();
  const { feeFils } = useMeterReading(session);
  const { stop, stoppedAt, request } = useStop(session);
  const [isAsking, setIsAsking] = useState(false);

  if (stoppedAt) return <UnsentStop session={session} stoppedAt={stoppedAt} />;
  return (
    <>
      <HeroCard
        session={session}
        clock={<TimeParked session={session} />}
        bar={<LimitBar session={session} caption={`${t.soFar}: ${money(feeFils)}`} />}
      >
        <Button kind="onHero" label={t.stop} onPress={() => setIsAsking(true)} />
      </HeroCard>
      {isAsking && (
        <ConfirmRequestSheet
          title={t.stopQuestion}
          consequence={t.stopConsequence}
          confirm={{ label: t.stopAndPay(money(feeFils)), onPress: stop }}
          keepLabel={keepParking}
          request={request}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
