import type { StaffRole } from '@city/domain';

export interface Employee {
  key: string;
  name: string;
  email: string;
  /** What the sample city lets them do. The provider itself knows nothing of roles. */
  roles: StaffRole[];
}

const employee = (key: string, name: string, ...roles: StaffRole[]): Employee => ({
  key,
  name,
  email: `${key}@authority.example`,
  roles,
});

export const EMPLOYEES = [
  employee(
    'supervisor',
    'Hessa Al Marri',
    'officer',
    'inspector',
    'support',
    'finance',
    'administrator',
  ),
  employee('officer', 'Khalid Al Hammadi', 'officer'),
  employee('second-officer', 'Amna Al Shamsi', 'officer'),
  employee('inspector', 'Yousef Darwish', 'inspector'),
  employee('support', 'Salma Haddad', 'support'),
  employee('finance', 'Khalid Al Falasi', 'finance'),
  employee('administrator', 'Reem Al Nuaimi', 'administrator'),
  employee('new-colleague', 'Tariq Saleh'),
];
