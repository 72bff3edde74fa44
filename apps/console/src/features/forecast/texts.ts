import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    title: 'Forecasts',
    hint: 'The last seven days of occupancy forecasts, against the parking that followed.',
    none: 'No forecast hour has ended yet',
    howToRead:
      'A point is 1% of a zone’s spaces. The colour is the one that drivers see on the map.',
    ahead: 'Made ahead by',
    meanError: 'Mean error, in points',
    coloursRight: 'Colour right',
    confidence: 'Expected to be right',
    count: 'Forecasts scored',
    madeAt: 'Latest forecast',
    trainedAt: 'Model trained',
    notYet: 'Not yet',
  },
  ar: {
    title: 'التوقعات',
    hint: 'توقعات الإشغال في الأيام السبعة الأخيرة مقارنةً بالوقوف الفعلي.',
    none: 'لم تنقضِ أي ساعة متوقَّعة بعد',
    howToRead: 'النقطة واحد بالمئة من مواقف المنطقة، واللون هو ما يراه السائقون على الخريطة.',
    ahead: 'مدى التوقع',
    meanError: 'متوسط الخطأ بالنقاط',
    coloursRight: 'صحة اللون',
    confidence: 'الصحة المتوقعة',
    count: 'عدد التوقعات',
    madeAt: 'آخر توقع',
    trainedAt: 'تدريب النموذج',
    notYet: 'ليس بعد',
  },
});
