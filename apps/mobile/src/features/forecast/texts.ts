import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    nextHour: 'Expected in the next hour',
    levels: {
      green: 'Quiet',
      amber: 'Filling up',
      red: 'Nearly full',
      unknown: 'Prediction unavailable',
    },
    free: 'Free',
    outOfDate: (moment: string) => `Out of date: last predicted at ${moment}.`,
    byHour: 'Expected occupancy by hour.',
    from: (level: string, time: string) => `${level} from ${time}.`,
  },
  ar: {
    nextHour: 'الإشغال المتوقع خلال ساعة',
    levels: { green: 'هادئة', amber: 'بدأت تمتلئ', red: 'شبه ممتلئة', unknown: 'التوقع غير متاح' },
    byHour: 'الإشغال المتوقع لكل ساعة.',
    free: 'مجاني',
    outOfDate: (moment) => `توقع قديم، آخر تحديث له ${moment}.`,
    from: (level, time) => `${level} من ${time}.`,
  },
});
