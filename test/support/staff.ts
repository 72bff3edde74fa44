import { visitStaffProvider } from '../../dev/stand-ins/staff-provider/visit.ts';
import { createApiClient } from './api-client.ts';
import type { City } from './start-city.ts';

/** Signs in to the console as an employee, by key: `officer`, `inspector`, `administrator`… */
export async function signInAsStaff(city: City, employee: string) {
  const { cookie } = await visitStaffProvider(city.settings.CONSOLE_URL, employee);
  const headers = { cookie, origin: city.settings.CONSOLE_URL };
  const call = createApiClient(city.apiUrl, undefined, headers);
  return { ...(await call('GET /v1/staff/me')), headers, call };
}

/** What the audit log holds about something, oldest first. */
export async function auditTrail(city: City, subject: string) {
  const { call } = await signInAsStaff(city, 'administrator');
  return (await call('GET /v1/staff/audit', { query: { subject } })).entries.reverse();
}

export async function isRefundOffered(city: City, reference: string) {
  const { call } = await signInAsStaff(city, 'administrator');
  const [payment] = await call('GET /v1/staff/payments', { query: { reference } });
  return payment.isRefundable;
}
