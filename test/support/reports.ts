import { randomUUID } from 'node:crypto';
import { localise, type Point } from '@city/domain';
import { drawPicture, uploadFile } from './files.ts';
import { signInAsStaff } from './staff.ts';
import type { City } from './start-city.ts';
import { signIn } from './users.ts';

export const KARAMA: Point = { latitude: 25.245, longitude: 55.304 };
export const SHARJAH: Point = { latitude: 25.346, longitude: 55.42 };

export const metresNorth = ({ latitude, longitude }: Point, metres: number): Point => ({
  latitude: latitude + metres / 111_195,
  longitude,
});

export async function newReporter(...args: Parameters<typeof signIn>) {
  const [city] = args;
  const user = await signIn(...args);
  return {
    ...user,
    read: ({ id }) => user.call('GET /v1/reports/:id', { params: { id } }),
    list: async () => (await user.call('GET /v1/reports')).reports,
    reopen: ({ id }) => user.call('POST /v1/reports/:id/reopen', { params: { id } }),
    uploadPhoto: async (id?: string) =>
      (await uploadFile(city, user, await drawPicture().jpeg().toBuffer(), { id })).id,
    report: (answers = {}, id: string = randomUUID()) =>
      user.call('PUT /v1/reports/:id', {
        params: { id },
        body: {
          category: 'pothole',
          point: KARAMA,
          description: '',
          photoIds: [],
          madeAt: city.clock.now().toISOString(),
          ...answers,
        },
      }),
  };
}

/** An officer who opens a report and decides the version that they saw. */
export async function newReportOfficer(city: City, employee = 'officer') {
  const officer = await signInAsStaff(city, employee);
  const open = ({ id }) => officer.call('GET /v1/staff/reports/:id', { params: { id } });
  const decide = async (verb: string, { id }, details = {}) =>
    officer.call(`POST /v1/staff/reports/:id/${verb}`, {
      params: { id },
      body: { version: (await open({ id })).case.version, ...details },
    });
  return {
    ...officer,
    open,
    take: (report) => decide('take', report),
    close: (report, { status = 'resolved', note = 'Repaired', nearby = [] } = {}) =>
      decide('close', report, {
        status,
        note: localise(() => note),
        nearby: nearby.map(({ id, version }) => ({ id, version })),
      }),
    download: (path: string) =>
      fetch(`${city.apiUrl}/v1/staff/reports/${path}`, { headers: officer.headers }),
  };
}
