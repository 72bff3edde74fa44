import type { ItemOf, Permit } from '@city/contract';
import {
  isConcession,
  MAX_APPLICATIONS_A_DAY,
  permitTerms,
  renewalCategory,
  scopeKey,
  whyNeedless,
  type PermitScope,
} from '@city/domain';
import type { Database } from '../../../platform/database/connection.ts';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { countRecentCases, fileCase } from '../../cases/index.ts';
import { readFees } from '../../fees/index.ts';
import { readProfile } from '../../profile/index.ts';
import { countUse } from '../../services/index.ts';
import { readVehicle } from '../../vehicles/index.ts';
import { readZoneTariff } from '../../zones/index.ts';
import { announce } from '../change-status.ts';
import type { PermitsContext } from '../context.ts';
import { listHeld, readPermit } from '../read-permits.ts';
import { beginWait } from '../renewals.ts';
import { findOpenDraft } from './drafts.ts';
import { askRegistry } from './eligibility.ts';

/** Nobody pays for cover that they have, and a permit is renewed once. */
async function refuseNeedless(
  db: Database,
  userId: string,
  { renewsId, ...wanted }: PermitScope & { renewsId: string | null },
  now: Date,
): Promise<void> {
  const others = (await listHeld(db, userId, now)).filter(({ id }) => id !== renewsId);
  if (renewsId && others.some((other) => other.renewsId === renewsId))
    throw new Refusal('permitAlreadyHeld');
  const reason = whyNeedless(wanted, others);
  // Someone who was once granted a permit for each vehicle can still renew.
  if (reason === 'permitAlreadyHeld' || (reason && !renewsId)) throw new Refusal(reason);
}

interface Submission extends OwnedKey {
  /** The `scopeKey` that the draft must still have. */
  shown?: string;
  /** The registry has confirmed all that documents would show. */
  wasConfirmed?: boolean;
}

/** Checks that a draft can be submitted, and prices it. */
export async function priceDraft(
  db: Database,
  { shown, wasConfirmed, ...key }: Submission,
  now: Date,
) {
  const draft = found(await findOpenDraft(db, key, now));
  const scope = { type: draft.type, vehicleId: draft.vehicle_id, zoneId: draft.zone_id };
  if (shown !== undefined && shown !== scopeKey(scope)) throw new Refusal('permitDraftChanged');
  const terms = permitTerms(draft.type, await readFees(db));
  if (!terms) throw new Refusal('permitNotOffered');
  const { documents } = await readPermit(db, key, now);
  if (!draft.vehicle_id || !draft.zone_id || (documents.length === 0 && !wasConfirmed))
    throw new Refusal('permitIncomplete');
  const { plate } = await readVehicle(db, key.userId, draft.vehicle_id);
  const { zone } = await readZoneTariff(db, draft.zone_id, now);
  await refuseNeedless(db, key.userId, { ...scope, renewsId: draft.renews_id }, now);
  if ((await countRecentCases(db, key.userId, 'permit', now)) >= MAX_APPLICATIONS_A_DAY)
    throw new Refusal('tooManyApplications', { maxApplications: MAX_APPLICATIONS_A_DAY });
  const { feeFils, termMonths } = terms;
  const item: ItemOf<'permit'> = { product: 'permit', type: draft.type, plate, zone, termMonths };
  return { amountFils: feeFils, item };
}

export async function submitDraft(
  tx: Database,
  { wasConfirmed, ...key }: Omit<Submission, 'shown'>,
  item: ItemOf<'permit'>,
  now: Date,
): Promise<void> {
  const { renewalStartsOn } = await readPermit(tx, key, now);
  await tx
    .updateTable('permits')
    .set({
      status: 'submitted',
      term_months: item.termMonths,
      was_confirmed: wasConfirmed,
      ...(!renewalStartsOn && { renews_id: null }),
    })
    .where('id', '=', key.id)
    .execute();
  const { name } = await readProfile(tx, key.userId);
  await fileCase(tx, {
    ...key,
    kind: 'permit',
    category: renewalStartsOn ? renewalCategory(item.type) : item.type,
    status: 'submitted',
    now,
    searchTerms: [name.en, name.ar],
    plate: item.plate,
  });
  await announce(tx, key, now, 'submitted');
  await beginWait(tx, key.id, now);
}

export async function submitFreePermit(
  context: PermitsContext,
  { shown, ...key }: Omit<Submission, 'wasConfirmed'>,
): Promise<Permit> {
  const { db, clock } = context;
  const checked = await readPermit(db, key, clock.now());
  const registry =
    checked.status === 'draft' && isConcession(checked.type)
      ? await askRegistry(context, { ...checked, userId: key.userId })
      : undefined;
  if (registry?.isEligible === false) throw new Refusal('notEligible');
  const submission = { ...key, wasConfirmed: registry?.ownsVehicle };

  return inUserTransaction(db, key.userId, async (tx) => {
    const now = clock.now();
    const permit = await readPermit(tx, key, now);
    // The reply to an earlier request may have been lost.
    if (permit.status !== 'draft') return permit;
    if (permit.type !== checked.type || permit.vehicleId !== checked.vehicleId)
      throw new Refusal('permitDraftChanged');
    const { amountFils, item } = await priceDraft(tx, { ...submission, shown }, now);
    if (amountFils > 0) throw new Refusal('priceChanged', { amountFils });
    await submitDraft(tx, submission, item, now);
    await countUse(tx, { userId: key.userId, service: 'applyForPermit', now });
    return readPermit(tx, key, now);
  });
}
