import type { RegisteredVehicle } from '@city/contract';
import { defineTexts, formats, localise, plateFact, plateKey, plateName } from '@city/domain';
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

const TITLE = { en: 'Vehicle registration', ar: 'ملكية المركبة' };

const texts = defineTexts({
  en: { owner: 'Owner', make: 'Make and model' },
  ar: { owner: 'المالك', make: 'النوع والطراز' },
});

function registrationPaper(vehicle: RegisteredVehicle, { name, now }: Holder): Paper {
  const { plate, make, registrationExpiry: expiry } = vehicle;
  const standing = standingUntil(expiry, now);
  return {
    summary: {
      kind: 'registration',
      id: plateKey(plate),
      revision: revisionOf(vehicle, name, standing),
      fileName: `Vehicle-registration-${plateKey(plate)}.pdf`,
      title: TITLE,
      detail: localise((locale) => untilText(plateName(plate, locale), expiry, locale)),
      standing,
    },
    side(locale) {
      const [t, { code, date }] = [{ ...paperTexts[locale], ...texts[locale] }, formats[locale]];
      return {
        headline: plateFact(t.plate, plate, locale),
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

const selectRegistrations = compileOnce((db, { userId }: Params<{ userId: string }>) =>
  db
    .selectFrom('registrations')
    .select(['make', 'plate', 'expiry as registrationExpiry'])
    .where('user_id', '=', userId)
    .orderBy('position'),
);

export async function listRegistrationPapers(db: Database, holder: Holder): Promise<Paper[]> {
  const registrations = await selectRegistrations(db, holder);
  return registrations.map((vehicle) => registrationPaper(vehicle, holder));
}
