import { defineTexts } from '@city/domain';
import type { Asking } from '../../assistant/index.ts';
import { selectZoneTariff } from '../../zones/index.ts';
import { readHabits } from '../read-habits.ts';

const texts = defineTexts({
  en: {
    whichZone: 'That depends on the zone. Tell me the code on its sign.',
    noZone: (code: string) => `There is no zone ${code}. Check the code on the sign.`,
  },
  ar: {
    whichZone: 'يختلف ذلك بحسب المنطقة. اكتب لي الرمز الظاهر على لافتتها.',
    noZone: (code) => `لا توجد منطقة بالرمز ${code}. تحقق من الرمز على اللافتة.`,
  },
});

/** The zone that the message names, or else the user's last. With neither, it gives what to say. */
export async function zoneAskedAbout({ db, clock, userId, locale, format, zoneCode }: Asking) {
  const from = clock.now();
  const zoneId = zoneCode ?? (await readHabits(db, userId, from)).recentZones[0]?.id;
  if (!zoneId) return texts[locale].whichZone;
  const place = await selectZoneTariff(db, { zoneId, from }).executeTakeFirst();
  const code = format.code(zoneId);
  return place
    ? { ...place, name: `${place.zone.name[locale]} (${code})` }
    : texts[locale].noZone(code);
}
