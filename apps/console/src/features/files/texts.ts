import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    next: 'Next document (D)',
    rotate: 'Rotate (O)',
    zoom: 'Enlarge (Z)',
    download: 'Download',
    notShown:
      'This file could not be shown. Check the connection. If it fails again, it may be damaged or locked with a password.',
  },
  ar: {
    next: 'المستند التالي (D)',
    rotate: 'تدوير (O)',
    zoom: 'تكبير (Z)',
    download: 'تنزيل',
    notShown:
      'تعذّر عرض هذا الملف. تحقق من الاتصال، فإن تكرر ذلك فقد يكون الملف تالفًا أو محميًا بكلمة مرور.',
  },
});
