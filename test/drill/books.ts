import type { Cluster } from './cluster.ts';

/** Our records and the stand-ins' own, side by side and as plain data. */
export async function readBooks({ select, store, standIns }: Cluster, chips) {
  const lines = await select(`
    select id, transaction_id, "order" ->> 'product' as product, amount_fils, vat_percent, delivered_id
    from transaction_lines`);
  const ids = lines.map(({ id }) => id);
  const idsOf = async (query: string) => (await select(query)).map(({ id }) => id);
  const isConfirmed = (name: string, id: string) =>
    store.collection(name).get(id)?.state === 'confirmed';
  const confirmedIn = (name: string) => ids.filter((id) => isConfirmed(name, id));
  const redemptions = await select('select id, user_id, points from redemptions');

  const { fines, licences, registrations } = standIns.registry;
  // The registry keeps nothing for a fine that it has since cancelled.
  const hasPaidFine = (id: string) => {
    const payment = fines.payments.get(id);
    return payment?.isGranted && fines.book.get(payment.number).status === 'paid';
  };

  // The machines' clocks differ a little, so a session can end as it begins, and cover nothing.
  const coveredStarts = await select(`
    select starts_at from parking_sessions left join parking_corrections on session_id = id
    where least(ends_at, ended_at, corrected_at) > starts_at`);
  const covered = new Set(coveredStarts.map(({ starts_at }) => starts_at.toISOString()));

  return {
    transactions: await select('select id, amount_fils, status from transactions'),
    lines,
    creditNotes: await select('select * from refunds'),
    chips,
    charges: standIns.acquirer.orders.all().filter((order) => order.purchasedAt),
    openHolds: standIns.acquirer.orders.all().filter(({ state }) => state === 'AUTHORISED'),
    /** A line's id, once for each time that its buyer was given something other than parking. */
    deliveries: [
      ...confirmedIn('toll-top-ups'),
      ...confirmedIn('fare-card-top-ups'),
      ...store.collection('fare-card-landed-loads').values().flat(),
      ...ids.filter((id) => licences.renewals.get(id)?.isGranted),
      ...ids.filter((id) => registrations.renewals.get(id)?.isGranted),
      ...ids.filter(hasPaidFine),
      ...(await idsOf(`select id from loads where method = 'tap' and status = 'pending'`)),
      ...(await idsOf(`select id from test_bookings where status = 'booked'`)),
      ...(await idsOf(`select line_id as id from permits where status = 'submitted'`)),
    ],
    wrongFines: fines.book
      .values()
      .filter(({ zoneId, issuedAt }) => zoneId && covered.has(issuedAt)),
    writtenLoads: await select(
      `select number, amount_fils from loads where method = 'tap' and status = 'loaded'`,
    ),
    sessions: await select(`
      select id, user_id, vehicle_id, fee_fils, starts_at, coalesce(ended_at, ends_at) as ends_at,
        (select count(*)::integer from parking_extensions where session_id = id) as extensions
      from parking_sessions order by starts_at, 6`),
    slots: await select(`
      select count(*)::integer as bookings, lanes
      from test_bookings join locations on locations.id = centre_id
      where status = 'booked' group by centre_id, slot, lanes`),
    creditedRewards: redemptions.filter(({ id }) => isConfirmed('fare-card-top-ups', id)),
    points: await select(`
      select users.id, coalesce(sum(points), 0)::integer as points
      from users left join reward_entries on user_id = users.id group by users.id`),
  };
}

export type Books = Awaited<ReturnType<typeof readBooks>>;
