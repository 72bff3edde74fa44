import type { Zone } from '@city/contract';
import { firstHourFils, type Coordinate, type Outline, type WeeklySchedule } from '@city/domain';
import { daytime, sampleTariffs, withPeaks } from './tariffs.ts';

type Pricing = Pick<Zone, 'tariffId' | 'rateFilsPerHour' | 'maxMinutes' | 'schedule'>;

const ownRate = (
  rateFilsPerHour: number,
  schedule: WeeklySchedule | null = null,
  maxMinutes = 240,
) => ({ tariffId: null, rateFilsPerHour, schedule, maxMinutes });

/** A few zones have a plain rate at all hours, so that there is always something to pay for. */
const PRICINGS: Record<string, Pricing> = {
  shops: ownRate(400),
  premium: ownRate(600),
  homes: ownRate(200),
  peaks: ownRate(200, withPeaks(600)),
  lot: ownRate(300, daytime, 1440),
  ...Object.fromEntries(
    sampleTariffs.map(({ tariffId, prices, schedule, maxMinutes }) => [
      tariffId,
      { ...ownRate(firstHourFils(prices), schedule, maxMinutes), tariffId },
    ]),
  ),
};

type Block = [
  longitude: number,
  latitude: number,
  lengthMetres: number,
  widthMetres: number,
  bearingDegrees: number,
];

/** The districts are real. The codes, outlines, letters and capacities are made up. */
// prettier-ignore
const ZONES: [id: string, nameEn: string, nameAr: string, pricing: string, ...Block][] = [
  ['Z112', 'Al Ras', 'الراس', 'premium', 55.2975, 25.2705, 620, 480, 55],
  ['Z118', 'Naif', 'نايف', 'shops', 55.3085, 25.2745, 1100, 680, 75],
  ['Z119', 'Baniyas multi-storey', 'مبنى مواقف بني ياس', 'M', 55.3105, 25.2668, 420, 300, 120],
  ['Z123', 'Al Muteena', 'المطينة', 'homes', 55.3230, 25.2755, 1050, 760, 80],
  ['Z124', 'Al Muraqqabat', 'المرقبات', 'shops', 55.3225, 25.2645, 1250, 900, 115],
  ['Z126', 'Abu Hail', 'أبو هيل', 'C', 55.3310, 25.2865, 1200, 850, 130],
  ['Z127', 'Hor Al Anz', 'هور العنز', 'C', 55.3385, 25.2768, 1200, 760, 75],
  ['Z129', 'Port Saeed', 'بور سعيد', 'A', 55.3315, 25.2535, 1000, 720, 135],
  ['Z134', 'Al Mamzar car park', 'مواقف الممزر', 'DP', 55.3480, 25.2945, 600, 420, 50],
  ['Z214', 'Al Garhoud', 'القرهود', 'shops', 55.3495, 25.2425, 1500, 1100, 120],
  ['Z216', 'Al Rashidiya car park', 'مواقف الراشدية', 'D', 55.3910, 25.2250, 640, 440, 110],
  ['Z231', 'Al Nahda', 'النهدة', 'C', 55.3690, 25.2905, 1200, 800, 50],
  ['Z232', 'Al Qusais', 'القصيص', 'C', 55.3745, 25.2775, 1500, 760, 125],
  ['Z312', 'Al Souq Al Kabeer', 'السوق الكبير', 'AP', 55.2935, 25.2612, 950, 480, 100],
  ['Z313', 'Al Hamriya', 'الحمرية', 'shops', 55.3035, 25.2588, 720, 620, 130],
  ['Z314', 'Umm Hurair', 'أم هرير', 'shops', 55.3118, 25.2525, 850, 660, 130],
  ['Z315', 'Creek Park car park', 'مواقف حديقة الخور', 'B', 55.3240, 25.2360, 640, 380, 145],
  ['Z316', 'Al Raffa', 'الرفاعة', 'A', 55.2875, 25.2538, 1050, 620, 35],
  ['Z317', 'Mankhool', 'المنخول', 'peaks', 55.2952, 25.2490, 1400, 780, 35],
  ['Z318', 'Karama Market', 'سوق الكرامة', 'shops', 55.3045, 25.2438, 1400, 860, 35],
  ['Z319', 'Oud Metha multi-storey', 'مبنى مواقف عود ميثاء', 'M', 55.3125, 25.2360, 440, 340, 20],
  ['Z323', 'Al Jafiliya', 'الجافلية', 'C', 55.2870, 25.2378, 1000, 820, 35],
  ['Z324', 'Al Kifaf multi-storey', 'مبنى مواقف الكفاف', 'M', 55.2972, 25.2340, 420, 320, 35],
  ['Z332', 'Jumeirah 1', 'جميرا الأولى', 'CP', 55.2595, 25.2225, 1800, 620, 35],
  ['Z334', 'Al Satwa', 'السطوة', 'A', 55.2735, 25.2215, 1800, 680, 35],
  ['Z336', 'Trade Centre multi-storey', 'مبنى مواقف المركز التجاري', 'M', 55.2875, 25.2225, 560, 380, 35],
  ['Z343', 'Al Wasl', 'الوصل', 'C', 55.2550, 25.1970, 1900, 900, 35],
  ['Z345', 'Downtown', 'وسط مدينة دبي', 'AP', 55.2770, 25.1950, 1300, 1100, 35],
  ['Z346', 'Business Bay', 'الخليج التجاري', 'A', 55.2635, 25.1820, 1500, 1100, 35],
  ['Z353', 'Safa Park car park', 'مواقف حديقة الصفا', 'lot', 55.2435, 25.1840, 560, 420, 35],
  ['Z354', 'Al Quoz', 'القوز', 'C', 55.2470, 25.1640, 1700, 1000, 35],
  ['Z356', 'Kite Beach car park', 'مواقف كايت بيتش', 'BP', 55.2115, 25.1620, 700, 320, 35],
  ['Z366', 'Umm Suqeim', 'أم سقيم', 'C', 55.1955, 25.1385, 1300, 760, 35],
  ['Z373', 'Al Barsha 1', 'البرشاء الأولى', 'A', 55.1965, 25.1125, 1500, 820, 50],
  ['Z382', 'Media City car park', 'مواقف مدينة دبي للإعلام', 'B', 55.1580, 25.0950, 640, 420, 45],
  ['Z383', 'Barsha Heights', 'برشا هايتس', 'A', 55.1752, 25.0968, 950, 760, 45],
  ['Z392', 'Dubai Marina', 'مرسى دبي', 'AP', 55.1385, 25.0800, 1900, 780, 40],
  ['Z393', 'Jumeirah Lakes Towers', 'أبراج بحيرات جميرا', 'A', 55.1465, 25.0705, 1600, 620, 40],
  ['Z412', 'Festival City multi-storey', 'مبنى مواقف فستيفال سيتي', 'M', 55.3550, 25.2215, 560, 400, 160],
  ['Z626', 'Silicon Oasis car park', 'مواقف واحة السيليكون', 'D', 55.3850, 25.1230, 700, 480, 50],
];

