import { Id, type DocumentKey } from '@city/contract';
import { Value } from 'typebox/value';
import type { Context } from '../../platform/context.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { listRecentReceipts, readPayment, type PaymentParts } from '../payments/index.ts';
import { readProfile } from '../profile/index.ts';
import { refreshIfAged, type RegistryContext, type RegistryParts } from '../registry/index.ts';
import type { DocumentParts, Holder, Paper } from './parts.ts';
import { receiptPaper, receiptSummary } from './receipt-paper.ts';

export type DocumentsContext = RegistryContext & RegistryParts & DocumentParts & PaymentParts;

const RECENT_RECEIPTS = 10;

async function holderOf({ db, clock }: Context, userId: string): Promise<Holder> {
  return { userId, name: (await readProfile(db, userId)).name, now: clock.now() };
}

export async function listDocuments(context: DocumentsContext, userId: string) {
  const { db, products } = context;
  const [isFresh, holder] = await Promise.all([
    refreshIfAged(context, userId),
    holderOf(context, userId),
  ]);
  const [receipts, ...papers] = await Promise.all([
    listRecentReceipts(db, userId, RECENT_RECEIPTS),
    ...Object.values(context.documents).map((list) => list(db, holder)),
  ]);
  const documents = [
    ...papers.flat().map(({ summary }) => summary),
    ...receipts.map((payment) => receiptSummary(products, payment, holder.now)),
  ];
  return { documents, isStale: !isFresh };
}

export async function findPaper(
  context: DocumentsContext,
  userId: string,
  { kind, id }: DocumentKey,
): Promise<Paper> {
  const { db, clock, products } = context;
  if (kind === 'receipt') {
    if (!Value.Check(Id, id)) throw new Refusal('notFound');
    return receiptPaper(products, await readPayment(db, userId, id), clock.now());
  }
  await refreshIfAged(context, userId);
  const papers = await context.documents[kind](db, await holderOf(context, userId));
  return found(papers.find(({ summary }) => summary.id === id));
}
