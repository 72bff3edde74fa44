import { weeklySchedule } from '@city/domain';
import { expect, test } from 'vitest';
import {
  cityForFile,
  newDriver,
  zoneFeature,
  zoneFile,
} from '../../../../../test/support/index.ts';
import { uploadImport } from '../../../../../test/support/imports.ts';
import { auditTrail, signInAsStaff } from '../../../../../test/support/staff.ts';

const city = await cityForFile();
const { call, headers } = await signInAsStaff(city, 'supervisor');
const refuses = (request, code) => expect(request).rejects.toMatchObject({ code });

const upload = (isDryRun: boolean, ...zones: object[]) => send(`isDryRun=${isDryRun}`, ...zones);

function send(query: string, ...zones: object[]) {
  const file = zoneFile(...zones.map((zone) => zoneFeature(zone)));
  return uploadImport(city, { headers }, 'zones', file, query);
}

async function priceOfAnHour(zoneId: string) {
  const driver = await newDriver(city);
  return (await driver.call('POST /v1/quotes', { body: { order: driver.parking(60, zoneId) } }))
    .amountFils;
}

test('a preview says what would change, and changes nothing', async () => {
  await upload(false, { id: 'A1' }, { id: 'A2' });
  const edited = [{ id: 'A1', ratePerHour: 6, capacity: 90 }, { id: 'A2' }, { id: 'A3' }];
  const changes = {
    en: 'Hourly rate: AED\u00A06.00 (was AED\u00A04.00); Spaces: 90 (was 100)',
  };
  const preview = await upload(true, ...edited);
  expect(preview).toMatchObject({
    added: [{ id: 'A3' }],
    changed: [{ id: 'A1', changes }],
    unchangedCount: 1,
  });
  expect(await priceOfAnHour('A1')).toBe(400);

  expect(await upload(false, ...edited)).toEqual(preview);
  expect(await priceOfAnHour('A1')).toBe(600);
  expect(await auditTrail(city, 'A1')).toMatchObject([
    { action: 'zonesImported' },
    { details: changes },
  ]);
});

test('one bad zone stops the whole import, and is named', async () => {
  const { problems } = await upload(false, { id: 'B1' }, { id: 'B2', ratePerHour: 'free' });
  expect(problems).toMatchObject([
    { en: expect.stringContaining('Feature 2 (B2): “Hourly rate”') },
  ]);
  await refuses(priceOfAnHour('B1'), 'zoneNotFound');
});

test('an edited tariff prices the next quote, and hours that overlap or run backwards are refused', async () => {
  await upload(false, { id: 'C1' });
  const setHours = (...periods) =>
    call('PUT /v1/staff/zones/:id/tariff', {
      params: { id: 'c1' },
      body: { rateFilsPerHour: 200, maxMinutes: 120, schedule: weeklySchedule(() => periods) },
    });
  await setHours(
    { from: '09:30', to: '24:00', rateFilsPerHour: 1000 },
    { from: '08:00', to: '09:30' },
  );
  await refuses(
    setHours({ from: '08:00', to: '12:00' }, { from: '11:00', to: '14:00' }),
    'invalidPaidHours',
  );
  await refuses(setHours({ from: '22:00', to: '02:00' }), 'invalidPaidHours');
  expect(await priceOfAnHour('C1')).toBe(600);
});

test('a holiday makes parking free until it is removed', async () => {
  await upload(false, { id: 'D1', schedule: 'Mon-Sat 08:00-22:00' });
  const params = { id: 'rain day' };
  const holiday = {
    name: { en: 'Rain', ar: 'مطر' },
    firstDay: '2030-01-07',
    lastDay: '2030-01-07',
    periods: [],
    zoneIds: ['d1'],
  };
  const save = (changes) =>
    call('PUT /v1/staff/tariff-exceptions/:id', { params, body: { ...holiday, ...changes } });
  await refuses(save({ lastDay: '2030-01-06' }), 'invalidException');
  await refuses(save({ zoneIds: ['Z214'] }), 'zoneNotScheduled');
  await save({});
  expect(await priceOfAnHour('D1')).toBe(0);
  await call('DELETE /v1/staff/tariff-exceptions/:id', { params });
  expect(await priceOfAnHour('D1')).toBe(400);
});

test('a retired zone sells nothing, honours what was paid, calls nobody uncovered, and comes back with an import', async () => {
  await upload(false, { id: 'E1' });
  const driver = await newDriver(city);
  const { id: sessionId, plate } = await driver.park(60, 'E1');
  await call('DELETE /v1/staff/zones/:id', { params: { id: 'E1' } });

  await refuses(priceOfAnHour('E1'), 'zoneNotFound');
  expect((await call('GET /v1/zones')).map(({ id }) => id)).not.toContain('E1');
  expect((await driver.call('GET /v1/parking/habits')).recentZones).toEqual([]);
  const checkPlate = () => call('POST /v1/staff/plate-checks', { body: { plate, zoneId: 'E1' } });
  expect((await checkPlate()).isCovered).toBe(true);
  await driver.call('POST /v1/parking/sessions/:id/end', { params: { id: sessionId } });
  await refuses(checkPlate(), 'zoneNotFound');

  await upload(false, { id: 'E1' });
  expect(await priceOfAnHour('E1')).toBe(400);
});

test('a file that says nothing of a schedule keeps it, in a retired zone too, and an empty one clears it', async () => {
  await upload(false, { id: 'K1', schedule: 'Sun 08:00-22:00' });
  expect(await upload(false, { id: 'K1' })).toMatchObject({ unchangedCount: 1 });
  await call('DELETE /v1/staff/zones/:id', { params: { id: 'K1' } });
  await upload(false, { id: 'K1' });
  expect(await priceOfAnHour('K1')).toBe(0);
  await upload(false, { id: 'K1', schedule: '' });
  expect(await priceOfAnHour('K1')).toBe(400);
});

test('an import is refused when one of its zones has changed since its preview', async () => {
  await upload(false, { id: 'R1' });
  const zone = { id: 'R1', capacity: 50 };
  const { revision } = await upload(true, zone);
  await call('POST /v1/staff/tariffs/:id/zones', {
    params: { id: 'C' },
    body: { zoneIds: ['R1'] },
  });
  expect((await send(`isDryRun=false&revision=${revision}`, zone)).code).toBe('recordChanged');

  const again = await upload(true, zone);
  expect(again.effects[1].en).toContain('1 zone stops following its named tariff');
  await upload(false, { id: 'R2' });
  expect(await send(`isDryRun=false&revision=${again.revision}`, zone)).toEqual(again);
});
