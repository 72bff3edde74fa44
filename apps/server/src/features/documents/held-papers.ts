import { hash } from 'node:crypto';
import type {
  BookingSummary,
  PermitSummary,
  RegisteredLicence,
  RegisteredVehicle,
} from '@city/contract';
import {
  BOOKING_STATUS_NAMES,
  dubaiDate,
  formatPassCode,
  formats,
  hasExpired,
  isConcession,
  localise,
  PERMIT_NAMES,
  permitStatus,
  type Locale,
  type Localised,
  type Plate,
  type Standing,
} from '@city/domain';
import { plateName } from '../history/index.ts';
import type { Paper } from './paper.ts';
import { STANDINGS, texts, TITLES } from './texts.ts';

interface Holder {
  name: Localised;
  now: Date;
}

const revisionOf = (...said: unknown[]) => hash('sha1', JSON.stringify(said)).slice(0, 12);
const plateKey = ({ emirate, code, number }: Plate) =>
  [emirate, code, number].filter(Boolean).join('-');
const labelOf = (key: 'licenceNumber' | 'licenceClass' | 'expiryDate') =>
  localise((locale) => texts[locale][key]);
const until = (subject: string, lastDay: string, locale: Locale) =>
  `${subject} · ${texts[locale].until(formats[locale].date(lastDay).replaceAll(' ', '\u00A0'))}`;

/** Never a bare "Valid", since a saved or shared copy outlives that. */
function standingUntil(lastDay: string, now: Date): Standing {
  if (hasExpired(lastDay, now)) return STANDINGS.expired;
  const name = localise((locale) => texts[locale].validUntil(formats[locale].date(lastDay)));
  return { tone: 'good', name };
}

export function licencePaper(
  licence: Pick<RegisteredLicence, 'number' | 'class' | 'expiry'>,
  { name, now }: Holder,
): Paper {
  const { number, expiry } = licence;
  const standing = standingUntil(expiry, now);
  return {
    summary: {
      kind: 'licence',
      id: 'current',
      revision: revisionOf(licence, name, standing),
      fileName: 'Driving-licence.pdf',
      title: TITLES.licence,
      detail: localise((locale) => until(formats[locale].code(number), expiry, locale)),
      facts: [
        {
          label: labelOf('licenceNumber'),
          value: localise((locale) => formats[locale].code(number)),
        },
        { label: labelOf('licenceClass'), value: licence.class },
        { label: labelOf('expiryDate'), value: localise((locale) => formats[locale].date(expiry)) },
      ],
      standing,
    },
    side(locale) {
      const [t, { code, date }] = [texts[locale], formats[locale]];
      return {
        headline: [t.licenceNumber, code(number)],
        facts: [
          [t.holder, name[locale]],
          [t.licenceClass, licence.class[locale]],
          [t.expiryDate, date(expiry)],
        ],
        notes: [t.registryCopy],
      };
    },
  };
}

export function registrationPaper(vehicle: RegisteredVehicle, { name, now }: Holder): Paper {
  const { plate, make, registrationExpiry: expiry } = vehicle;
  const standing = standingUntil(expiry, now);
  return {
    summary: {
      kind: 'registration',
      id: plateKey(plate),
      revision: revisionOf(vehicle, name, standing),
      fileName: `Vehicle-registration-${plateKey(plate)}.pdf`,
      title: TITLES.registration,
      detail: localise((locale) => until(plateName(plate, locale), expiry, locale)),
      standing,
    },
    side(locale) {
      const [t, { code, date }] = [texts[locale], formats[locale]];
      return {
        headline: [t.plate, plateName(plate, locale)],
        facts: [
          [t.owner, name[locale]],
          [t.make, code(make)],
          [t.expiryDate, date(expiry)],
        ],
        notes: [t.registryCopy],
      };
    },
  };
}

/** None until the permit is granted. */
export function permitPapers(permit: PermitSummary, { name, now }: Holder): Paper[] {
  const { id, type, reference, plate, zone, validFrom, validTo } = permit;
  if (!(reference && plate && zone && validFrom && validTo)) return [];
  const standing =
    permitStatus(permit, now) === 'active' ? standingUntil(validTo, now) : STANDINGS.notStarted;
  const paper: Paper = {
    summary: {
      kind: 'permit',
      id,
      revision: revisionOf(permit, name, standing),
      fileName: `Parking-permit-${reference}.pdf`,
      title: PERMIT_NAMES[type],
      detail: localise((locale) => until(plateName(plate, locale), validTo, locale)),
      standing,
    },
    side(locale) {
      const [t, { code, date }] = [texts[locale], formats[locale]];
      return {
        headline: [t.plate, plateName(plate, locale)],
        facts: [
          [t.reference, code(reference)],
          [t.holder, name[locale]],
          [t.validIn, isConcession(type) ? t.allZones : `${code(zone.id)} · ${zone.name[locale]}`],
          [t.startDate, date(validFrom)],
          [t.expiryDate, date(validTo)],
        ],
        notes: [t.permitNote],
      };
    },
  };
  return [paper];
}

export function passPaper(pass: BookingSummary & { qrCode: string }): Paper {
  const { id, plate, centre, slot, qrCode } = pass;
  return {
    summary: {
      kind: 'testPass',
      id,
      revision: revisionOf(pass),
      fileName: `Vehicle-test-pass-${dubaiDate(slot)}.pdf`,
      title: TITLES.testPass,
      detail: localise(
        (locale) => `${plateName(plate, locale)} · ${formats[locale].dateTime(slot)}`,
      ),
      standing: { name: BOOKING_STATUS_NAMES.booked, tone: 'good' },
    },
    qrCode,
    side(locale) {
      const [t, { code, dateTime }] = [texts[locale], formats[locale]];
      return {
        headline: [t.plate, plateName(plate, locale)],
        facts: [
          [t.appointment, dateTime(slot)],
          [t.centre, centre.name[locale]],
          [t.passCode, code(formatPassCode(qrCode))],
        ],
        notes: [t.passNote],
      };
    },
  };
}
