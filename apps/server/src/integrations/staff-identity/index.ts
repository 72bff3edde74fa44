export { connectStaffProvider } from './open-id-connect.ts';
export type { StaffIdentity, StaffProvider } from './staff-provider.ts';
