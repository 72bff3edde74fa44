import { defineTexts } from '@city/domain';

export const correctionTexts = defineTexts({
  en: {
    offer: 'Wrong vehicle or zone?',
    offerHint: (time: string) => `Correct it for free until ${time}`,
    title: 'Correct parking',
    rules:
      'You can correct a session once, in its first 5 minutes. It counts from that moment. Another zone must have the same price.',
    confirm: 'Save correction',
    corrected: 'Corrected',
  },
  ar: {
    offer: 'أخطأت في المركبة أو المنطقة؟',
    offerHint: (time) => `صحّحها مجانًا حتى ${time}`,
    title: 'تصحيح الوقوف',
    rules:
      'يمكنك تصحيح الجلسة مرة واحدة خلال أول 5 دقائق، ويسري التصحيح من لحظة حفظه. يجب أن يكون السعر نفسه في المنطقة الأخرى.',
    confirm: 'حفظ التصحيح',
    corrected: 'صُحّحت',
  },
});
