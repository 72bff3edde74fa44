import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    title: 'Documents',
    document: 'Document',
    groups: {
      licence: 'Licence',
      registration: 'Vehicles',
      permit: 'Permits',
      testPass: 'Test passes',
      receipt: 'Recent receipts',
    },
    none: 'Nothing here yet',
    noneHints: {
      any: 'Your licence, registrations, permits and receipts appear here, and open with no signal.',
      licence: 'A licence appears here when the registry lists one under your Emirates ID.',
      registration: 'A registration appears here when the registry lists a vehicle as your own.',
      permit: 'A permit appears here once it is approved.',
      testPass: 'A pass appears here when you book a vehicle test.',
      receipt: 'A receipt appears here each time you pay.',
    },
    showAll: 'Show all documents',
    registryDown:
      'The registry is not answering, so your licence and registrations may be missing or out of date.',
    share: 'Share PDF',
    notShown: 'This PDF could not be shown here. Share it to open it in another app.',
  },
  ar: {
    title: 'المستندات',
    document: 'مستند',
    groups: {
      licence: 'الرخصة',
      registration: 'المركبات',
      permit: 'التصاريح',
      testPass: 'مواعيد الفحص',
      receipt: 'أحدث الإيصالات',
    },
    none: 'لا يوجد شيء هنا بعد',
    noneHints: {
      any: 'تظهر هنا رخصتك وملكيات مركباتك وتصاريحك وإيصالاتك، وتُفتح دون اتصال.',
      licence: 'تظهر الرخصة هنا إذا كانت مسجلة بهويتك الإماراتية.',
      registration: 'تظهر الملكية هنا إذا كانت المركبة مسجلة باسمك.',
      permit: 'يظهر التصريح هنا بعد الموافقة عليه.',
      testPass: 'تظهر بطاقة الموعد هنا عند حجز فحص فني.',
      receipt: 'يظهر هنا إيصال عن كل عملية دفع.',
    },
    showAll: 'عرض كل المستندات',
    registryDown: 'السجل الرسمي لا يستجيب، وقد تكون الرخصة والملكيات ناقصة أو غير محدّثة.',
    share: 'مشاركة الملف',
    notShown: 'تعذّر عرض الملف هنا. شاركه لفتحه في تطبيق آخر.',
  },
});
