import type { PermitSummary } from '@city/contract';
import {
  defineTexts,
  formats,
  isConcession,
  localise,
  PERMIT_NAMES,
  permitStatus,
  plateFact,
  plateName,
  type Standing,
} from '@city/domain';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import {
  paperTexts,
  revisionOf,
  standingUntil,
  untilText,
  type Holder,
  type Paper,
} from '../documents/index.ts';
import { selectCurrentPermits } from './read-permits.ts';

const NOT_STARTED: Standing = {
  tone: 'warning',
  name: { en: 'Not valid yet', ar: 'لم يبدأ سريانه' },
};

const texts = defineTexts({
  en: {
    reference: 'Reference',
    validIn: 'Valid in',
    allZones: 'All zones',
    startDate: 'Start date',
    permitNote: 'Inspectors check permits by plate. This copy is void if the permit is cancelled.',
  },
  ar: {
    reference: 'الرقم المرجعي',
    validIn: 'نطاق السريان',
    allZones: 'جميع المناطق',
    startDate: 'تاريخ البدء',
    permitNote: 'يتحقق المفتشون من التصريح برقم اللوحة. تبطل هذه النسخة إذا أُلغي التصريح.',
  },
});

/** None until the permit is granted. */
function permitPapers(permit: PermitSummary, { name, now }: Holder): Paper[] {
  const { id, type, reference, plate, zone, validFrom } = permit;
  const validTo = permit.extendedTo ?? permit.validTo;
  if (!(reference && plate && zone && validFrom && validTo)) return [];
  const standing =
    permitStatus(permit, now) === 'active' ? standingUntil(validTo, now) : NOT_STARTED;
  const paper: Paper = {
    summary: {
      kind: 'permit',
      id,
      revision: revisionOf(permit, name, standing),
      fileName: `Parking-permit-${reference}.pdf`,
      title: PERMIT_NAMES[type],
      detail: localise((locale) => untilText(plateName(plate, locale), validTo, locale)),
      standing,
    },
    side(locale) {
      const [t, { code, date }] = [{ ...paperTexts[locale], ...texts[locale] }, formats[locale]];
      return {
        headline: plateFact(t.plate, plate, locale),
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

const selectPermits = compileOnce((db, owner: Params<{ userId: string; now: Date }>) =>
  selectCurrentPermits(db, owner),
);

export async function listPermitPapers(db: Database, holder: Holder): Promise<Paper[]> {
  const permits = await selectPermits(db, holder);
  return permits.flatMap((permit) => permitPapers(permit, holder));
}
