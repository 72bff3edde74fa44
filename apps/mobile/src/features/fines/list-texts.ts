import { defineTexts, MAX_LINES } from '@city/domain';

export const listTexts = defineTexts({
  en: {
    toPay: 'To pay',
    disputed: 'Disputed',
    settled: 'Paid or cancelled',
    disputedHint:
      'An unpaid fine holds up renewals, even while it is disputed. Open it to pay now. If it is cancelled, the money comes back.',
    showMore: 'Show earlier fines',
    allVehicles: 'Show all',
    include: (fine: string) => `Include ${fine}`,
    tooMany: `One payment can hold up to ${MAX_LINES} fines. Pay the rest afterwards.`,
    none: 'No fines',
    noneHint: 'A fine for a vehicle in your name appears here, and we tell you at once.',
    holdsUpLicence: 'These fines hold up your licence renewal.',
    payAndRenew: 'Pay fines and renew',
  },
  ar: {
    toPay: 'مستحقة الدفع',
    disputed: 'محل اعتراض',
    settled: 'مدفوعة أو ملغاة',
    disputedHint:
      'المخالفة غير المدفوعة توقف التجديد حتى أثناء الاعتراض. افتحها لتدفعها الآن، وإن أُلغيت يُعاد إليك المبلغ.',
    showMore: 'عرض مخالفات أقدم',
    allVehicles: 'عرض الكل',
    include: (fine) => `تحديد ${fine}`,
    tooMany: `تتسع الدفعة الواحدة لـ ${MAX_LINES} مخالفة كحد أقصى. ادفع الباقي بعدها.`,
    none: 'لا توجد مخالفات',
    noneHint: 'تظهر هنا أي مخالفة على مركبة مسجلة باسمك، ونبلغك بها فورًا.',
    holdsUpLicence: 'يتوقف تجديد رخصتك على سداد هذه المخالفات.',
    payAndRenew: 'دفع المخالفات والتجديد',
  },
});
