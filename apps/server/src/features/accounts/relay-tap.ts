import { randomUUID } from 'node:crypto';
import type { TapStep } from '@city/contract';
import type { CardReading, IssuerStep } from '../../integrations/operators/index.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { Refusal } from '../../platform/refusal.ts';
import { refundUndeliverable } from '../payments/index.ts';
import { withdrawLoad } from './change-load.ts';
import type { AccountsContext } from './context.ts';
import { markInDoubt, openTap, readTap, settleByReading } from './tap-records.ts';

/** Every tap does the same: it reads the card, settles what was in doubt, and writes what is paid for. */
export async function beginTap(context: AccountsContext, userId: string): Promise<TapStep> {
  const tap = { id: randomUUID(), userId };
  await openTap(context.db, tap);
  return follow(context, tap, await context.operators.fareCard.beginTap(tap.id));
}

export async function relayResponse(
  context: AccountsContext,
  tap: OwnedKey,
  response: string,
): Promise<TapStep> {
  await readTap(context.db, tap);
  return follow(context, tap, await context.operators.fareCard.respond(tap.id, response));
}

async function follow(context: AccountsContext, tap: OwnedKey, next: IssuerStep): Promise<TapStep> {
  switch (next.step) {
    case 'send':
      if (next.isCommit) await markInDoubt(context, tap);
      return { step: 'send', tapId: tap.id, command: next.command };
    case 'read':
      return writeNextLoad(context, tap, next);
    case 'refused':
      throw new Refusal('fareCardRefused');
    case 'broken':
      throw new Refusal('tapInterrupted');
  }
}

async function writeNextLoad(
  context: AccountsContext,
  tap: OwnedKey,
  reading: CardReading,
): Promise<TapStep> {
  const load = await settleByReading(context, tap, reading);
  if (!load) return { step: 'done', tagId: reading.tagId };

  const next = await context.operators.fareCard.beginWrite(tap.id, load);
  if (next.step !== 'refused') return follow(context, tap, next);
  await refundUndeliverable(context, { ...tap, id: load.id }, (tx) =>
    withdrawLoad(tx, load.id, { status: 'pending', method: 'tap' }),
  );
  throw new Refusal('loadRefused');
}
