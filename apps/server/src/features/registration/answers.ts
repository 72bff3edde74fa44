import type { Registration } from '@city/contract';
import { defineTexts, hasExpired, plateText, unmetConditions } from '@city/domain';
import type { Answers, Asking } from '../assistant/index.ts';
import { hasNationalId } from '../profile/index.ts';
import { findChecklist, refreshChecklists } from './checklist-copy.ts';

const VEHICLES_TOLD = 3;

const texts = defineTexts({
  en: {
    conditions:
      'To renew, a vehicle needs its fines paid, insurance for the new term, and a passed test if one is due.',
    needsEmiratesId: 'A registration is found by Emirates ID, and your account has none.',
    registryDown: 'I could not reach the vehicle records just now.',
    none: 'The records show no vehicle in your name.',
    expires: (plate: string, day: string) => `The registration of ${plate} expires on ${day}.`,
    expired: (plate: string, day: string) => `The registration of ${plate} expired on ${day}.`,
    fee: (plate: string, amount: string) => `Renewing ${plate} costs ${amount}, before delivery.`,
    opens: (plate: string, day: string) =>
      `Renewal of ${plate} opens on ${day}, and its fee is shown then.`,
    needs: (list: string) => `First it needs: ${list}.`,
    unmet: {
      fines: 'its fines paid',
      insurance: 'insurance for the new term',
      test: 'a passed test',
    },
  },
  ar: {
    conditions:
      'يلزم للتجديد دفع مخالفات المركبة، وتأمين يغطي المدة الجديدة، واجتياز الفحص الفني إن كان مطلوبًا.',
    needsEmiratesId: 'يُستدل على الملكية بالهوية الإماراتية، وحسابك غير مرتبط بها.',
    registryDown: 'تعذّر الوصول إلى سجلات المركبات الآن.',
    none: 'لا تظهر في السجلات مركبة باسمك.',
    expires: (plate, day) => `تنتهي ملكية المركبة ${plate} في ${day}.`,
    expired: (plate, day) => `انتهت ملكية المركبة ${plate} في ${day}.`,
    fee: (plate, amount) => `رسوم تجديد ملكية ${plate} هي ${amount} دون التوصيل.`,
    opens: (plate, day) => `يُتاح تجديد ملكية ${plate} في ${day}، وتظهر رسومه حينها.`,
    needs: (list) => `يلزم أولًا: ${list}.`,
    unmet: { fines: 'دفع المخالفات', insurance: 'تأمين للمدة الجديدة', test: 'اجتياز الفحص الفني' },
  },
});

function describe(
  { plate, expiry, renewal }: Registration,
  { clock, locale, format, mentions }: Asking,
): string {
  const [t, name] = [texts[locale], format.code(plateText(plate))];
  const term = (hasExpired(expiry, clock.now()) ? t.expired : t.expires)(name, format.date(expiry));
  const price =
    renewal.state === 'open'
      ? t.fee(name, format.money(renewal.feeFils + renewal.lateFeeFils))
      : t.opens(name, format.date(renewal.opensOn));
  const sentences =
    mentions('cost', 'howMuch') && !mentions('remaining') ? [price, term] : [term, price];
  const unmet = renewal.state === 'open' ? unmetConditions(renewal) : [];
  if (unmet.length > 0) sentences.push(t.needs(format.list(unmet.map((each) => t.unmet[each]))));
  return sentences.join(' ');
}

export const registrationAnswers = {
  async 'registration.renew'(asking) {
    const { db, userId, locale, mentions } = asking;
    const t = texts[locale];
    if (!(await hasNationalId(db, userId))) return [t.needsEmiratesId];
    const isFresh = await refreshChecklists(asking, userId);
    const soonest = await db
      .selectFrom('registration_checklists')
      .select('plate')
      .where('user_id', '=', userId)
      .orderBy('expiry')
      .limit(VEHICLES_TOLD)
      .execute();

    const lines = mentions('requirements', 'documents', 'fine', 'test', 'vehicleTest')
      ? [t.conditions]
      : [];
    for (const { plate } of soonest) {
      const checklist = await findChecklist(db, userId, plate);
      if (checklist) lines.push(describe(checklist, asking));
    }
    if (!isFresh) return [...lines, t.registryDown];
    return soonest.length > 0 ? lines : [...lines, t.none];
  },
} satisfies Partial<Answers>;
