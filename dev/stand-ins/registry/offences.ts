import type { FineDetails } from '@city/contract';

const parking = {
  issuer: { name: { en: 'City Transport', ar: 'مواصلات المدينة' }, phone: '800 0000' },
  feesFils: 2000,
  blackPoints: 0,
  hasPhoto: true,
  place: { en: 'Al Karama', ar: 'الكرامة' },
  point: { latitude: 25.245, longitude: 55.304 },
};

const police = {
  offence: 'other',
  issuer: { name: { en: 'Traffic Police', ar: 'شرطة المرور' }, phone: '800 0901' },
  feesFils: 2000,
  hasPhoto: false,
  place: { en: 'Al Khail Road', ar: 'شارع الخيل' },
  point: { latitude: 25.176, longitude: 55.286 },
} as const;

/** The parking amounts are Dubai's published ones. The others are made up. */
export const SAMPLE_OFFENCES = {
  unpaidParking: {
    ...parking,
    offence: 'unpaidParking',
    description: { en: 'Parking not paid', ar: 'عدم دفع رسوم الوقوف' },
    amountFils: 15_000,
  },
  overstay: {
    ...parking,
    offence: 'overstay',
    description: { en: 'Parking time exceeded', ar: 'تجاوز مدة الوقوف' },
    amountFils: 10_000,
  },
  accessibleBay: {
    ...parking,
    offence: 'otherParking',
    description: { en: 'Misuse of an accessible bay', ar: 'الوقوف في موقف أصحاب الهمم' },
    amountFils: 100_000,
  },
  speeding: {
    ...police,
    description: { en: 'Speeding', ar: 'تجاوز السرعة' },
    amountFils: 30_000,
    blackPoints: 0,
  },
  redLight: {
    ...police,
    description: { en: 'Running a red light', ar: 'تجاوز الإشارة الحمراء' },
    amountFils: 100_000,
    blackPoints: 12,
  },
} satisfies Record<string, Partial<FineDetails>>;

export type SampleOffence = keyof typeof SAMPLE_OFFENCES;