const OTHER_NAMES: Record<string, string[]> = {
  Z312: ['Meena Bazaar', 'Bur Dubai', 'بر دبي'],
  Z336: ['DWTC'],
  Z345: ['Burj Khalifa', 'برج خليفة'],
  Z382: ['DMC'],
  Z383: ['Tecom', 'تيكوم'],
  Z392: ['JBR'],
  Z393: ['JLT'],
  Z626: ['DSO'],
};

const METRES_PER_DEGREE = { east: 100_700, north: 110_800 };
const SQUARE_METRES_PER_SPACE = { street: 2500, offStreet: 500 };

/** A rectangle turned to follow the streets. */
export function drawBlock(...[longitude, latitude, length, width, bearing]: Block): Outline {
  const [sin, cos] = [Math.sin((bearing * Math.PI) / 180), Math.cos((bearing * Math.PI) / 180)];
  const corner = (along: number, across: number): Coordinate => [
    Number(
      (longitude + (along * length * sin + across * width * cos) / METRES_PER_DEGREE.east).toFixed(
        6,
      ),
    ),
    Number(
      (latitude + (along * length * cos - across * width * sin) / METRES_PER_DEGREE.north).toFixed(
        6,
      ),
    ),
  ];
  const ring = [
    corner(-0.5, -0.5),
    corner(-0.5, 0.5),
    corner(0.5, 0.5),
    corner(0.5, -0.5),
    corner(-0.5, -0.5),
  ];
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

export const sampleZones: Zone[] = ZONES.map(([id, en, ar, pricingName, ...block]) => {
  const pricing = PRICINGS[pricingName] as Pricing;
  const type = pricing.maxMinutes > 240 ? 'offStreet' : 'street';
  const [, , length, width] = block;
  const capacity = Math.round((length * width) / SQUARE_METRES_PER_SPACE[type]);
  const otherNames = OTHER_NAMES[id] ?? [];
  return {
    id,
    name: { en, ar },
    otherNames,
    type,
    ...pricing,
    capacity,
    polygon: drawBlock(...block),
  };
});
