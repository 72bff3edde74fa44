import type { BookingSummary } from '@city/contract';
import {
  BOOKING_STATUS_NAMES,
  defineTexts,
  dubaiDate,
  formatPassCode,
  formats,
  localise,
  plateFact,
  plateName,
} from '@city/domain';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import { paperTexts, revisionOf, type Holder, type Paper } from '../documents/index.ts';
import { selectComingTests } from './read-bookings.ts';

const TITLE = { en: 'Vehicle test pass', ar: 'بطاقة موعد الفحص' };

export const texts = defineTexts({
  en: {
    appointment: 'Appointment',
    centre: 'Test centre',
    passCode: 'Pass code',
    passNote: 'Show this code when you arrive at the test centre.',
  },
  ar: {
    appointment: 'الموعد',
    centre: 'مركز الفحص',
    passCode: 'رمز الموعد',
    passNote: 'أبرز هذا الرمز عند وصولك إلى مركز الفحص.',
  },
});

function passPaper(pass: BookingSummary & { qrCode: string }): Paper {
  const { id, plate, centre, slot, qrCode } = pass;
  return {
    summary: {
      kind: 'testPass',
      id,
      revision: revisionOf(pass),
      fileName: `Vehicle-test-pass-${dubaiDate(slot)}.pdf`,
      title: TITLE,
      detail: localise(
        (locale) => `${plateName(plate, locale)} · ${formats[locale].dateTime(slot)}`,
      ),
      standing: { name: BOOKING_STATUS_NAMES.booked, tone: 'good' },
    },
    qrCode,
    side(locale) {
      const [t, { code, dateTime }] = [
        { ...paperTexts[locale], ...texts[locale] },
        formats[locale],
      ];
      return {
        headline: plateFact(t.plate, plate, locale),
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

const selectPasses = compileOnce((db, owner: Params<{ userId: string; now: Date }>) =>
  selectComingTests(db, owner).select('qr_code as qrCode'),
);

export const listPasses = async (db: Database, holder: Holder) =>
  (await selectPasses(db, holder)).map(passPaper);
