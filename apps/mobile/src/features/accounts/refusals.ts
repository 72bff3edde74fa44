import type { Explanations } from '@city/client';
import { formatAccountNumber, RECHARGE_FILS } from '@city/domain';

const { min, max, step } = RECHARGE_FILS;

export const refusals = {
  invalidTagId: {
    en: 'Enter the 10 digits printed on the back of the card.',
    ar: 'أدخل الأرقام العشرة المطبوعة على ظهر البطاقة.',
  },
  invalidTollDetails: {
    en: 'A Salik account number has 8 digits, and its PIN has 4.',
    ar: 'يتكوّن رقم حساب سالك من 8 أرقام، ورقمه السري من 4.',
  },
  fareCardRefused: {
    en: 'nol does not accept this card. Check its number. An expired or blocked card, or a Red ticket, cannot be used.',
    ar: 'هذه البطاقة غير مقبولة لدى نول. تحقق من رقمها. لا يمكن استخدام بطاقة منتهية أو موقوفة أو التذكرة الحمراء.',
  },
  wrongTollDetails: {
    en: 'Salik does not recognise this account number and PIN. Check both and try again.',
    ar: 'رقم الحساب أو الرقم السري غير صحيح لدى سالك. تحقق منهما وحاول مرة أخرى.',
  },
  tooManyAttempts: {
    en: ({ waitMinutes }, { duration }) =>
      `There were too many wrong attempts. Try again in ${duration(waitMinutes)}.`,
    ar: ({ waitMinutes }, { duration }) =>
      `تكررت المحاولات الخاطئة. الوقت المتبقي قبل المحاولة التالية: ${duration(waitMinutes)}.`,
  },
  accountAlreadyLinked: {
    en: 'Another one is already linked. Unlink it on Accounts first.',
    ar: 'لديك حساب آخر مرتبط من هذا النوع. ألغِ ربطه من صفحة الحسابات أولًا.',
  },
  invalidRechargeAmount: {
    en: (_, { money }) => `Choose from ${money(min)} to ${money(max)}, in steps of ${money(step)}.`,
    ar: (_, { money }) => `اختر مبلغًا من ${money(min)} إلى ${money(max)}، بمضاعفات ${money(step)}`,
  },
  balanceCapReached: {
    en: ({ capFils, availableFils }, { money }) =>
      `This card holds ${money(capFils)} at most, counting recharges on their way. ` +
      (availableFils
        ? `You can add up to ${money(availableFils)}.`
        : 'It has no room for more now.'),
    ar: ({ capFils, availableFils }, { money }) =>
      `الحد الأقصى لرصيد البطاقة ${money(capFils)}، بما فيه المبالغ المعلّقة. ` +
      (availableFils
        ? `يمكنك إضافة ${money(availableFils)} على الأكثر.`
        : 'لا يمكن إضافة المزيد الآن.'),
  },
  loadPending: {
    en: 'A recharge is still on its way. You can unlink once it has arrived.',
    ar: 'هناك تعبئة لم تكتمل بعد. يمكنك إلغاء الربط بعد وصولها.',
  },
  loadInDoubt: {
    en: 'This amount may already be on the card. Tap the card to find out.',
    ar: 'قد يكون المبلغ أُضيف إلى البطاقة. قرّب البطاقة للتحقق.',
  },
  loadRefused: {
    en: 'nol would not add this amount to the card, so we are returning your money.',
    ar: 'رفضت نول إضافة المبلغ إلى البطاقة، وسنعيده إليك.',
  },
  wrongCard: {
    en: ({ tapped, linked }) =>
      `That is card ${formatAccountNumber(tapped)}. Tap your linked card, ${formatAccountNumber(linked)}.`,
    ar: ({ tapped, linked }, { code }) =>
      `هذه البطاقة ${code(formatAccountNumber(tapped))}. قرّب بطاقتك المرتبطة ${code(formatAccountNumber(linked))}.`,
  },
  tapInterrupted: {
    en: 'The card moved before we finished. Tap again, and hold it still against your phone.',
    ar: 'تحركت البطاقة قبل أن ننتهي. قرّبها مرة أخرى وثبّتها على الهاتف.',
  },
  tapTakenOver: {
    en: 'Another phone began to read your card. Finish there, or tap again here.',
    ar: 'بدأ هاتف آخر بقراءة بطاقتك. أكمل عليه، أو قرّب البطاقة هنا مرة أخرى.',
  },
} satisfies Partial<Explanations>;
