import type { Localised } from '../../basics/language.ts';
import type { DisputeStatus, FineStatus } from './rules.ts';

export const FINE_STATUS_NAMES: Record<FineStatus, Localised> = {
  unpaid: { en: 'Unpaid', ar: 'غير مدفوعة' },
  paying: { en: 'Paid', ar: 'مدفوعة' },
  paid: { en: 'Paid', ar: 'مدفوعة' },
  cancelling: { en: 'Being cancelled', ar: 'قيد الإلغاء' },
  cancelled: { en: 'Cancelled', ar: 'ملغاة' },
};

export const FINE_STATUS_TONES = {
  unpaid: 'bad',
  paying: 'good',
  paid: 'good',
  cancelling: 'primary',
  cancelled: 'muted',
} as const;

export const DISPUTE_STATUS_NAMES: Record<DisputeStatus, Localised> = {
  received: { en: 'Received', ar: 'تم الاستلام' },
  inProgress: { en: 'Under review', ar: 'قيد المراجعة' },
  upheld: { en: 'Upheld', ar: 'مقبول' },
  rejected: { en: 'Rejected', ar: 'مرفوض' },
  overtaken: { en: 'Fine cancelled', ar: 'أُلغيت المخالفة' },
};

export const DISPUTE_STATUS_TONES = {
  received: 'primary',
  inProgress: 'warning',
  upheld: 'good',
  rejected: 'bad',
  overtaken: 'good',
} as const;
