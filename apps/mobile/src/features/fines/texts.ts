import { arabicPlural, defineTexts, englishPlural } from '@city/domain';

export const texts = defineTexts({
  en: {
    unpaid: englishPlural({ one: '# unpaid fine', other: '# unpaid fines' }),
    noneUnpaid: 'None unpaid',
    withOfficer: 'With an officer',
    savedAt: (moment: string) =>
      `The registry is not answering. Shown as of ${moment}, and nothing can be paid until it is back.`,
    weCancelled: (amount: string) => `We cancelled a fine of ${amount}`,
    weAreCancelling: (amount: string) => `We are cancelling a fine of ${amount}`,
    nothingToDo: 'There is nothing to do.',
    wasCancelled: (amount: string) => `A fine of ${amount} was cancelled`,
    paidElsewhere: (issuer: string, phone: string) =>
      `It was paid elsewhere, so ask ${issuer} for the refund. Call ${phone}.`,
  },
  ar: {
    unpaid: arabicPlural({
      zero: 'لا مخالفات غير مدفوعة',
      one: 'مخالفة غير مدفوعة',
      two: 'مخالفتان غير مدفوعتين',
      few: '# مخالفات غير مدفوعة',
      many: '# مخالفة غير مدفوعة',
      other: '# مخالفة غير مدفوعة',
    }),
    noneUnpaid: 'لا مخالفات غير مدفوعة',
    withOfficer: 'لدى الموظف المختص',
    savedAt: (moment) => `السجل لا يستجيب. هذه البيانات حتى ${moment}، ولا يمكن الدفع إلى أن يعود.`,
    weCancelled: (amount) => `ألغينا مخالفة بقيمة ${amount}`,
    weAreCancelling: (amount) => `نعمل على إلغاء مخالفة بقيمة ${amount}`,
    nothingToDo: 'لا يلزمك أي إجراء.',
    wasCancelled: (amount) => `أُلغيت مخالفة بقيمة ${amount}`,
    paidElsewhere: (issuer, phone) =>
      `سُدّدت عبر قناة أخرى، فاطلب استرداد المبلغ من ${issuer}. اتصل على ${phone}.`,
  },
});
