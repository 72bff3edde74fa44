import type { Localised } from '../basics/language.ts';

export const STAFF_ROLES = ['officer', 'inspector', 'support', 'finance', 'administrator'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const STAFF_ROLE_NAMES: Record<StaffRole, Localised> = {
  officer: { en: 'Officer', ar: 'موظف مختص' },
  inspector: { en: 'Inspector', ar: 'مفتش' },
  support: { en: 'Support', ar: 'الدعم' },
  finance: { en: 'Finance', ar: 'المالية' },
  administrator: { en: 'Administrator', ar: 'مسؤول النظام' },
};
