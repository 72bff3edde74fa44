import { DAY_MINUTES } from '../../basics/time.ts';
import { isZoneCode } from '../../places/zones.ts';
import { defineService, type Check } from '../define-service.ts';
import { LONGEST_STAY_MINUTES, PARKING_STEP_MINUTES } from './rules.ts';

const zone: Check = (value) => typeof value === 'string' && isZoneCode(value);
const minutes: Check = (value) =>
  typeof value === 'number' &&
  value > 0 &&
  value <= LONGEST_STAY_MINUTES &&
  value % PARKING_STEP_MINUTES === 0;

export const parking = defineService({
  screens: {
    '/parking': ['zone'],
    '/parking/start': ['zone', 'vehicle', 'minutes', 'limit'],
    '/parking/sessions': [],
    '/parking/sessions/:id': [],
    '/parking/sessions/:id/extend': ['minutes'],
    '/parking/sessions/:id/correct': ['zone', 'vehicle'],
  },
  entrances: {
    payForParking: {
      group: 'parking',
      concepts: ['parking', 'pay', 'start'],
      name: { en: 'Pay for parking', ar: 'دفع رسوم المواقف' },
      summary: { en: 'On the street or in a car park', ar: 'في الشارع أو في ساحات المواقف' },
    },
    parkingMap: {
      group: 'parking',
      concepts: ['parking', 'zone', 'spot', 'map', 'free', 'paidHours', 'cost'],
      onlyShows: true,
      name: { en: 'Find a zone', ar: 'البحث عن منطقة' },
      summary: { en: 'Zones and tariffs on the map', ar: 'المناطق وتعرفتها على الخريطة' },
    },
    parkingSessions: {
      group: 'parking',
      concepts: ['parking', 'session', 'extend', 'end', 'mistake'],
      onlyShows: true,
      name: { en: 'My parking', ar: 'جلسات الوقوف' },
      summary: { en: 'Running and past sessions', ar: 'جلسات الوقوف الحالية والسابقة' },
    },
  },
  transactionKinds: {
    parking: {
      name: { en: 'Parking', ar: 'المواقف' },
      initialVatPercent: 5,
      concepts: ['parking'],
    },
  },
  fees: {
    longestMeteredMinutes: {
      unit: 'minutes',
      initial: DAY_MINUTES,
      name: {
        en: '“Until I leave”: longest limit, or 0 for off',
        ar: '«حتى أغادر»: أقصى مدة، أو 0 لإيقافه',
      },
    },
    outageCoverMinutes: {
      unit: 'minutes',
      initial: 60,
      name: {
        en: 'Free parking while the bank cannot be reached',
        ar: 'الوقوف المجاني عند تعذّر الاتصال بالبنك',
      },
    },
  },
  actions: {
    'parking.map': {},
    'parking.start': { zone, minutes },
    'parking.extend': { minutes },
    'parking.session': {},
    'parking.correct': {},
  },
  helpTopics: ['wrongParking', 'heldAmount'],
  notificationButtons: {
    extendParking: {
      link: /^\/parking\/sessions\/[^/]+\/extend/,
      name: { en: 'Extend', ar: 'تمديد' },
    },
  },
  deletionObstacles: ['parking'],
});
