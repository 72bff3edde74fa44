import {
  defineTexts,
  isPermitOver,
  offeredPermits,
  PERMIT_HOLDERS,
  PERMIT_NAMES,
  PERMIT_RENEWAL_DAYS,
  PERMIT_STATUS_NAMES,
  permitDocuments,
  plateText,
  type PermitType,
} from '@city/domain';
import type { Answers, Asking } from '../assistant/index.ts';
import { readFees } from '../fees/index.ts';
import { hasNationalId } from '../profile/index.ts';
import { listPermits } from './read-permits.ts';

const PERMITS_TOLD = 3;

const texts = defineTexts({
  en: {
    needsEmiratesId: 'A permit needs an Emirates ID, and your account has none.',
    free: 'free',
    types: 'These are the types of permit:',
    terms: (name: string, fee: string, term: string) => `${name}: ${fee}, for ${term}.`,
    semicolon: '; ',
    bring: (documents: string) => `You need: ${documents}.`,
    documentsByType: 'The documents that you need depend on the type of permit:',
    switching:
      'To change a permit’s vehicle, open the permit and choose another. It takes effect at once.',
    notOffered: 'That type of permit is not offered at present.',
    none: 'You have no permits or applications.',
    until: (day: string) => `, until ${day}. Where it is valid, there is nothing to pay`,
    renewal: `Renewal opens ${PERMIT_RENEWAL_DAYS} days before a permit ends.`,
  },
  ar: {
    needsEmiratesId: 'يتطلب التصريح هوية إماراتية، وحسابك غير مرتبط بها.',
    free: 'مجاني',
    types: 'أنواع التصاريح:',
    terms: (name, fee, term) => `${name}: ${fee}، ومدته ${term}.`,
    semicolon: '؛ ',
    bring: (documents) => `المستندات المطلوبة: ${documents}.`,
    documentsByType: 'تختلف المستندات المطلوبة بحسب نوع التصريح:',
    switching: 'لتغيير مركبة التصريح افتحه واختر مركبة أخرى، ويسري التغيير فورًا.',
    notOffered: 'هذا النوع من التصاريح غير متاح حاليًا.',
    none: 'ليست لديك تصاريح أو طلبات.',
    until: (day) => `، حتى ${day}. لا يلزمك الدفع حيث يسري`,
    renewal: `يُتاح التجديد قبل انتهاء التصريح بـ ${PERMIT_RENEWAL_DAYS} يومًا.`,
  },
});

/** One that is over is left out once a later one of its type has followed it. */
async function describePermits({ db, clock, userId, locale, format }: Asking) {
  return (await listPermits(db, userId, clock.now()))
    .filter(
      ({ type, status }, index, all) =>
        !isPermitOver(status) || all.findIndex((latest) => latest.type === type) === index,
    )
    .slice(0, PERMITS_TOLD)
    .map(({ type, status, plate, validTo, extendedTo }) => {
      const vehicle = plate ? ` (${format.code(plateText(plate))})` : '';
      const until =
        status === 'active' && validTo
          ? texts[locale].until(format.date(extendedTo ?? validTo))
          : '';
      return `${PERMIT_NAMES[type][locale]}${vehicle}: ${PERMIT_STATUS_NAMES[status][locale]}${until}.`;
    });
}

export const permitAnswers = {
  async 'permit.apply'(asking) {
    const { db, userId, locale, format, params } = asking;
    const t = texts[locale];
    if (!(await hasNationalId(db, userId))) return [t.needsEmiratesId];
    const offers = offeredPermits(await readFees(db)).map(({ type, feeFils, termMonths }) => ({
      type,
      terms: t.terms(
        PERMIT_NAMES[type][locale],
        feeFils > 0 ? format.money(feeFils) : t.free,
        format.months(termMonths),
      ),
    }));
    const asksForDocuments = asking.mentions('requirements', 'documents');
    const documentsOf = (type: PermitType) =>
      permitDocuments(type)
        .map((name) => name[locale])
        .join(t.semicolon);
    if (!params.type && asksForDocuments)
      return [
        t.documentsByType,
        ...offers.map(({ type }) => `${PERMIT_NAMES[type][locale]}: ${documentsOf(type)}.`),
      ];
    if (!params.type)
      return [t.types, ...offers.map(({ terms }) => terms), ...(await describePermits(asking))];
    const offer = offers.find(({ type }) => type === params.type);
    if (!offer) return [t.notOffered];
    const holders = `${PERMIT_HOLDERS[offer.type][locale]}.`;
    const documents = t.bring(documentsOf(offer.type));
    return asksForDocuments ? [documents, holders, offer.terms] : [offer.terms, holders, documents];
  },

  async 'permit.list'(asking) {
    const t = texts[asking.locale];
    const lines = await describePermits(asking);
    if (lines.length === 0)
      return asking.mentions('timeLeft', 'renew')
        ? [await asking.helpOn('permits'), t.none]
        : [t.none];
    if (
      asking.mentions('vehicle', 'plate') &&
      asking.mentions('change', 'reschedule', 'otherVehicle', 'new', 'add', 'mistake')
    )
      return [t.switching, ...lines];
    if (asking.mentions('renew', 'extend')) return [t.renewal, ...lines];
    return asking.mentions('expired') ? [...lines, t.renewal] : lines;
  },
} satisfies Partial<Answers>;
