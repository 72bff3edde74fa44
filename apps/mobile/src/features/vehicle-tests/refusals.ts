import type { Explanations } from '@city/client';
import { CANCEL_NOTICE_HOURS } from '@city/domain';

export const refusals = {
  slotNotOffered: {
    en: 'That time is no longer offered. Choose another.',
    ar: 'لم يعد هذا الموعد متاحًا. اختر موعدًا آخر.',
  },
  slotTaken: {
    en: 'Someone has just taken the last place at that time. You were not charged. Choose another.',
    ar: 'حُجز آخر مكان في هذا الموعد للتو، ولم يُخصم منك أي مبلغ. اختر موعدًا آخر.',
  },
  testAlreadyBooked: {
    en: 'This vehicle already has a test booked.',
    ar: 'لهذه المركبة موعد فحص محجوز.',
  },
  cancellationClosed: {
    en: `A booking can be cancelled only up to ${CANCEL_NOTICE_HOURS} hours before it starts.`,
    ar: `لا يمكن إلغاء الحجز إلا قبل موعده بـ ${CANCEL_NOTICE_HOURS} ساعة على الأقل.`,
  },
} satisfies Partial<Explanations>;
