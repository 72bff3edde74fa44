import { defineService } from '../define-service.ts';

export const licence = defineService({
  screens: {
    '/licence': [],
    '/licence/renewals/:id': [],
  },
  entrances: {
    renewLicence: {
      group: 'driving',
      concepts: ['licence', 'renew', 'expired', 'eyeTest'],
      name: { en: 'Renew licence', ar: 'تجديد رخصة القيادة' },
      summary: { en: 'Your driving licence and eye test', ar: 'رخصتك وحالة فحص النظر' },
    },
  },
  transactionKinds: {
    licence: {
      name: { en: 'Licence', ar: 'رخصة القيادة' },
      initialVatPercent: 0,
      concepts: ['licence'],
    },
  },
  fees: {
    digitalLicenceFeeFils: {
      unit: 'fils',
      initial: 0,
      name: { en: 'Digital licence fee', ar: 'رسوم الرخصة الرقمية' },
    },
    kioskLicenceFeeFils: {
      unit: 'fils',
      initial: 0,
      name: { en: 'Licence collection fee', ar: 'رسوم استلام الرخصة من الكشك' },
    },
    courierLicenceFeeFils: {
      unit: 'fils',
      initial: 2000,
      name: { en: 'Licence courier fee', ar: 'رسوم توصيل الرخصة' },
    },
  },
  actions: { 'licence.renew': {} },
  documentKinds: ['licence'],
  deletionObstacles: ['renewal'],
});
