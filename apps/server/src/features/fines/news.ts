import type { Fine, FineDetails, FineEvidence } from '@city/contract';
import {
  defineTexts,
  fineTotalFils,
  formats,
  localise,
  plateText,
  type EvidenceKind,
  type Locale,
  type Localised,
  type NotificationText,
} from '@city/domain';

const reasons = defineTexts<Record<EvidenceKind, (until: string) => string>>({
  en: {
    session: (until) => `You had paid until ${until}.`,
    ticket: (until) => `You had a ticket until ${until}.`,
    permit: () => 'A permit covered your vehicle.',
    freeHours: () => 'Parking was free at that time.',
    outage: () => 'You had tried to pay while we could not take payments.',
    payment: () => 'You were already paying when your vehicle was checked.',
  },
  ar: {
    session: (until) => `كنت قد دفعت حتى ${until}.`,
    ticket: (until) => `كانت لديك تذكرة سارية حتى ${until}.`,
    permit: () => 'كانت مركبتك مشمولة بتصريح.',
    freeHours: () => 'كان الوقوف مجانيًا في ذلك الوقت.',
    outage: () => 'كنت قد حاولت الدفع أثناء تعذّر استلام المدفوعات لدينا.',
    payment: () => 'كنت قد بدأت الدفع قبل التحقق من مركبتك.',
  },
});

const texts = defineTexts({
  en: {
    issued: (amount: string) => `You have a fine of ${amount}`,
    withFees: (total: string) => `With fees it comes to ${total}.`,
    weCancelled: (amount: string) => `We cancelled a fine of ${amount}`,
    wasCancelled: (amount: string) => `A fine of ${amount} was cancelled`,
    refunding: 'What you paid goes back to your card.',
    paidElsewhere: (issuer: string) => `It was paid elsewhere, so ask ${issuer} for the refund.`,
    stands: (amount: string) => `Your fine of ${amount} stands`,
    notTaken: 'We are returning your payment of a fine',
    notTakenCause: 'It was paid elsewhere, cancelled or changed while you were paying.',
  },
  ar: {
    issued: (amount) => `عليك مخالفة بقيمة ${amount}`,
    withFees: (total) => `المجموع مع الرسوم ${total}.`,
    weCancelled: (amount) => `ألغينا مخالفة بقيمة ${amount}`,
    wasCancelled: (amount) => `أُلغيت مخالفة بقيمة ${amount}`,
    refunding: 'يُعاد ما دفعته إلى بطاقتك.',
    paidElsewhere: (issuer) => `سُدّدت عبر قناة أخرى، فاطلب استرداد المبلغ من ${issuer}.`,
    stands: (amount) => `مخالفتك بقيمة ${amount} ما زالت قائمة`,
    notTaken: 'سنعيد إليك ما دفعته عن مخالفة',
    notTakenCause: 'سُدّدت عبر جهة أخرى أو أُلغيت أو عُدّلت أثناء دفعك.',
  },
});

/** Why a piece of evidence makes a fine wrong, in words for its owner. */
export const reasonFrom = ({ kind, until }: FineEvidence, checkedAt: Date) =>
  localise((locale) =>
    reasons[locale][kind](formats[locale].moment(until ?? checkedAt, checkedAt)),
  );

/** An officer's own note may have no full stop, and would run on into what follows it. */
const asSentence = (text: string) => (/\p{Sentence_Terminal}$/u.test(text) ? text : `${text}.`);

/** Ends by saying which fine it is about. */
function about(
  fine: FineDetails,
  words: (t: typeof texts.en, amount: string, locale: Locale) => [title: string, ...body: string[]],
): NotificationText {
  return localise((locale) => {
    const { code, dateTime, list, money } = formats[locale];
    const [title, ...body] = words(texts[locale], money(fine.amountFils), locale);
    const which = [fine.description[locale], code(plateText(fine.plate)), dateTime(fine.issuedAt)];
    return { title, body: [...body, list(which)].filter(Boolean).map(asSentence).join(' ') };
  });
}

export const issuedNews = (fine: FineDetails) =>
  about(fine, (t, amount, locale) => [
    t.issued(amount),
    fine.feesFils > 0 ? t.withFees(formats[locale].money(fineTotalFils(fine))) : '',
  ]);

export const cancelledNews = (fine: Fine, isRefunded: boolean) =>
  about(fine, (t, amount, locale) => [
    (fine.cancelReason ? t.weCancelled : t.wasCancelled)(amount),
    fine.cancelReason?.[locale] ?? '',
    fine.wasPaidElsewhere ? t.paidElsewhere(fine.issuer.name[locale]) : '',
    isRefunded ? t.refunding : '',
  ]);

export const rejectedNews = (fine: FineDetails, note: Localised) =>
  about(fine, (t, amount, locale) => [t.stands(amount), note[locale]]);

export const notTakenNews = (fine: FineDetails) =>
  about(fine, (t) => [t.notTaken, t.notTakenCause]);
