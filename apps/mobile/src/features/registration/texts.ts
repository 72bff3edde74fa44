import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    renewal: 'Registration renewal',
    expiring: 'A registration expires soon',
    expired: 'A registration has expired',
    lastDay: (plate: string, date: string) => `${plate}, last day ${date}. See what it needs.`,
    outcomes: {
      renewed: 'Your registration is renewed',
      refused: 'Your registration was not renewed',
    },
  },
  ar: {
    renewal: 'تجديد الملكية',
    expiring: 'ملكية مركبتك تنتهي قريبًا',
    expired: 'انتهت ملكية مركبتك',
    lastDay: (plate, date) => `${plate}، آخر يوم ${date}. اعرف متطلبات التجديد.`,
    outcomes: { renewed: 'تم تجديد ملكية مركبتك', refused: 'لم يتم تجديد ملكية مركبتك' },
  },
});
