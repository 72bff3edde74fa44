import type { InputOf, Report } from '@city/contract';
import {
  addMs,
  DAY_MS,
  fitsDescription,
  isInEmirate,
  isPlate,
  lacksDescription,
  MAX_DESCRIPTION_LENGTH,
  MAX_REPORTS_A_DAY,
  MAX_VIOLATION_AGE_DAYS,
  msBetween,
  normaliseDescription,
  normalisePlate,
  typeOfReport,
} from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { Refusal } from '../../platform/refusal.ts';
import { countRecentCases, fileCase, hasCase } from '../cases/index.ts';
import { attachFiles } from '../files/index.ts';
import { hasPermit } from '../permits/index.ts';
import { maskNationalIds, readProfile } from '../profile/index.ts';
import { countUse } from '../services/index.ts';
import { announce } from './announce.ts';
import { readReport } from './read-reports.ts';

type Submission = InputOf<'PUT /v1/reports/:id'>['body'];

const SERVICES = { violation: 'reportViolation', issue: 'reportIssue' } as const;
const MAX_QUEUED_MS = 365 * DAY_MS;

function readDescription({ category, description }: Submission): string {
  if (lacksDescription(category, description)) throw new Refusal('descriptionRequired');
  if (!fitsDescription(description))
    throw new Refusal('descriptionTooLong', { maxLength: MAX_DESCRIPTION_LENGTH });
  return maskNationalIds(normaliseDescription(description));
}

/** A phone's wrong clock costs the report its time, and must not cost the report. */
function readMadeAt({ madeAt }: Submission, now: Date): Date {
  const queuedMs = msBetween(madeAt, now);
  return queuedMs >= 0 && queuedMs <= MAX_QUEUED_MS ? new Date(madeAt) : now;
}

function readSighting({ plate, seenAt, madeAt: claimed }: Submission, madeAt: Date) {
  if (plate && !isPlate(plate)) throw new Refusal('invalidPlate');
  // Both come from one clock, so the time between them holds even if that is wrong.
  const ageMs = Math.max(0, msBetween(seenAt ?? claimed, claimed));
  if (ageMs > MAX_VIOLATION_AGE_DAYS * DAY_MS)
    throw new Refusal('seenTooLongAgo', { maxDays: MAX_VIOLATION_AGE_DAYS });
  return { seen_at: addMs(madeAt, -ageMs), plate: plate && normalisePlate(plate) };
}

export function submitReport(
  { db, clock }: Context,
  key: OwnedKey,
  submission: Submission,
): Promise<Report> {
  const { userId, id } = key;
  const { category, point, photoIds } = submission;
  return inUserTransaction(db, userId, async (tx) => {
    // The reply to an earlier request may have been lost.
    if (await hasCase(tx, id)) return readReport(tx, key);
    if (await hasPermit(tx, id)) throw new Refusal('notFound');

    if (!isInEmirate(point)) throw new Refusal('outsideCity');
    const now = clock.now();
    const type = typeOfReport(category);
    const description = readDescription(submission);
    const madeAt = readMadeAt(submission, now);
    const sighting = type === 'violation' ? readSighting(submission, madeAt) : undefined;
    if ((await countRecentCases(tx, userId, 'report', now)) >= MAX_REPORTS_A_DAY)
      throw new Refusal('tooManyReports', { maxReports: MAX_REPORTS_A_DAY });

    const { name } = await readProfile(tx, userId);
    const searchBy = { searchTerms: [name.en, name.ar], plate: sighting?.plate };
    await fileCase(tx, { ...key, kind: 'report', category, status: 'received', now, ...searchBy });
    await tx
      .insertInto('reports')
      .values({ id, ...point, description, made_at: madeAt, ...sighting })
      .execute();
    await attachFiles(tx, { userId, recordId: id, fileIds: photoIds, now });
    await countUse(tx, { userId, service: SERVICES[type], now });

    const report = await announce(tx, key, now, 'received');
    if (report.photos.some(({ contentType }) => contentType !== 'image/jpeg'))
      throw new Refusal('notAPhoto');
    return report;
  });
}
