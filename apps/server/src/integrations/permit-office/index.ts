export { connectPermitOffice, type PermitOffice, type PermitRecord } from './permit-office.ts';
