import { defineService } from '../define-service.ts';

export const fines = defineService({
  screens: {
    '/fines': ['plate', 'ticked'],
    '/fines/:id': [],
    '/fines/:id/dispute': [],
  },
  entrances: {
    fines: {
      group: 'driving',
      concepts: ['fine', 'fined', 'blackPoints', 'dispute', 'pay', 'parking'],
      name: { en: 'Fines', ar: 'المخالفات' },
      summary: { en: 'See, pay or dispute a fine', ar: 'عرض مخالفة أو دفعها أو الاعتراض عليها' },
    },
  },
  transactionKinds: {
    fine: { name: { en: 'Fine', ar: 'مخالفة' }, initialVatPercent: 0, concepts: ['fine'] },
  },
  actions: { fines: {} },
  helpTopics: ['paidYetFined'],
  auditActions: {
    wrongFineCancelled: { en: 'Cancelled a wrong fine', ar: 'إلغاء مخالفة خاطئة' },
    fineReferred: { en: 'Referred a fine to an officer', ar: 'إحالة مخالفة إلى موظف مختص' },
    disputeUpheld: { en: 'Upheld a dispute', ar: 'قبول اعتراض' },
    disputeRejected: { en: 'Rejected a dispute', ar: 'رفض اعتراض' },
  },
  caseKinds: ['dispute'],
  deletionObstacles: ['fine'],
});
