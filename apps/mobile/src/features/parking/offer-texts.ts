import { defineTexts } from '@city/domain';

export const offerTexts = defineTexts({
  en: {
    here: 'You are in',
    lastZone: 'You last parked in',
    parkHere: 'Park here',
    parkIn: (code: string, name: string) => `Park in ${code}, ${name}`,
    recent: 'Recent',
    anotherZone: 'Another zone',
  },
  ar: {
    here: 'أنت الآن في',
    lastZone: 'آخر وقوف لك في',
    parkHere: 'الوقوف هنا',
    parkIn: (code, name) => `الوقوف في ${code}، ${name}`,
    recent: 'مؤخرًا',
    anotherZone: 'منطقة أخرى',
  },
});
