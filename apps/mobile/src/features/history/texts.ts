import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    title: 'History',
    summary: 'Every payment, with its receipt',
    type: 'Type',
    allTypes: 'All types',
    month: 'Month',
    allMonths: 'All months',
    paidIn: (month: string) => `Paid in ${month}`,
    export: 'Export CSV',
    none: 'No transactions',
    noneHint: 'Whatever you pay for appears here, with its receipt.',
    noneFilteredHint: 'Try another type or month.',
    partlySaved: 'Only your latest transactions are saved. Connect to see the rest and the total.',
    receipt: (number: string) => `Receipt ${number}`,
  },
  ar: {
    title: 'سجل المعاملات',
    summary: 'كل عمليات الدفع وإيصالاتها',
    type: 'النوع',
    allTypes: 'كل الأنواع',
    month: 'الشهر',
    allMonths: 'كل الأشهر',
    paidIn: (month) => `المدفوع في ${month}`,
    export: 'تصدير CSV',
    none: 'لا توجد معاملات',
    noneHint: 'يظهر هنا كل ما تدفعه مع إيصاله.',
    noneFilteredHint: 'جرّب نوعًا أو شهرًا آخر.',
    partlySaved: 'المحفوظ هو أحدث معاملاتك فقط. اتصل بالإنترنت لعرض الباقي والإجمالي.',
    receipt: (number) => `الإيصال ${number}`,
  },
});
