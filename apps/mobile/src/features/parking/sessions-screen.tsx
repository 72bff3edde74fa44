import type { ParkingSession } from '@city/contract';
import { router } from 'expo-router';
import { Loaded, useIsServerTimeKnown, useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, List, Row, Screen, Text, Touchable } from '../../ui/index.ts';
import { sessionLink } from './links.ts';
import { isMetered, useMeterReading, type MeteredSession } from './metered/use-meter-reading.ts';
import { NoParking } from './no-parking.tsx';
import { useParkingSessionsInfiniteQuery } from './queries.ts';
import { StaySummary } from './stay-summary.tsx';
import { useStoppedAt } from './stops.ts';
import { texts } from './texts.ts';
import { useSessionStatus } from './use-session-status.ts';

export function SessionsScreen() {
  const t = useTexts(texts);
  const query = useParkingSessionsInfiniteQuery();
  return (
    <Screen title={t.sessions} fixed>
      <Loaded query={query}>
        {({ pages }) => (
          <List
            items={pages.flatMap((page) => page.sessions)}
            renderRow={(session) => <SessionRow session={session} />}
            empty={<NoParking />}
            paged={query}
          />
        )}
      </Loaded>
    </Screen>
  );
}

/** The session's own fee stays 0 until it is charged. */
const MeterFee = ({ session }: { session: MeteredSession }) =>
  useFormat().money(useMeterReading(session).feeFils);

function SessionRow({ session }: { session: ParkingSession }) {
  const t = useTexts(texts);
  const format = useFormat();
  const now = useNow();
  const status = useSessionStatus(session);
  const stoppedAt = useStoppedAt(session);
  const isTimeKnown = useIsServerTimeKnown();

  function badge() {
    if (status !== 'active') return <Badge tone="muted" label={t.statuses[status]} />;
    if (stoppedAt) return <Badge tone="warning" label={t.ending} />;
    if (isTimeKnown) return <Badge tone="good" label={t.statuses.active} />;
    return <Badge tone="primary" label={t.paidUntil(format.moment(session.endsAt, now))} />;
  }

  return (
    <Touchable
      onPress={() => router.navigate(sessionLink(session.id))}
      style={{ paddingTop: 4, paddingBottom: 14 }}
    >
      <StaySummary item={session} />
      <Row spread wrap>
        <Text variant="caption">
          {`${format.dateTime(session.startsAt)} · `}
          {isMetered(session) && session.feeFils === 0 ? (
            <MeterFee session={session} />
          ) : (
            format.money(session.feeFils)
          )}
        </Text>
        {badge()}
      </Row>
    </Touchable>
  );
}
