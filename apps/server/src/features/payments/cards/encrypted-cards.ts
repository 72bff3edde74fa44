import type { CardOnFile } from '../../../integrations/gateway/index.ts';
import type { EncryptedData } from '../../secrets/index.ts';
import { fingerprintOf } from './saved-cards.ts';

export const encryptedCards: EncryptedData = {
  table: 'saved_cards',
  read: ({ db }, id) =>
    db
      .selectFrom('saved_cards')
      .select(['encrypted_card as bytes', 'user_id as ownerId'])
      .where('id', '=', id)
      .executeTakeFirst(),
  write({ db }, id, { bytes, plain, ownerId, encryption }) {
    const { cardToken } = JSON.parse(plain.toString()) as CardOnFile;
    return db
      .updateTable('saved_cards')
      .set({ encrypted_card: bytes, fingerprint: fingerprintOf(encryption, ownerId, cardToken) })
      .where('id', '=', id)
      .execute();
  },
};
