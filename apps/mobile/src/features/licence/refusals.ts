import type { Explanations } from '@city/client';
import { ADDRESS_LENGTH } from '@city/domain';

const { min, max } = ADDRESS_LENGTH;

export const refusals = {
  eyeTestRequired: {
    en: 'You need a valid eye test before you can renew. Take one at an approved centre, then come back.',
    ar: 'يلزم فحص نظر ساري المفعول قبل التجديد. أجرِ الفحص في مركز معتمد ثم عُد إلى هنا.',
  },
  noLicence: {
    en: 'There is no Dubai driving licence under your Emirates ID.',
    ar: 'لا توجد رخصة قيادة صادرة من دبي مرتبطة بهويتك الإماراتية.',
  },
  renewalTooEarly: {
    en: ({ opensOn }, { date }) => `Renewal opens on ${date(opensOn)}.`,
    ar: ({ opensOn }, { date }) => `يُتاح التجديد اعتبارًا من ${date(opensOn)}.`,
  },
  finesUnpaid: {
    en: ({ finesFils }, { money }) =>
      `You have ${money(finesFils)} in unpaid traffic fines. Pay them, then come back to renew.`,
    ar: ({ finesFils }, { money }) =>
      `عليك مخالفات مرورية غير مدفوعة بقيمة ${money(finesFils)}. سدّدها ثم عُد للتجديد.`,
  },
  roadTestRequired: {
    en: 'This licence expired too long ago to be renewed here. Ask a driving school for a new road test.',
    ar: 'انتهت هذه الرخصة منذ مدة طويلة ولا يمكن تجديدها هنا. راجع معهدًا لتعليم القيادة لإجراء اختبار طريق جديد.',
  },
  renewalInProgress: {
    en: 'You have already paid for a renewal, and it is in progress.',
    ar: 'سبق أن دفعت رسوم التجديد، وهو قيد التنفيذ.',
  },
  registryUnavailable: {
    en: 'The licence registry is not answering, so a renewal cannot be started. Try again in a few minutes.',
    ar: 'سجل الرخص لا يستجيب، فلا يمكن بدء التجديد الآن. حاول مرة أخرى بعد دقائق.',
  },
  invalidAddress: {
    en: `Give the building, street and area, in ${min} to ${max} characters.`,
    ar: `اكتب المبنى والشارع والمنطقة، بما لا يقل عن ${min} أحرف ولا يزيد على ${max} حرف.`,
  },
  invalidMobile: {
    en: 'Give a UAE mobile number: ten digits, starting with 05.',
    ar: 'اكتب رقم هاتف متحرك إماراتيًا من عشرة أرقام يبدأ بـ 05.',
  },
} satisfies Partial<Explanations>;
