import { randomUUID } from 'node:crypto';
import type { InputOf, Permit } from '@city/contract';
import { isPermitOver, isRenewable, MAX_PERMIT_DRAFTS } from '@city/domain';
import type { Insertable } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import type { Database, Tables } from '../../../platform/database/connection.ts';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { hasCase } from '../../cases/index.ts';
import { attachFiles } from '../../files/index.ts';
import { heldByLine } from '../../payments/index.ts';
import { hasNationalId } from '../../profile/index.ts';
import { readVehicle } from '../../vehicles/index.ts';
import { readZoneTariff } from '../../zones/index.ts';
import { readPermit } from '../read-permits.ts';

const selectOwn = (db: Database, userId: string) =>
  db.selectFrom('permits').selectAll().where('user_id', '=', userId);

const listDrafts = (db: Database, userId: string) =>
  selectOwn(db, userId).where('status', '=', 'draft').execute();

/** Refuses a permit that has been submitted, or is being paid for. */
export async function findOpenDraft(db: Database, { userId, id }: OwnedKey, now: Date) {
  const draft = await selectOwn(db, userId).where('id', '=', id).executeTakeFirst();
  if (draft && draft.status !== 'draft') throw new Refusal('permitAlreadySubmitted');
  if (draft?.line_id && draft.held_until && now < draft.held_until)
    throw await heldByLine(db, { userId, id: draft.line_id });
  return draft;
}

async function addDraft(tx: Database, draft: Insertable<Tables['permits']>): Promise<void> {
  if (!(await hasNationalId(tx, draft.user_id))) throw new Refusal('emiratesIdRequired');
  if ((await listDrafts(tx, draft.user_id)).length >= MAX_PERMIT_DRAFTS)
    throw new Refusal('tooManyDrafts', { maxDrafts: MAX_PERMIT_DRAFTS });
  // An id that is taken is another user's.
  await tx
    .insertInto('permits')
    .values(draft)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('notFound'));
}

export function saveDraft(
  { db, clock }: Context,
  { userId, id }: OwnedKey,
  { type, vehicleId, zoneId, documentIds }: InputOf<'PUT /v1/permits/:id'>['body'],
): Promise<void> {
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const draft = await findOpenDraft(tx, { userId, id }, now);
    if (await hasCase(tx, id)) throw new Refusal('notFound');
    const answers = {
      type,
      vehicle_id: vehicleId === null ? null : (await readVehicle(tx, userId, vehicleId)).id,
      zone_id: zoneId === null ? null : (await readZoneTariff(tx, zoneId, now)).zone.id,
      // Another type is another permit, and follows on from nothing.
      renews_id: draft?.type === type ? draft.renews_id : null,
    };
    if (draft) await tx.updateTable('permits').set(answers).where('id', '=', id).execute();
    else await addDraft(tx, { ...answers, id, user_id: userId });
    await attachFiles(tx, { userId, recordId: id, fileIds: documentIds, now });
  });
}

export function discardDraft({ db, clock }: Context, { userId, id }: OwnedKey): Promise<void> {
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    found(await findOpenDraft(tx, { userId, id }, now));
    await attachFiles(tx, { userId, recordId: id, fileIds: [], now });
    await tx.deleteFrom('permits').where('id', '=', id).execute();
  });
}

/** The permit that a copy would renew: the source, or the one that the source failed to renew. */
async function findRenewed(tx: Database, userId: string, source: Permit, now: Date) {
  if (isRenewable(source, now)) return source.id;
  if (!isPermitOver(source.status)) throw new Refusal('permitRenewalNotOpen');
  const { renews_id: id } = await selectOwn(tx, userId)
    .where('id', '=', source.id)
    .executeTakeFirstOrThrow();
  return id && isRenewable(await readPermit(tx, { userId, id }, now), now) ? id : null;
}

/** Asking again gives the same draft. */
export function copyPermit({ db, clock }: Context, key: OwnedKey): Promise<Permit> {
  const { userId } = key;
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const source = await readPermit(tx, key, now);
    const renewedId = await findRenewed(tx, userId, source, now);
    const earlier = (await listDrafts(tx, userId)).find(
      (draft) => draft.copied_from_id === source.id,
    );
    const id = earlier?.id ?? randomUUID();
    if (!earlier) {
      await addDraft(tx, {
        id,
        user_id: userId,
        type: source.type,
        vehicle_id: source.vehicleId,
        zone_id: source.zone?.id,
        copied_from_id: source.id,
        renews_id: renewedId,
      });
      const fileIds = source.documents.map((document) => document.id);
      await attachFiles(tx, { userId, recordId: id, fileIds, now });
    }
    return readPermit(tx, { userId, id }, now);
  });
}
