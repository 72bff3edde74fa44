import type { InputOf, LinkedAccount } from '@city/contract';
import { isLowBalance, isTagId, isTollNumber, isTollPin, normaliseCode } from '@city/domain';
import type { OperatorAccount } from '../../integrations/operators/index.ts';
import { spendAttempt } from '../../platform/attempt-limits.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { nextCheckAfter } from './balances.ts';
import type { AccountsContext } from './context.ts';
import { isUnderWay, selectAccounts } from './read-accounts.ts';

export async function linkFareCard(
  context: AccountsContext,
  userId: string,
  typed: string,
): Promise<LinkedAccount> {
  if (!isTagId(typed)) throw new Refusal('invalidTagId');
  const number = normaliseCode(typed);
  const card = await context.operators.fareCard.findAccount(number);
  if (!card) throw new Refusal('fareCardRefused');
  return saveLink(context, userId, { kind: 'fareCard', number }, card);
}

export async function linkTollAccount(
  context: AccountsContext,
  userId: string,
  typed: InputOf<'POST /v1/accounts/toll'>['body'],
): Promise<LinkedAccount> {
  if (!isTollNumber(typed.number) || !isTollPin(typed.pin)) throw new Refusal('invalidTollDetails');
  const number = normaliseCode(typed.number);
  // The second limit stops guesses that are spread over many users. One user alone cannot reach it.
  const giveBack = await spendAttempt(context, [
    { key: `toll-pin:user:${userId}`, maxAttempts: 5, windowMinutes: 6 * 60 },
    {
      key: `toll-pin:account:${context.encryption.fingerprint(number)}`,
      maxAttempts: 30,
      windowMinutes: 24 * 60,
    },
  ]);
  const account = await context.operators.toll
    .verify(number, normaliseCode(typed.pin))
    .catch(async (outage: unknown) => {
      await giveBack();
      throw outage;
    });
  if (!account) throw new Refusal('wrongTollDetails');
  await giveBack();
  return saveLink(context, userId, { kind: 'toll', number }, account);
}

/** Linking the same number again changes nothing, so a repeated request does no harm. */
function saveLink(
  { db, clock }: AccountsContext,
  userId: string,
  { kind, number }: Pick<LinkedAccount, 'kind' | 'number'>,
  { balanceFils, capFils }: OperatorAccount,
): Promise<LinkedAccount> {
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    await tx
      .insertInto('linked_accounts')
      .values({
        user_id: userId,
        kind,
        number,
        balance_fils: balanceFils,
        balance_read_at: now,
        cap_fils: capFils,
        linked_at: now,
        next_check_at: nextCheckAfter(now),
        // The user is looking at it. A debt is still announced, since fines follow.
        known_level: isLowBalance({ kind, balanceFils }) ? 'low' : 'enough',
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const linked = await selectAccounts(tx, { userId })
      .where('kind', '=', kind)
      .executeTakeFirstOrThrow();
    if (linked.number !== number) throw new Refusal('accountAlreadyLinked');
    return linked;
  });
}

export function unlinkAccount(
  { db, clock }: AccountsContext,
  userId: string,
  id: string,
): Promise<void> {
  return inUserTransaction(db, userId, async (tx) => {
    const account = await tx
      .deleteFrom('linked_accounts')
      .where((eb) => eb.and({ id, user_id: userId }))
      .returning(['user_id', 'kind'])
      .executeTakeFirst();
    const load = await tx
      .selectFrom('loads')
      .select('id')
      .where((eb) => eb.and(found(account)))
      .where(isUnderWay(clock.now()))
      .executeTakeFirst();
    if (load) throw new Refusal('loadPending');
  });
}
