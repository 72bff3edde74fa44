import { Id, type DocumentKey } from '@city/contract';
import { sql } from 'kysely';
import { Value } from 'typebox/value';
import type { Context } from '../../platform/context.ts';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { selectCreditNotes, selectReceipts, type PaymentParts } from '../payments/index.ts';
import { readProfile } from '../profile/index.ts';
import { refreshIfAged, type RegistryContext, type RegistryParts } from '../registry/index.ts';
import { creditNotePaper } from './credit-note-paper.ts';
import { toDocument } from './paper.ts';
import type { DocumentParts, Holder, Paper } from './parts.ts';
import { receiptPaper } from './receipt-paper.ts';

export type DocumentsContext = RegistryContext & RegistryParts & DocumentParts & PaymentParts;

const RECENT_RECEIPTS = 10;

const selectRecentReceipts = compileOnce((db, { userId }: Params<{ userId: string }>) =>
  selectReceipts(db, userId).where('receipt_ref', 'is not', null).limit(sql.lit(RECENT_RECEIPTS)),
);

const selectRecentCreditNotes = compileOnce((db, { userId }: Params<{ userId: string }>) =>
  selectCreditNotes(db, userId).limit(sql.lit(RECENT_RECEIPTS)),
);

async function holderOf({ db, clock }: Context, userId: string): Promise<Holder> {
  return { userId, name: (await readProfile(db, userId)).name, now: clock.now() };
}

export async function listDocuments(context: DocumentsContext, userId: string) {
  const { db, products } = context;
  const [isFresh, holder] = await Promise.all([
    refreshIfAged(context, userId),
    holderOf(context, userId),
  ]);
  // In a transaction, these share one connection and one round trip.
  const [receipts, creditNotes, ...held] = await db
    .transaction()
    .execute((tx) =>
      Promise.all([
        selectRecentReceipts(tx, { userId }),
        selectRecentCreditNotes(tx, { userId }),
        ...Object.values(context.documents).map((list) => list(tx, holder)),
      ]),
    );
  const papers = [
    ...held.flat(),
    ...receipts.map((receipt) => receiptPaper(products, receipt, holder.now)),
    ...creditNotes.map((note) => creditNotePaper(products, note)),
  ];
  return { documents: papers.map(toDocument), isStale: !isFresh };
}

export async function findPaper(
  context: DocumentsContext,
  userId: string,
  { kind, id }: DocumentKey,
): Promise<Paper> {
  const { db, clock, products } = context;
  if ((kind === 'receipt' || kind === 'creditNote') && !Value.Check(Id, id))
    throw new Refusal('notFound');
  if (kind === 'receipt') {
    const receipt = selectReceipts(db, userId).where('first.id', '=', id);
    return receiptPaper(products, found(await receipt.executeTakeFirst()), clock.now());
  }
  if (kind === 'creditNote') {
    const note = selectCreditNotes(db, userId).where('refunds.id', '=', id);
    return creditNotePaper(products, found(await note.executeTakeFirst()));
  }
  await refreshIfAged(context, userId);
  const papers = await context.documents[kind](db, await holderOf(context, userId));
  return found(papers.find(({ summary }) => summary.id === id));
}
