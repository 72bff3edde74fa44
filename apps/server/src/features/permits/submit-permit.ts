import type { ItemOf, Permit } from '@city/contract';
import { isConcession, MAX_APPLICATIONS_A_DAY, permitTerms, plateText } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { countRecentCases, fileCase } from '../cases/index.ts';
import { readFees } from '../fees/index.ts';
import { readProfile } from '../profile/index.ts';
import { countUse } from '../services/index.ts';
import { readVehicle } from '../vehicles/index.ts';
import { readZoneTariff } from '../zones/index.ts';
import { announce } from './change-status.ts';
import type { PermitsContext } from './context.ts';
import { findOpenDraft } from './drafts.ts';
import { checkEligibility } from './eligibility.ts';
import { isCurrentOrBeingPaid, readPermit } from './read-permits.ts';

type Draft = NonNullable<Awaited<ReturnType<typeof findOpenDraft>>>;

/** Nobody pays twice for the same cover, and a permit is renewed once. */
async function refuseDuplicate(db: Database, draft: Draft, now: Date): Promise<void> {
  const others = await db
    .selectFrom('permits')
    .select(['id', 'vehicle_id', 'zone_id', 'renews_id'])
    .where((eb) => eb.and({ user_id: draft.user_id, type: draft.type }))
    .where(isCurrentOrBeingPaid(now))
    .execute();
  const isDuplicate = others.some(({ id, vehicle_id, zone_id, renews_id }) => {
    if (renews_id && renews_id === draft.renews_id) return true;
    const isSamePlace = isConcession(draft.type) || zone_id === draft.zone_id;
    return id !== draft.renews_id && vehicle_id === draft.vehicle_id && isSamePlace;
  });
  if (isDuplicate) throw new Refusal('permitAlreadyHeld');
}

/** Checks that a draft can be submitted, and prices it. */
export async function priceDraft(db: Database, key: OwnedKey, now: Date) {
  const draft = found(await findOpenDraft(db, key, now));
  const { documents } = await readPermit(db, key, now);
  if (!draft.vehicle_id || !draft.zone_id || documents.length === 0)
    throw new Refusal('permitIncomplete');

  const { plate } = await readVehicle(db, key.userId, draft.vehicle_id);
  const { zone } = await readZoneTariff(db, draft.zone_id, now);
  await refuseDuplicate(db, draft, now);
  if ((await countRecentCases(db, key.userId, 'permit', now)) >= MAX_APPLICATIONS_A_DAY)
    throw new Refusal('tooManyApplications', { maxApplications: MAX_APPLICATIONS_A_DAY });
  const { feeFils, termMonths } = permitTerms(draft.type, await readFees(db));
  const item: ItemOf<'permit'> = { product: 'permit', type: draft.type, plate, zone, termMonths };
  return { amountFils: feeFils, item };
}

export async function submitDraft(
  tx: Database,
  key: OwnedKey,
  item: ItemOf<'permit'>,
  now: Date,
): Promise<void> {
  const { renewalStartsOn } = await readPermit(tx, key, now);
  await tx
    .updateTable('permits')
    .set({
      status: 'submitted',
      term_months: item.termMonths,
      ...(!renewalStartsOn && { renews_id: null }),
    })
    .where('id', '=', key.id)
    .execute();
  const { name } = await readProfile(tx, key.userId);
  await fileCase(tx, {
    ...key,
    kind: 'permit',
    category: item.type,
    status: 'submitted',
    now,
    searchTerms: [plateText(item.plate), name.en, name.ar],
  });
  await announce(tx, key, now, 'submitted');
}

export async function submitFreePermit(context: PermitsContext, key: OwnedKey): Promise<Permit> {
  const { db, clock } = context;
  const checked = await readPermit(db, key, clock.now());
  if (checked.status === 'draft') await checkEligibility(context, key.userId, checked.type);

  return inUserTransaction(db, key.userId, async (tx) => {
    const now = clock.now();
    const permit = await readPermit(tx, key, now);
    // The reply to an earlier request may have been lost.
    if (permit.status !== 'draft') return permit;
    if (permit.type !== checked.type) throw new Refusal('notEligible');

    const { amountFils, item } = await priceDraft(tx, key, now);
    if (amountFils > 0) throw new Refusal('priceChanged', { amountFils });
    await submitDraft(tx, key, item, now);
    await countUse(tx, { userId: key.userId, service: 'applyForPermit', now });
    return readPermit(tx, key, now);
  });
}
