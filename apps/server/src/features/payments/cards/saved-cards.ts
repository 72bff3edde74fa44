import { sql } from 'kysely';
import type { CardOnFile } from '../../../integrations/gateway/index.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { Owner } from '../../../platform/database/owners.ts';
import type { Encryption } from '../../../platform/encryption.ts';
import type { PaymentsContext } from '../context.ts';
import type { Locked } from '../transaction.ts';

export const listSavedCards = (db: Database, { userId }: Owner) =>
  db
    .selectFrom('saved_cards')
    .select(['id', 'scheme', 'last_digits as lastDigits', 'expiry_month as expiryMonth'])
    .where('user_id', '=', userId)
    .orderBy('last_used_at', 'desc')
    .execute();

export const fingerprintOf = (encryption: Encryption, userId: string, cardToken: string) =>
  encryption.fingerprint(userId + cardToken);

/** Only with the payment's first confirmation, so that a later one cannot bring back a removed card. */
export async function saveCardIfAsked(
  { encryption }: PaymentsContext,
  { tx, now, transaction }: Locked,
  card: CardOnFile | undefined,
): Promise<void> {
  if (!card || !transaction.saves_card || transaction.status !== 'pending') return;
  const { user_id } = transaction;
  const details = {
    encrypted_card: encryption.encrypt(JSON.stringify(card), user_id),
    scheme: card.scheme,
    last_digits: card.maskedPan.slice(-4),
    expiry_month: card.expiry,
    last_used_at: now,
  };
  await tx
    .insertInto('saved_cards')
    .values({
      ...details,
      user_id,
      fingerprint: fingerprintOf(encryption, user_id, card.cardToken),
    })
    .onConflict((conflict) => conflict.columns(['user_id', 'fingerprint']).doUpdateSet(details))
    .execute();
}

/** For a query on `transactions`: the card that the row names, if its buyer has it. */
export const cardOfTransaction = sql<Buffer | null>`(select encrypted_card from saved_cards
  where saved_cards.id = saved_card_id and saved_cards.user_id = transactions.user_id)`;

export const decryptCard = (
  { encryption }: PaymentsContext,
  { encrypted_card: card, user_id }: { encrypted_card: Buffer | null; user_id: string },
) => (card ? (JSON.parse(encryption.decrypt(card, user_id)) as CardOnFile) : undefined);
