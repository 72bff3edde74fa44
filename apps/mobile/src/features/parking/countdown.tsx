import type { ParkingSession } from '@city/contract';
import { formatCountdown, MINUTE_MS, msBetween, SECOND_MS } from '@city/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useIsServerTimeKnown, useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, Card, ProgressBar, ProgressRing, Text } from '../../ui/index.ts';
import { texts } from './texts.ts';

// Only the parts in this file render each second.

const ENDING_SOON_MS = 10 * MINUTE_MS;

interface Props {
  session: ParkingSession;
}

function useTimeLeft({ startsAt, endsAt }: ParkingSession) {
  const now = useNow(SECOND_MS);
  const paidMs = msBetween(startsAt, endsAt);
  const leftMs = Math.min(paidMs, Math.max(0, msBetween(now, endsAt)));
  return {
    isKnown: useIsServerTimeKnown(),
    now,
    leftMs,
    fraction: leftMs / paidMs,
    isEndingSoon: leftMs <= ENDING_SOON_MS,
  };
}

export function Countdown({ session, onHero }: Props & { onHero?: boolean }) {
  const t = useTexts(texts);
  const format = useFormat();
  const { now, leftMs, isKnown } = useTimeLeft(session);
  const paidUntil = t.paidUntil(format.moment(session.endsAt, now));
  return (
    <>
      {isKnown ? (
        <Text
          role="timer"
          aria-label={t.timeLeft(format.duration(Math.floor(leftMs / MINUTE_MS)))}
          variant="display"
          color={onHero ? 'onHero' : 'text'}
        >
          {formatCountdown(leftMs)}
        </Text>
      ) : (
        <Text variant="title" color={onHero ? 'onHero' : 'text'} centred={!onHero}>
          {paidUntil}
        </Text>
      )}
      <Text variant="caption" color={onHero ? 'onHeroMuted' : 'muted'} centred={!onHero}>
        {isKnown ? paidUntil : t.timeUnknown}
      </Text>
    </>
  );
}

export function CountdownBar({ session }: Props) {
  const { fraction, isEndingSoon, isKnown } = useTimeLeft(session);
  if (!isKnown) return null;
  return (
    <ProgressBar fraction={fraction} color={isEndingSoon ? 'sign' : 'onHero'} track="heroTrack" />
  );
}

function CoverBadge({ isEndingSoon }: { isEndingSoon: boolean }) {
  const t = useTexts(texts);
  return isEndingSoon ? (
    <Badge tone="warning" icon={Clock} label={t.endingSoon} />
  ) : (
    <Badge tone="good" icon={Check} label={t.covered} />
  );
}

export function CountdownRing({ session }: Props) {
  const { fraction, isEndingSoon, isKnown } = useTimeLeft(session);
  if (!isKnown) {
    return (
      <Card style={{ gap: 4, paddingVertical: 28 }}>
        <Countdown session={session} />
      </Card>
    );
  }
  return (
    <ProgressRing fraction={fraction} color={isEndingSoon ? 'sign' : 'primary'}>
      <CoverBadge isEndingSoon={isEndingSoon} />
      <Countdown session={session} />
    </ProgressRing>
  );
}
