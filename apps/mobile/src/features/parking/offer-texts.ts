import { defineTexts } from '@city/domain';

export const offerTexts = defineTexts({
  en: {
    here: 'Where you are',
    lastZone: 'Your last zone',
    parkHere: 'Park here',
    parkInZone: (code: string) => `Park in ${code}`,
    parkIn: (code: string, name: string) => `Park in ${code}, ${name}`,
    recent: 'Recent',
    anotherZone: 'Another zone',
  },
  ar: {
    here: 'منطقتك الحالية',
    lastZone: 'منطقتك السابقة',
    parkHere: 'الوقوف هنا',
    parkInZone: (code) => `الوقوف في ${code}`,
    parkIn: (code, name) => `الوقوف في ${code}، ${name}`,
    recent: 'مؤخرًا',
    anotherZone: 'منطقة أخرى',
  },
});
