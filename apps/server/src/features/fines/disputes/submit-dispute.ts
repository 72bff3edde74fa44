import type { Fine, FineDetails, InputOf } from '@city/contract';
import {
  addMinutes,
  disputeObstacle,
  fitsDescription,
  MAX_DESCRIPTION_LENGTH,
  NEARBY_SESSION_MINUTES,
  normaliseDescription,
} from '@city/domain';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { attachFiles } from '../../files/index.ts';
import { listSessionsBetween } from '../../parking/index.ts';
import { maskNationalIds, readProfile } from '../../profile/index.ts';
import { countUse } from '../../services/index.ts';
import { lockRow } from '../lock-fine.ts';
import { readFine } from '../read-fines.ts';
import { fileDispute } from './file-case.ts';

type Submission = InputOf<'POST /v1/fines/:id/dispute'>['body'];

export const listNearbySessions = (db: Database, userId: string, { issuedAt }: FineDetails) =>
  listSessionsBetween(
    db,
    userId,
    addMinutes(issuedAt, -NEARBY_SESSION_MINUTES),
    addMinutes(issuedAt, NEARBY_SESSION_MINUTES),
  );

function readExplanation({ ground, explanation: typed }: Submission): string {
  if (!fitsDescription(typed))
    throw new Refusal('descriptionTooLong', { maxLength: MAX_DESCRIPTION_LENGTH });
  const explanation = maskNationalIds(normaliseDescription(typed));
  if (ground === 'other' && !explanation) throw new Refusal('explanationRequired');
  return explanation;
}

export function submitDispute(
  { db, clock }: Context,
  key: OwnedKey,
  submission: Submission,
): Promise<Fine> {
  const { userId } = key;
  const { ground, fileIds } = submission;
  return inUserTransaction(db, userId, async (tx) => {
    const row = found(await lockRow(tx, key.id));
    const fine = await readFine(tx, key);
    const explanation = readExplanation(submission);
    // The reply to an earlier request may have been lost.
    if (fine.disputes.some((sent) => sent.ground === ground && sent.explanation === explanation))
      return fine;
    const obstacle = disputeObstacle(fine);
    if (obstacle) throw new Refusal(obstacle);

    const now = clock.now();
    const sessions = await listNearbySessions(tx, userId, fine);
    const names = Object.values((await readProfile(tx, userId)).name);
    const id = await fileDispute(tx, row, { userId, ground, now, explanation, sessions, names });
    await attachFiles(tx, { userId, recordId: id, fileIds, now });
    await countUse(tx, { userId, service: 'fines', now });
    return readFine(tx, key);
  });
}
