import { useNow } from '@city/client';
import { formatCountdown, MINUTE_MS, msBetween, SECOND_MS } from '@city/domain';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Column, ProgressBar, Row, Text } from '../../../ui/index.ts';
import { meterTexts } from './texts.ts';
import type { MeteredSession } from './use-meter-reading.ts';

// Only the parts in this file render each second.

interface Props {
  session: MeteredSession;
}

export function TimeParked({ session: { startsAt }, centred }: Props & { centred?: boolean }) {
  const t = useTexts(meterTexts);
  const { duration, moment } = useFormat();
  const now = useNow(SECOND_MS);
  const parkedMs = Math.max(0, msBetween(startsAt, now));
  return (
    <>
      <Text
        role="timer"
        aria-label={t.parkedFor(duration(Math.floor(parkedMs / MINUTE_MS)))}
        variant="display"
        color="onHero"
        centred={centred}
      >
        {formatCountdown(parkedMs)}
      </Text>
      <Text variant="caption" color="onHeroMuted" centred={centred}>
        {t.parkedSince(moment(startsAt, now))}
      </Text>
    </>
  );
}

export function LimitBar({ session, caption }: Props & { caption: string }) {
  const t = useTexts(meterTexts);
  const { moment } = useFormat();
  const now = useNow(SECOND_MS);
  const { startsAt, endsAt } = session;
  const fraction = msBetween(startsAt, now) / msBetween(startsAt, endsAt);
  return (
    <Column gap={6}>
      <ProgressBar fraction={Math.min(1, Math.max(0, fraction))} color="onHero" track="heroTrack" />
      <Row spread wrap style={{ rowGap: 0 }}>
        <Text variant="caption" color="onHero">
          {caption}
        </Text>
        <Text variant="caption" color="onHero">
          {t.endsBy(moment(endsAt, now))}
        </Text>
      </Row>
    </Column>
  );
}
