import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    title: 'Documents',
    document: 'Document',
    none: 'Nothing here yet',
    noneHint:
      'Your licence, registrations, permits and receipts appear here, and open with no signal.',
    showAll: 'Show all documents',
    registryDown:
      'The registry is not answering, so your licence and registrations may be missing or out of date.',
    share: 'Share PDF',
    showPdf: 'Show the PDF',
    showText: 'Show as text',
    qrCode: 'QR code',
    originalReceipt: 'The original receipt',
    notShown: 'This PDF could not be shown here. Share it to open it in another app.',
  },
  ar: {
    title: 'المستندات',
    document: 'مستند',
    none: 'لا يوجد شيء هنا بعد',
    noneHint: 'تظهر هنا رخصتك وملكيات مركباتك وتصاريحك وإيصالاتك، وتُفتح دون اتصال.',
    showAll: 'عرض كل المستندات',
    registryDown: 'السجل الرسمي لا يستجيب، وقد تكون الرخصة والملكيات ناقصة أو غير محدّثة.',
    share: 'مشاركة الملف',
    showPdf: 'عرض ملف PDF',
    showText: 'عرض النص',
    qrCode: 'رمز الاستجابة السريعة',
    originalReceipt: 'الإيصال الأصلي',
    notShown: 'تعذّر عرض الملف هنا. شاركه لفتحه في تطبيق آخر.',
  },
});
