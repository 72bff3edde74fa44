import { useState } from 'react';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Button } from '../../../ui/index.ts';
import { EndSheet } from '../end-sheet.tsx';
import { HeroCard } from '../hero-card.tsx';
import { LimitBar, TimeParked } from './meter-clock.tsx';
import { meterTexts } from './texts.ts';
import { useMeterReading, type MeteredSession } from './use-meter-reading.ts';

/** A running "Until I leave" session, for Home. */
export function MeterCard({ session }: { session: MeteredSession }) {
  const t = useTexts(meterTexts);
  const { money } = useFormat();
  const { feeFils } = useMeterReading(session);
  const [isAsking, setIsAsking] = useState(false);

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
