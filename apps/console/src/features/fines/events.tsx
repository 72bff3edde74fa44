import { useFormat, useTexts } from '@city/client';
import type { NearbySession } from '@city/contract';
import { isSamePlate, NEARBY_SESSION_MINUTES } from '@city/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel, PanelRow, Pill, PlateView, ZoneSign } from '../../ui/index.ts';
import type { OpenedDispute } from './queries.ts';
import { texts } from './texts.ts';
import { TimeAxis } from './time-axis.tsx';

interface Event {
  at: string;
  name: ReactNode;
  remark?: ReactNode;
  pills?: ReactNode;
}

/** The fine, the check, the driver's sessions and our own records, on one line of time. */
export function Events({ dispute, fine, check, evidence }: OpenedDispute) {
  const t = useTexts(texts);
  const format = useFormat();
  const checkedAt = check?.checkedAt ?? fine.issuedAt;
  const moment = (instant: string) => format.moment(instant, checkedAt);
  const period = ({ from, until }: { from: string | null; until: string | null }) =>
    until && (from ? `${moment(from)} – ${moment(until)}` : t.until(moment(until)));

  const parked = (session: NearbySession): Event => ({
    at: session.from,
    name: (
      <>
        {t.kinds.session} <ZoneSign code={session.zoneId} />
        {!isSamePlate(session.plate, fine.plate) && <PlateView plate={session.plate} />}
      </>
    ),
    remark: t.until(moment(session.until)),
    pills: (
      <>
        {session.zoneId !== fine.zoneId && <Pill tone="warning">{t.otherZone}</Pill>}
        {!isSamePlate(session.plate, fine.plate) && <Pill tone="warning">{t.otherPlate}</Pill>}
      </>
    ),
  });

  const events: Event[] = dispute.sessions.map(parked);
  if (check) {
    events.push({
      at: checkedAt,
      name: t.checked(format.code(check.reference)),
      remark: check.isPaymentUnderWay && t.paymentUnderWay,
      pills: (
        <Pill tone={check.isCovered ? 'good' : 'bad'}>
          {check.isCovered ? t.covered : t.notCovered}
        </Pill>
      ),
    });
  }
  events.push({ at: fine.issuedAt, name: t.issued(format.code(fine.number)) });
  for (const piece of evidence) {
    const at = piece.recordedAt ?? checkedAt;
    const pills = at > checkedAt && <Pill tone="warning">{t.afterCheck}</Pill>;
    events.push({ at, name: t.kinds[piece.kind], remark: period(piece), pills });
  }
  events.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  return (
    <Panel title={t.whatHappened}>
      <TimeAxis
        centre={checkedAt}
        spans={[
          ...dispute.sessions,
          ...evidence.map((piece) => ({ ...piece, zoneId: fine.zoneId })),
        ]}
      />
      {events.map(({ at, name, remark, pills }, index) => (
        <PanelRow
          key={index}
          remark={remark}
          name={
            <>
              <Text c="dimmed">{moment(at)}</Text> {name}
            </>
          }
        >
          {pills}
        </PanelRow>
      ))}
      {dispute.isOwn && dispute.sessions.length === 0 && (
        <Text c="dimmed" mt="xs">
          {t.noSessions(format.duration(NEARBY_SESSION_MINUTES))}
        </Text>
      )}
    </Panel>
  );
}
