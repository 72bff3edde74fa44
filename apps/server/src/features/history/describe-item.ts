import type { Item } from '@city/contract';
import {
  DELIVERY_NAMES,
  EMIRATE_NAMES,
  formatAccountNumber,
  formats,
  PERMIT_NAMES,
  plateText,
  type Locale,
  type Plate,
} from '@city/domain';
import { texts } from './texts.ts';

type Fact = [label: string, value: string];

export const plateName = (plate: Plate, locale: Locale) =>
  `${EMIRATE_NAMES[plate.emirate][locale]} ${formats[locale].code(plateText(plate))}`;

/** What was bought: the facts that tell it from others, and those that only its receipt gives. */
export function describeItem(
  item: Item,
  locale: Locale,
): { title: string; facts: Fact[]; particulars?: Fact[] } {
  const t = texts[locale];
  const { code, date, dateTime, duration, money, months } = formats[locale];
  switch (item.product) {
    case 'parking':
    case 'parkingExtension':
      return {
        title: t.products[item.product],
        facts: [
          [t.zone, code(item.zone.id)],
          [t.vehicle, plateName(item.plate, locale)],
          [t.duration, duration(item.durationMinutes)],
        ],
        particulars: [[t.place, item.zone.name[locale]]],
      };
    case 'permit':
      return {
        title: PERMIT_NAMES[item.type][locale],
        facts: [
          [t.zone, code(item.zone.id)],
          [t.vehicle, plateName(item.plate, locale)],
          [t.duration, months(item.termMonths)],
        ],
      };
    case 'licenceRenewal':
      return {
        title: t.products[item.product],
        facts: [
          [t.licenceNumber, code(item.licenceNumber)],
          [t.delivery, DELIVERY_NAMES[item.method][locale]],
        ],
        particulars: [
          [t.newExpiry, date(item.newExpiry)],
          ...(['feeFils', 'lateFeeFils', 'deliveryFeeFils'] as const)
            .filter((fee) => item[fee] > 0)
            .map((fee): Fact => [t.fees[fee], money(item[fee])]),
        ],
      };
    case 'vehicleTest':
      return {
        title: t.products[item.product],
        facts: [
          [t.vehicle, plateName(item.plate, locale)],
          [t.place, item.centre.name[locale]],
        ],
        particulars: [[t.appointment, dateTime(item.slot)]],
      };
    case 'fareCardRecharge':
    case 'tollRecharge':
      return {
        title: t.products[item.product],
        facts: [[t.accountNumbers[item.kind], code(formatAccountNumber(item.number))]],
      };
  }
}

export function summariseItem(item: Item, locale: Locale) {
  const { title, facts } = describeItem(item, locale);
  return { title, detail: facts.map(([, value]) => value).join(' · ') };
}
