import type { StaffProvider } from '../../integrations/staff-identity/index.ts';
import type { Context } from '../../platform/context.ts';

export interface StaffContext extends Context {
  staffProvider: StaffProvider;
}
