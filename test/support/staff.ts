import { createApiClient } from './api-client.ts';
import type { City } from './start-city.ts';

/** Goes through the staff provider as a browser would, until it is sent to a page of the console. */
export async function visitStaffProvider(city: City, employee: string, path = '/') {
  const { CONSOLE_URL } = city.settings;
  const jar = new Map<string, string>();
  const cookie = () => [...jar.values()].map((line) => line.split(';')[0]).join('; ');

  let url = `${CONSOLE_URL}/v1/staff/sign-in?locale=en&path=${encodeURIComponent(path)}`;
  let callbackUrl = '';
  while (!url.startsWith(CONSOLE_URL) || url.startsWith(`${CONSOLE_URL}/v1/`)) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: cookie() },
      ...(url.includes('/choose/') && { method: 'POST', body: new URLSearchParams({ employee }) }),
    });
    const [text, location] = [await response.text(), response.headers.get('location')];
    if (!location) throw new Error(`${url} answered ${response.status}: ${text}`);
    for (const line of response.headers.getSetCookie()) jar.set(line.split('=')[0], line);
    [callbackUrl, url] = [url, new URL(location, url).href];
  }
  return { arrivedAt: url.slice(CONSOLE_URL.length), callbackUrl, setCookie: jar.get('staff') };
}

/** Signs in to the console as an employee, by key: `officer`, `inspector`, `administrator`… */
export async function signInAsStaff(city: City, employee: string) {
  const cookie = (await visitStaffProvider(city, employee)).setCookie!.split(';')[0];
  const headers = { cookie, origin: city.settings.CONSOLE_URL };
  const call = createApiClient(city.apiUrl, undefined, headers);
  return { ...(await call('GET /v1/staff/me')), headers, call };
}

/** What the audit log holds about something, oldest first. */
export async function auditTrail(city: City, subject: string) {
  const { call } = await signInAsStaff(city, 'administrator');
  return (await call('GET /v1/staff/audit', { query: { subject } })).entries.reverse();
}
