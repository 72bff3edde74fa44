import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    sources: { camera: 'Camera', gallery: 'Photos', files: 'Files' },
    troubles: {
      denied: 'The camera is off for this app. Allow it in Settings, or choose a photo.',
      unavailable: 'That could not be opened. Try another way to add the file.',
      tooMany: 'There was not room for all that you chose, so only the first were added.',
    },
    uploading: (percent: string) => `Uploading, ${percent}`,
    photo: (place: number) => `Photo ${place}`,
    notShown: 'This file could not be shown here.',
    uploaded: 'Uploaded',
    notUploaded: 'Not uploaded',
    retry: (name: string) => `Upload ${name} again`,
    remove: (name: string) => `Remove ${name}`,
  },
  ar: {
    sources: { camera: 'الكاميرا', gallery: 'الصور', files: 'الملفات' },
    troubles: {
      denied: 'إذن الكاميرا غير مفعّل لهذا التطبيق. فعّله من الإعدادات أو اختر صورة.',
      unavailable: 'تعذّر الفتح. جرّب طريقة أخرى لإضافة الملف.',
      tooMany: 'تجاوز ما اخترته العدد المسموح، فأُضيفت الملفات الأولى فقط.',
    },
    uploading: (percent) => `جارٍ الرفع، ${percent}`,
    photo: (place) => `الصورة ${place}`,
    notShown: 'تعذّر عرض هذا الملف هنا.',
    uploaded: 'تم الرفع',
    notUploaded: 'لم يُرفع',
    retry: (name) => `إعادة رفع ${name}`,
    remove: (name) => `إزالة ${name}`,
  },
});
