import type { Explanations } from '@city/client';
import { ADDRESS_LENGTH } from '@city/domain';

const { min, max } = ADDRESS_LENGTH;

export const refusals = {
  renewalTooEarly: {
    en: ({ opensOn }, { date }) => `Renewal opens on ${date(opensOn)}.`,
    ar: ({ opensOn }, { date }) => `يُتاح التجديد اعتبارًا من ${date(opensOn)}.`,
  },
  finesUnpaid: {
    en: ({ finesFils }, { money }) => `Unpaid fines of ${money(finesFils)} hold up the renewal.`,
    ar: ({ finesFils }, { money }) => `يتوقف التجديد على سداد مخالفات بقيمة ${money(finesFils)}.`,
  },
  renewalInProgress: {
    en: 'You have already paid for a renewal, and it is in progress.',
    ar: 'سبق أن دفعت رسوم التجديد، وهو قيد التنفيذ.',
  },
  registryUnavailable: {
    en: 'The registry is not answering, so nothing can be paid or renewed just now. Try again in a few minutes.',
    ar: 'السجل لا يستجيب، فلا يمكن الدفع أو التجديد الآن. حاول مرة أخرى بعد دقائق.',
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
