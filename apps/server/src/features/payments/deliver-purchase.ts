import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { readLine } from './records/lines.ts';
import { refundUndeliverable } from './refunds/refund-for-feature.ts';

type Unconfirmed = { state: 'waiting' | 'refused' };

/** How an outside system takes something that was paid for. Sending again only asks how it stands. */
interface Steps<Answer> {
  send(line: Awaited<ReturnType<typeof readLine>>): Promise<Answer>;
  /** Has it refused for good, unless that is too late. */
  void(): Promise<Answer>;
  confirm(tx: Database, answer: Exclude<Answer, Unconfirmed>, now: Date): Promise<void>;
  /** Resolves to whether there was still anything to take back. */
  takeBack: (tx: Database) => Promise<boolean>;
}

/** One try, for an outbox. A refusal is refunded, and what was refunded meanwhile is voided. */
export async function deliverPurchase<Answer extends { state: string }>(
  context: Context,
  key: OwnedKey,
  steps: Steps<Answer>,
): Promise<boolean> {
  const { db, clock } = context;
  const line = await readLine(db, key);
  const answer = await (line.refundReason ? steps.void() : steps.send(line));
  if (answer.state === 'waiting') return false;

  if (answer.state === 'refused') await refundUndeliverable(context, key, steps.takeBack);
  else
    await inUserTransaction(db, key.userId, (tx) =>
      steps.confirm(tx, answer as Exclude<Answer, Unconfirmed>, clock.now()),
    );
  return true;
}
