import assert from 'node:assert';
import type { Delivery } from '@city/contract';
import { dubaiDate, normaliseLine, readMobileNumber } from '@city/domain';
import type { RenewalRequest } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { hasFinesOnTheirWay } from '../fines/index.ts';
import { deliverPurchase } from '../payments/index.ts';
import { requireNationalId } from '../profile/index.ts';
import { readRenewal, type RenewalTable } from './read-renewal.ts';

type Unconfirmed = { state: 'waiting' | 'refused' };

interface Steps<Answer> {
  table: RenewalTable;
  send(request: RenewalRequest): Promise<Answer>;
  void(): Promise<Answer>;
  newExpiryOf(answer: Exclude<Answer, Unconfirmed>): string;
  /** Runs once, in the commit that records the renewal. */
  confirm(tx: Database, answer: Exclude<Answer, Unconfirmed>, now: Date): Promise<void>;
}

function tidy(delivery: Delivery): Delivery {
  if (delivery.method !== 'courier') return delivery;
  const { method, address, mobile } = delivery;
  return { method, address: normaliseLine(address), mobile: readMobileNumber(mobile) ?? mobile };
}

/** One try, for an outbox. */
export async function sendRenewal<Answer extends { state: string }>(
  context: Context,
  key: OwnedKey,
  steps: Steps<Answer>,
): Promise<boolean> {
  const { db } = context;
  const { status, delivery } = await readRenewal(db, steps.table, key);
  if (status !== 'inProgress') return true;

  /** With no new expiry it was refused. False, changing nothing, unless it was still in progress. */
  async function conclude(tx: Database, newExpiry: string | null): Promise<boolean> {
    const { numUpdatedRows } = await tx
      .updateTable(steps.table)
      .set({ status: newExpiry ? 'renewed' : 'refused', new_expiry: newExpiry })
      .where('id', '=', key.id)
      .where('status', '=', 'inProgress')
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  return deliverPurchase<Answer | Unconfirmed>(context, key, {
    async send({ item, createdAt }) {
      assert('newExpiry' in item);
      // Sent ahead of the fines that were paid for it, it would be refused.
      if (await hasFinesOnTheirWay(db, key.userId)) return { state: 'waiting' };
      return steps.send({
        emiratesId: await requireNationalId(context, key.userId),
        appliedOn: dubaiDate(createdAt),
        paidFils: item.feeFils + item.lateFeeFils,
        delivery: tidy(delivery),
      });
    },
    void: () => steps.void(),
    takeBack: (tx) => conclude(tx, null),
    async confirm(tx, answer, now) {
      if (await conclude(tx, steps.newExpiryOf(answer))) await steps.confirm(tx, answer, now);
    },
  });
}
