import { Id, type DocumentKey } from '@city/contract';
import { Value } from 'typebox/value';
import { found, Refusal } from '../../platform/refusal.ts';
import { readPayment } from '../history/index.ts';
import { licencePaper, passPaper, permitPapers, registrationPaper } from './held-papers.ts';
import type { Paper } from './paper.ts';
import { readRecords, type DocumentsContext, type Records } from './read-records.ts';
import { receiptPaper, receiptSummary } from './receipt-paper.ts';

function heldPapers({ name, licence, vehicles, permits, passes }: Records, now: Date): Paper[] {
  const holder = { name, now };
  return [
    ...(licence ? [licencePaper(licence, holder)] : []),
    ...(vehicles ?? []).map((vehicle) => registrationPaper(vehicle, holder)),
    ...permits.flatMap((permit) => permitPapers(permit, holder)),
    ...passes.map(passPaper),
  ];
}

export async function listDocuments(context: DocumentsContext, userId: string) {
  const records = await readRecords(context, userId);
  const now = context.clock.now();
  const documents = [
    ...heldPapers(records, now).map(({ summary }) => summary),
    ...records.receipts.map((payment) => receiptSummary(payment, now)),
  ];
  return { documents, isStale: records.isStale };
}

export async function findPaper(
  context: DocumentsContext,
  userId: string,
  { kind, id }: DocumentKey,
): Promise<Paper> {
  const now = context.clock.now();
  if (kind === 'receipt') {
    if (!Value.Check(Id, id)) throw new Refusal('notFound');
    return receiptPaper(await readPayment(context.db, userId, id), now);
  }
  const papers = heldPapers(await readRecords(context, userId), now);
  return found(papers.find(({ summary }) => summary.kind === kind && summary.id === id));
}
