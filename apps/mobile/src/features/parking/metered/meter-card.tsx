import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Button, MessageCard } from '../../../ui/index.ts';
import { EndSheet } from '../end-sheet.tsx';
import { HeroCard } from '../hero-card.tsx';
import { StaySummary } from '../stay-summary.tsx';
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
  const { money } = useFormat();
  const { feeFils } = useMeterReading(session);
  const { stoppedAt } = useStop(session);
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
      {isAsking && <EndSheet session={session} onClose={() => setIsAsking(false)} />}
    </>
  );
}
