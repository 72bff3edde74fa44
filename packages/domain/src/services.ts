import type { Localised } from './language.ts';
import { searchFor } from './typed-input.ts';

export const SERVICE_GROUPS = [
  { key: 'parking', name: { en: 'Parking', ar: 'المواقف' } },
  { key: 'accounts', name: { en: 'nol and Salik', ar: 'نول وسالك' } },
  { key: 'driving', name: { en: 'Drivers and vehicles', ar: 'السائقون والمركبات' } },
  { key: 'reports', name: { en: 'Reports', ar: 'البلاغات' } },
  { key: 'records', name: { en: 'My records', ar: 'سجلاتي' } },
] as const;

interface ServiceEntry {
  key: string;
  group: (typeof SERVICE_GROUPS)[number]['key'];
  name: Localised;
  summary: Localised;
  /** It has no action to complete, so quick access counts visits to it. */
  onlyShows?: true;
}

/** Every service that the app offers, in the order of the Services tab. */
export const SERVICES = [
  {
    key: 'payForParking',
    group: 'parking',
    name: { en: 'Pay for parking', ar: 'دفع رسوم المواقف' },
    summary: { en: 'On the street or in a car park', ar: 'في الشارع أو في ساحات المواقف' },
  },
  {
    key: 'parkingMap',
    group: 'parking',
    onlyShows: true,
    name: { en: 'Find a zone', ar: 'البحث عن منطقة' },
    summary: { en: 'Zones and tariffs on the map', ar: 'المناطق وتعرفتها على الخريطة' },
  },
  {
    key: 'parkingSessions',
    group: 'parking',
    onlyShows: true,
    name: { en: 'My parking', ar: 'جلسات الوقوف' },
    summary: { en: 'Running and past sessions', ar: 'جلسات الوقوف الحالية والسابقة' },
  },
  {
    key: 'permits',
    group: 'parking',
    onlyShows: true,
    name: { en: 'My permits', ar: 'تصاريحي' },
    summary: { en: 'Follow, renew or cancel a permit', ar: 'متابعة تصريح أو تجديده أو إلغاؤه' },
  },
  {
    key: 'applyForPermit',
    group: 'parking',
    name: { en: 'Apply for a permit', ar: 'طلب تصريح' },
    summary: {
      en: 'Resident, commercial, senior or people of determination',
      ar: 'للسكان والمنشآت وكبار المواطنين وأصحاب الهمم',
    },
  },
  {
    key: 'fareCardRecharge',
    group: 'accounts',
    name: { en: 'Recharge nol', ar: 'تعبئة نول' },
    summary: { en: 'Top up your fare card', ar: 'تعبئة رصيد بطاقة المواصلات' },
  },
  {
    key: 'tollRecharge',
    group: 'accounts',
    name: { en: 'Recharge Salik', ar: 'تعبئة سالك' },
    summary: { en: 'Top up your toll account', ar: 'تعبئة رصيد حساب التعرفة المرورية' },
  },
  {
    key: 'accounts',
    group: 'accounts',
    onlyShows: true,
    name: { en: 'My balances', ar: 'أرصدتي' },
    summary: { en: 'Link, check or unlink nol and Salik', ar: 'ربط نول وسالك والاطلاع على الرصيد' },
  },
  {
    key: 'rewards',
    group: 'accounts',
    onlyShows: true,
    name: { en: 'My points', ar: 'نقاطي' },
    summary: { en: 'The rewards that parking has earned', ar: 'مكافآتك عن دفع رسوم المواقف' },
  },
  {
    key: 'renewLicence',
    group: 'driving',
    name: { en: 'Renew licence', ar: 'تجديد رخصة القيادة' },
    summary: { en: 'Your driving licence and eye test', ar: 'رخصتك وحالة فحص النظر' },
  },
  {
    key: 'bookVehicleTest',
    group: 'driving',
    name: { en: 'Book a vehicle test', ar: 'حجز فحص فني' },
    summary: { en: 'Choose a centre and a time', ar: 'اختر المركز والموعد' },
  },
  {
    key: 'vehicleTests',
    group: 'driving',
    onlyShows: true,
    name: { en: 'My test bookings', ar: 'مواعيد الفحص' },
    summary: { en: 'Show a pass or cancel', ar: 'عرض بطاقة الموعد أو إلغاؤه' },
  },
  {
    key: 'locations',
    group: 'driving',
    onlyShows: true,
    name: { en: 'Locations', ar: 'المواقع' },
    summary: {
      en: 'Centres, kiosks, toll gates and schools',
      ar: 'المراكز والأكشاك والبوابات والمعاهد',
    },
  },
  {
    key: 'vehicles',
    group: 'driving',
    name: { en: 'My vehicles', ar: 'مركباتي' },
    summary: { en: 'Add, name or remove a plate', ar: 'إضافة لوحة أو تسميتها أو إزالتها' },
  },
  {
    key: 'reportViolation',
    group: 'reports',
    name: { en: 'Report a violation', ar: 'الإبلاغ عن مخالفة' },
    summary: { en: 'Dangerous driving or illegal parking', ar: 'قيادة خطرة أو وقوف مخالف' },
  },
  {
    key: 'reportIssue',
    group: 'reports',
    name: { en: 'Report an issue', ar: 'الإبلاغ عن مشكلة' },
    summary: {
      en: 'A pothole, or a broken signal, sign or light',
      ar: 'حفرة، أو عطل في إشارة أو لافتة أو إنارة',
    },
  },
  {
    key: 'reports',
    group: 'reports',
    onlyShows: true,
    name: { en: 'My reports', ar: 'بلاغاتي' },
    summary: { en: 'Follow what you have reported', ar: 'تابع ما أبلغت عنه' },
  },
  {
    key: 'documents',
    group: 'records',
    onlyShows: true,
    name: { en: 'My documents', ar: 'مستنداتي' },
    summary: { en: 'Licence, registrations and receipts', ar: 'الرخصة والملكيات والإيصالات' },
  },
  {
    key: 'history',
    group: 'records',
    onlyShows: true,
    name: { en: 'History', ar: 'سجل المعاملات' },
    summary: { en: 'Every payment, by type and month', ar: 'كل عمليات الدفع حسب النوع والشهر' },
  },
] as const satisfies ServiceEntry[];

export type Service = (typeof SERVICES)[number];
export type ServiceKey = Service['key'];

export function searchServices(typed: string): Service[] {
  const isFoundIn = searchFor(typed);
  return SERVICES.filter(({ name, summary }) => isFoundIn(name, summary));
}
