import type { StaffProvider } from '../../integrations/staff-identity/index.ts';
import type { Context } from '../../platform/feature.ts';

export interface StaffContext extends Context {
  staffProvider: StaffProvider;
}
