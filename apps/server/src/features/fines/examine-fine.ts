import type { FineEvidence } from '@city/contract';
import {
  addMinutes,
  canCancelItself,
  DAY_MINUTES,
  DAY_MS,
  defineTexts,
  formats,
  localise,
  msBetween,
  PAYMENT_GRACE_MINUTES,
  weighEvidence,
} from '@city/domain';
import { audit } from '../audit/index.ts';
import { orderCancellation } from './cancel-fine.ts';
import type { FinesContext } from './context.ts';
import { referFine } from './disputes/file-case.ts';
import { findCheck, gatherEvidence } from './gather-evidence.ts';
import { updateFine, type FineRow } from './lock-fine.ts';
import { reasonFrom } from './news.ts';

/** A fine can reach us before what disproves it, so it is examined again this long after its issue. */
const AGAIN_AFTER_MINUTES = [
  1,
  PAYMENT_GRACE_MINUTES + 1,
  6,
  20,
  60,
  360,
  DAY_MINUTES,
  7 * DAY_MINUTES,
];

const FREE_HOURS_TRUSTED_MS = 7 * DAY_MS;

const names = defineTexts({
  en: {
    check: 'Plate check',
    session: 'Session',
    ticket: 'Ticket',
    permit: 'Permit',
    freeHours: 'Free hours in',
    outage: 'Payment during an outage',
    payment: 'Payment',
  },
  ar: {
    check: 'التحقق من اللوحة',
    session: 'جلسة الوقوف',
    ticket: 'التذكرة',
    permit: 'التصريح',
    freeHours: 'ساعات مجانية في',
    outage: 'دفعة أثناء انقطاع الخدمة',
    payment: 'الدفعة',
  },
});

const LATE_EVIDENCE = {
  en: 'A permit or ticket that covers the fine was recorded after the check.',
  ar: 'سُجّل بعد التحقق تصريح أو تذكرة تغطي وقت المخالفة.',
};

function listReferences(evidence: FineEvidence[], zoneId: string, check: string | undefined) {
  const records = [...(check ? [{ kind: 'check' as const, id: check }] : []), ...evidence];
  return localise((locale) => {
    const { code, list } = formats[locale];
    return list(records.map(({ kind, id }) => `${names[locale][kind]} ${code(id ?? zoneId)}`));
  });
}

const isUndecided = ({ details, status, cancel_reason, evidence }: FineRow) =>
  canCancelItself(details.offence) &&
  status !== 'cancelled' &&
  !cancel_reason &&
  evidence.length === 0;

/** Null once nothing more is to be expected. */
export function nextExamination(fine: FineRow, now: Date): Date | null {
  if (!isUndecided(fine)) return null;
  const times = AGAIN_AFTER_MINUTES.map((minutes) => addMinutes(fine.details.issuedAt, minutes));
  return times.find((time) => time > now) ?? null;
}

/** Holds a fine against our records, inside `withFine`, and cancels or refers it as they say. */
export async function examineFine(context: FinesContext, fine: FineRow, now: Date): Promise<void> {
  const { db: tx } = context;
  const { plate, zoneId, issuedAt } = fine.details;
  if (!zoneId || !isUndecided(fine)) return;

  const check = await findCheck(context, fine.details);
  const at = new Date(check?.checkedAt ?? issuedAt);
  // A zone's own hours keep no history, so an edit must not reach back to the fines before it.
  const trustsHours = !fine.is_examined && msBetween(at, now) <= FREE_HOURS_TRUSTED_MS;
  const held = await gatherEvidence(context, { plate, zoneId, at });
  const finding = weighEvidence(
    held.filter(({ kind }) => kind !== 'freeHours' || trustsHours),
    at,
  );
  await updateFine(tx, fine.id)
    .set({ is_examined: true, evidence: JSON.stringify(finding?.evidence ?? []) })
    .execute();
  if (!finding) return;

  const references = listReferences(finding.evidence, zoneId, check?.reference);
  if (finding.verdict === 'refer')
    return referFine(tx, fine, { ground: 'lateEvidence', note: LATE_EVIDENCE, references, now });
  await orderCancellation(tx, fine.id, reasonFrom(finding.evidence[0], at), now);
  await audit(tx, {
    staffId: null,
    now,
    action: 'wrongFineCancelled',
    subject: fine.number,
    details: references,
  });
}
