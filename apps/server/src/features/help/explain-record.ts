import type { RecordAccount } from '@city/contract';
import {
  arabicPlural,
  defineTexts,
  dubaiDate,
  formats,
  linkTo,
  localise,
  type Localised,
} from '@city/domain';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';
import { listPaymentsAround } from '../payments/index.ts';
import type { HelpContext } from './context.ts';
import { describeOpenly } from './confidential.ts';

const texts = defineTexts({
  en: {
    paymentFor: (count: number) => `One payment for ${count} items`,
    onlyCharge: (amount: string, moment: string) => `One charge of ${amount}, on ${moment}.`,
    charge: (amount: string, moment: string, what: string) =>
      `A charge of ${amount} on ${moment}: ${what}.`,
    otherCharge: (amount: string, moment: string, what: string) =>
      `There is a separate charge of ${amount} on ${moment}: ${what}.`,
    authorised: (amount: string) => `${amount} is held on your card, and has not been charged yet.`,
    released: (amount: string) => `${amount} was held, and none of it was charged.`,
    restOfHold: (amount: string) =>
      `${amount} was held at the start. That is not a charge, and your bank releases the rest in its own time.`,
    waiting: (amount: string, moment: string) =>
      `The bank has not answered the attempt of ${amount} on ${moment}. If it takes money that buys nothing, we return it.`,
    declined: (amount: string, moment: string) =>
      `The attempt of ${amount} on ${moment} was declined, and took nothing.`,
    failed: (amount: string, moment: string) =>
      `The attempt of ${amount} on ${moment} was not completed, and took nothing.`,
    refundDue: (amount: string, day: string) =>
      `${amount} goes back to your card on ${day}. Your bank can take some days to show it.`,
    refundMade: (amount: string, day: string) =>
      `${amount} went back to your card on ${day}. Your bank can take some days to show it.`,
  },
  ar: {
    paymentFor: arabicPlural({
      zero: 'دفعة واحدة عن # بند',
      one: 'دفعة واحدة عن بند واحد',
      two: 'دفعة واحدة عن بندين',
      few: 'دفعة واحدة عن # بنود',
      many: 'دفعة واحدة عن # بندًا',
      other: 'دفعة واحدة عن # بند',
    }),
    onlyCharge: (amount, moment) => `عملية خصم واحدة بمبلغ ${amount} في ${moment}.`,
    charge: (amount, moment, what) => `خُصم ${amount} في ${moment}: ${what}.`,
    otherCharge: (amount, moment, what) =>
      `توجد عملية خصم منفصلة بمبلغ ${amount} في ${moment}: ${what}.`,
    authorised: (amount) => `مبلغ ${amount} محجوز على بطاقتك ولم يُخصم بعد.`,
    released: (amount) => `حُجز ${amount} ولم يُخصم منه شيء.`,
    restOfHold: (amount) =>
      `حُجز ${amount} عند البدء. الحجز ليس خصمًا، ويحرّر بنكك الباقي وفق مواعيده.`,
    waiting: (amount, moment) =>
      `لم يردّ البنك على محاولة دفع ${amount} في ${moment}. إن خصم مبلغًا دون مقابل فسنعيده.`,
    declined: (amount, moment) => `رُفضت محاولة دفع ${amount} في ${moment}، ولم يُخصم شيء.`,
    failed: (amount, moment) => `لم تكتمل محاولة دفع ${amount} في ${moment}، ولم يُخصم شيء.`,
    refundDue: (amount, day) =>
      `يُعاد ${amount} إلى بطاقتك في ${day}. قد يستغرق ظهوره لدى بنكك بضعة أيام.`,
    refundMade: (amount, day) =>
      `أُعيد ${amount} إلى بطاقتك في ${day}. قد يستغرق ظهوره لدى بنكك بضعة أيام.`,
  },
});

type Line = Awaited<ReturnType<typeof listPaymentsAround>>[number];

