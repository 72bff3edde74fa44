import { defineService } from '../define-service.ts';

export const registration = defineService({
  screens: {
    '/registration': ['vehicle'],
    '/registration/renewals/:id': [],
  },
  entrances: {
    renewRegistration: {
      group: 'driving',
      concepts: ['registration', 'vehicle', 'renew', 'expired'],
      name: { en: 'Renew registration', ar: 'تجديد ملكية المركبة' },
      summary: { en: 'See what it needs, and pay', ar: 'اعرف المتطلبات وادفع الرسوم' },
    },
  },
  transactionKinds: {
    registration: {
      name: { en: 'Registration', ar: 'ملكية المركبة' },
      initialVatPercent: 0,
      concepts: ['registration'],
    },
  },
  fees: {
    digitalRegistrationFeeFils: {
      unit: 'fils',
      initial: 0,
      name: { en: 'Digital registration fee', ar: 'رسوم الملكية الرقمية' },
    },
    kioskRegistrationFeeFils: {
      unit: 'fils',
      initial: 0,
      name: { en: 'Registration collection fee', ar: 'رسوم استلام الملكية من الكشك' },
    },
    courierRegistrationFeeFils: {
      unit: 'fils',
      initial: 2000,
      name: { en: 'Registration courier fee', ar: 'رسوم توصيل الملكية' },
    },
  },
  actions: { 'registration.renew': {} },
  deletionObstacles: ['registration'],
});
