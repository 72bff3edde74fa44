import type { HelpRequest, InputOf } from '@city/contract';
import { fitsRequest, normaliseDescription, REQUEST_LIMITS } from '@city/domain';
import type { Context } from '../../../platform/context.ts';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { countRecentCases, fileCase, hasCase, recordStep } from '../../cases/index.ts';
import { attachFiles } from '../../files/index.ts';
import { maskNationalIds, readProfile } from '../../profile/index.ts';
import type { HelpContext } from '../context.ts';
import { explainRecord } from '../explain-record.ts';
import { readRequest } from './read-requests.ts';

export function readMessage(typed: string): string {
  const text = maskNationalIds(normaliseDescription(typed));
  if (!text || !fitsRequest(text))
    throw new Refusal('messageUnfit', { maxLength: REQUEST_LIMITS.messageLength });
  return text;
}

export async function submitRequest(
  context: HelpContext,
  key: OwnedKey,
  { recordId, fileIds, ...typed }: InputOf<'PUT /v1/help/requests/:id'>['body'],
): Promise<HelpRequest> {
  const { userId, id } = key;
  const text = readMessage(typed.text);
  const about = recordId ? await explainRecord(context, { userId, id: recordId }) : null;

  return inUserTransaction(context.db, userId, async (tx) => {
    if (await hasCase(tx, id)) return readRequest(tx, key);
    const now = context.clock.now();
    const maxRequests = REQUEST_LIMITS.requestsADay;
    if ((await countRecentCases(tx, userId, 'request', now)) >= maxRequests)
      throw new Refusal('tooManyHelpRequests', { maxRequests });

    const searchTerms = Object.values((await readProfile(tx, userId)).name);
    await fileCase(tx, {
      ...key,
      kind: 'request',
      category: about ? 'problem' : 'question',
      status: 'received',
      now,
      searchTerms,
    });
    await tx.insertInto('help_requests').values({ id, about }).execute();
    await tx.insertInto('help_messages').values({ request_id: id, text, at: now }).execute();
    await attachFiles(tx, { userId, recordId: id, fileIds, now });
    return readRequest(tx, key);
  });
}

/** The app chooses the message's id, so sending it again adds nothing. */
export function addMessage(
  { db, clock }: Context,
  key: OwnedKey,
  { messageId, ...typed }: InputOf<'POST /v1/help/requests/:id/messages'>['body'],
): Promise<HelpRequest> {
  return inUserTransaction(db, key.userId, async (tx) => {
    const request = await readRequest(tx, key);
    if (request.messages.some(({ id }) => id === messageId.toLowerCase())) return request;
    if (
      request.messages.filter(({ isFromStaff }) => !isFromStaff).length >=
      REQUEST_LIMITS.ownMessages
    )
      throw new Refusal('threadFull');

    const now = clock.now();
    await tx
      .insertInto('help_messages')
      .values({ request_id: key.id, id: messageId, text: readMessage(typed.text), at: now })
      .execute();
    // Either way it is a new version, so that an agent reads it before replying.
    await recordStep(
      tx,
      key.id,
      request.status === 'answered'
        ? { status: 'received', now, queue: 'return' }
        : { status: request.status, now },
    );
    return readRequest(tx, key);
  });
}
