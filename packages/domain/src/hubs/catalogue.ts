import { keysOf } from '../basics/gather.ts';
import type { Localised } from '../basics/language.ts';
import type { Entrance, ServiceGroup } from '../services/define-service.ts';
import { DECLARED } from '../services/index.ts';

export const SERVICE_GROUPS = [
  { key: 'parking', name: { en: 'Parking', ar: 'المواقف' } },
  { key: 'accounts', name: { en: 'nol and Salik', ar: 'نول وسالك' } },
  { key: 'driving', name: { en: 'Drivers and vehicles', ar: 'السائقون والمركبات' } },
  { key: 'reports', name: { en: 'Reports', ar: 'البلاغات' } },
  { key: 'records', name: { en: 'My records', ar: 'سجلاتي' } },
  { key: 'support', name: { en: 'Help and settings', ar: 'المساعدة والإعدادات' } },
] satisfies { key: ServiceGroup; name: Localised }[];

const ENTRANCES = {
  ...DECLARED.entrances,
  documents: {
    group: 'records',
    concepts: ['documents', 'receipt', 'licence', 'registration', 'copy'],
    onlyShows: true,
    name: { en: 'My documents', ar: 'مستنداتي' },
    summary: { en: 'Licence, registrations and receipts', ar: 'الرخصة والملكيات والإيصالات' },
  },
  history: {
    group: 'records',
    concepts: ['history', 'payments', 'paid', 'receipt'],
    onlyShows: true,
    name: { en: 'History', ar: 'سجل المعاملات' },
    summary: { en: 'Every payment, by type and month', ar: 'كل عمليات الدفع حسب النوع والشهر' },
  },
  profile: {
    group: 'support',
    concepts: ['settings', 'language', 'languageName', 'notifications'],
    name: { en: 'Profile', ar: 'الملف الشخصي' },
    summary: {
      en: 'Language, saved cards, privacy, delete account',
      ar: 'اللغة والبطاقات المحفوظة والخصوصية وحذف الحساب',
    },
  },
} as const;

export type ServiceKey = keyof typeof ENTRANCES;
export type Service = Entrance & { key: ServiceKey };

/** Every service that the app offers. */
export const SERVICES = keysOf(ENTRANCES).map((key): Service => ({ key, ...ENTRANCES[key] }));

export const serviceName = (key: ServiceKey): Localised => ENTRANCES[key].name;
