import type { Explanations } from '@city/client';

export const refusals = {
  notRefundable: {
    en: 'What this bought has been used, or sent to an outside system, so it cannot be refunded.',
    ar: 'ما اشتُري بهذه الدفعة استُخدم أو أُرسل إلى جهة خارجية، فلا يمكن ردّها.',
  },
} satisfies Partial<Explanations>;
