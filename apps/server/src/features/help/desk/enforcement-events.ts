import type { PlateCheck } from '@city/contract';
import { defineTexts, formats, localise, plateName } from '@city/domain';
import { listLatestChecks, listLatestTickets } from '../../enforcement/index.ts';
import { periodText } from '../../payments/index.ts';
import { factLine, type Happening, type TimelineSource } from '../parts.ts';

const texts = defineTexts({
  en: {
    checked: (zone: string) => `Plate checked in ${zone}`,
    paidElsewhere: (zone: string, until: string) => `Paid in ${zone} until ${until}`,
    paymentUnderWay: 'A payment was under way',
    ticket: (zone: string) => `Meter or SMS ticket in ${zone}`,
    received: (moment: string) => `received ${moment}`,
  },
  ar: {
    checked: (zone) => `التحقق من اللوحة في ${zone}`,
    paidElsewhere: (zone, until) => `مدفوع في ${zone} حتى ${until}`,
    paymentUnderWay: 'كانت عملية دفع جارية',
    ticket: (zone) => `تذكرة عدّاد أو رسالة نصية في ${zone}`,
    received: (moment) => `وصلتنا ${moment}`,
  },
});

function standingOf({ isCovered, paidElsewhere }: PlateCheck): Happening['standing'] {
  if (isCovered) return { tone: 'good', name: { en: 'Covered', ar: 'نظامي' } };
  return paidElsewhere
    ? { tone: 'warning', name: { en: 'Other zone', ar: 'منطقة أخرى' } }
    : { tone: 'bad', name: { en: 'Not covered', ar: 'غير نظامي' } };
}

const checks: TimelineSource = {
  group: 'parking',
  async read({ db }, { plates }, page) {
    const lists = await Array.fromAsync(plates, (plate) => listLatestChecks(db, plate, page));
    return lists.flat().map((check) => {
      const { checkedAt: at, plate, zoneId, paidElsewhere } = check;
      return {
        at,
        title: localise((locale) => texts[locale].checked(formats[locale].code(zoneId))),
        detail: factLine((locale, { code, moment }) => [
          plateName(plate, locale),
          code(check.reference),
          paidElsewhere &&
            texts[locale].paidElsewhere(
              code(paidElsewhere.zoneId),
              moment(paidElsewhere.until, at),
            ),
          check.isPaymentUnderWay && texts[locale].paymentUnderWay,
        ]),
        standing: standingOf(check),
        sighting: { plate, zoneId, at },
      };
    });
  },
};

const tickets: TimelineSource = {
  group: 'parking',
  async read({ db }, { plates }, page) {
    const lists = await Array.fromAsync(plates, (plate) => listLatestTickets(db, plate, page));
    return lists.flat().map(({ operator, plate, zoneId, startsAt, endsAt, receivedAt }) => ({
      at: startsAt,
      title: localise((locale) => texts[locale].ticket(formats[locale].code(zoneId))),
      detail: factLine((locale, { moment }) => [
        plateName(plate, locale),
        periodText(startsAt, endsAt, locale),
        operator,
        texts[locale].received(moment(receivedAt, startsAt)),
      ]),
    }));
  },
};

export const enforcementSources = [checks, tickets];
