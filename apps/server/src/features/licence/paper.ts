import type { RegisteredLicence } from '@city/contract';
import { defineTexts, formats, localise } from '@city/domain';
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
import { selectLicenceExpiry } from './licence-copy.ts';

const TITLE = { en: 'Driving licence', ar: 'رخصة القيادة' };

const texts = defineTexts({
  en: { licenceNumber: 'Licence number', licenceClass: 'Class' },
  ar: { licenceNumber: 'رقم الرخصة', licenceClass: 'الفئة' },
});

function licencePaper(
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
      title: TITLE,
      detail: localise((locale) => untilText(formats[locale].code(number), expiry, locale)),
      facts: [
        {
          label: localise((locale) => texts[locale].licenceNumber),
          value: localise((locale) => formats[locale].code(number)),
        },
        { label: localise((locale) => texts[locale].licenceClass), value: licence.class },
        {
          label: localise((locale) => paperTexts[locale].expiryDate),
          value: localise((locale) => formats[locale].date(expiry)),
        },
      ],
      standing,
    },
    side(locale) {
      const [t, { code, date }] = [{ ...paperTexts[locale], ...texts[locale] }, formats[locale]];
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

const selectLicences = compileOnce((db, owner: Params<{ userId: string }>) =>
  selectLicenceExpiry(db, owner).select(['number', 'class']),
);

export async function listLicencePapers(db: Database, holder: Holder): Promise<Paper[]> {
  const licences = await selectLicences(db, holder);
  return licences.map((licence) => licencePaper(licence, holder));
}
