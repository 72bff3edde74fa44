import type { ParkingSession } from '@city/contract';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTexts } from '../../i18n/index.ts';
import { Button, IconTile, ListRow, RowGroup, Text } from '../../ui/index.ts';
import { Countdown, CountdownBar } from './countdown.tsx';
import { HeroCard } from './hero-card.tsx';
import { extendLink, sessionLink } from './links.ts';
import { MeterCard } from './metered/meter-card.tsx';
import { isMetered } from './metered/use-meter-reading.ts';
import { StaySummary } from './stay-summary.tsx';
import { useStoppedAt } from './stops.ts';
import { texts } from './texts.ts';
import { UnsentStop } from './unsent-stop.tsx';
import { useSequel } from './use-sequel.ts';
import { useSessionStatus } from './use-session-status.ts';

/** A running session, for Home. */
export function SessionCard({ session }: { session: ParkingSession }) {
  const t = useTexts(texts);
  const sequel = useSequel(session);
  const stoppedAt = useStoppedAt(session);
  const open = () => router.navigate(sessionLink(session.id));

  if (useSessionStatus(session) !== 'active') {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile of={TimerOff} tone="bad" />}
          title={t.over.expired}
          detail={t.noLongerCovered}
          onPress={open}
        />
        <StaySummary item={session} />
      </RowGroup>
    );
  }
  if (stoppedAt) return <UnsentStop session={session} stoppedAt={stoppedAt} />;
  if (isMetered(session)) return <MeterCard session={session} />;
  return (
    <HeroCard
      session={session}
      clock={<Countdown session={session} onHero />}
      bar={<CountdownBar session={session} />}
    >
      {sequel.step === 'extend' ? (
        <Button
          kind="onHero"
          icon={Plus}
          label={t.extend}
          onPress={() => router.navigate(extendLink(session.id))}
        />
      ) : (
        <Text variant="caption" color="onHero">
          {sequel.text}
        </Text>
      )}
    </HeroCard>
  );
}
