import { OUTSIDE_SERVICES } from '@city/domain';
import { sum } from 'd3-array';
import type { OverviewContext } from './parts.ts';

export async function readOutsideServices(context: OverviewContext) {
  const { db, deliveries, backlogs } = context;
  const [health, outboxes, ...others] = await Promise.all([
    db.selectFrom('service_health').selectAll().execute(),
    db
      .selectFrom('outbox')
      .select(['kind', db.fn.countAll<number>().as('waiting')])
      .groupBy('kind')
      .execute(),
    ...backlogs.map((read) => read(context)),
  ]);
  const queues = [
    ...outboxes.map(({ kind, waiting }) => ({
      service: deliveries.find(({ name }) => name === kind)?.service,
      waiting,
    })),
    ...others.flat(),
  ];

  return OUTSIDE_SERVICES.map((service) => {
    const latest = health.find((row) => row.service === service);
    return {
      service,
      calledAt: latest?.called_at.toISOString() ?? null,
      failingSince: latest?.failing_since?.toISOString() ?? null,
      waiting: sum(queues.filter((row) => row.service === service).map((row) => row.waiting)),
    };
  });
}