/** What became of one payment, from its lines. */
function explainPayment(context: HelpContext, lines: Line[], isOnlyCharge: boolean): Localised[] {
  const first = found(lines[0]);
  const { status, receiptRef, failureReason, heldFils } = first;
  const isOwn = lines.some((line) => line.isOwn);
  const outcome = localise((locale) => {
    const [t, { dateTime, list, money }] = [texts[locale], formats[locale]];
    const [amount, moment] = [money(first.paymentFils), dateTime(first.datedAt)];
    const what = list([
      ...new Set(lines.map((line) => describeOpenly(context, line, locale).title)),
    ]);
    if (receiptRef && isOwn)
      return isOnlyCharge ? t.onlyCharge(amount, moment) : t.charge(amount, moment, what);
    if (receiptRef) return t.otherCharge(amount, moment, what);
    if (status === 'authorised' || status === 'released')
      return t[status](money(heldFils ?? first.paymentFils));
    if (status === 'pending') return t.waiting(amount, moment);
    return (failureReason === 'declined' ? t.declined : t.failed)(amount, moment);
  });
  const refunds = lines
    .flatMap((line) => line.refunds)
    .map(({ amountFils, refundedAt, dueOn }) =>
      localise((locale) => {
        const [t, { date, money }] = [texts[locale], formats[locale]];
        return refundedAt
          ? t.refundMade(money(amountFils), date(dubaiDate(refundedAt)))
          : t.refundDue(money(amountFils), date(dueOn));
      }),
    );
  // A bank's app can show the hold beside the charge, which reads as paying twice.
  const hold =
    receiptRef && heldFils !== null && heldFils > first.paymentFils
      ? [localise((locale) => texts[locale].restOfHold(formats[locale].money(heldFils)))]
      : [];
  return [outcome, ...hold, ...refunds];
}

async function readOwnRecord(context: HelpContext, key: OwnedKey) {
  const records = await Promise.all(context.helpRecords.map((read) => read(context, key)));
  return records.find(Boolean);
}

const receiptOf = ({ purchaseId }: Line) =>
  linkTo('/documents/:kind/:id', { kind: 'receipt', id: purchaseId });

/** What a line bought, as its service tells it, or else as its receipt does. */
async function explainItem(context: HelpContext, userId: string, line: Line) {
  const record = await readOwnRecord(context, { userId, id: line.deliveredId ?? line.id });
  const title = localise((locale) => describeOpenly(context, line, locale).title);
  return record ?? { title, link: receiptOf(line), findings: [] };
}

/** A payment for several things is about all of them, and tells of each in turn. */
async function explainSubject(context: HelpContext, key: OwnedKey, ownLines: Line[]) {
  const [first] = ownLines;
  if (!first) return found(await readOwnRecord(context, key));
  // The lines of a session and its extensions are all for one thing.
  if (ownLines.length === 1 || ownLines.every(({ deliveredId }) => deliveredId === key.id))
    return explainItem(context, key.userId, first);

  const findings = ownLines.map(async (line) => {
    const { title, findings: own } = await explainItem(context, key.userId, line);
    return localise((locale) => {
      const told = own.map((finding) => finding[locale]).join(' ');
      return `${title[locale]}: ${told || formats[locale].money(line.amountFils)}`;
    });
  });
  return {
    title: localise((locale) => texts[locale].paymentFor(ownLines.length)),
    link: receiptOf(first),
    findings: await Promise.all(findings),
  };
}

/** For the id of a payment, or of anything that a service keeps. */
export async function explainRecord(context: HelpContext, key: OwnedKey): Promise<RecordAccount> {
  const lines = await listPaymentsAround(context.db, key);
  const subject = await explainSubject(
    context,
    key,
    lines.filter(({ isOwn }) => isOwn),
  );

  const ownFirst = lines.toSorted((a, b) => Number(b.isOwn) - Number(a.isOwn));
  const payments = [...Map.groupBy(ownFirst, ({ purchaseId }) => purchaseId).values()];
  const isOnlyCharge = payments.filter(([line]) => line?.receiptRef).length === 1;
  return {
    ...subject,
    id: key.id,
    findings: [
      ...payments.flatMap((each) => explainPayment(context, each, isOnlyCharge)),
      ...subject.findings,
    ],
  };
}
