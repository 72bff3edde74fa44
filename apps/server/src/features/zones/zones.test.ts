import { expect, test } from 'vitest';
import {
  createApiClient,
  runAdmin,
  cityForFile,
  writeTemporaryFile,
  zoneFeature,
  zoneFile,
} from '../../../../../test/support/index.ts';

const city = await cityForFile();
const call = createApiClient(city.apiUrl);
const readZone = (id: string) => call('GET /v1/zones/:id', { params: { id } });
const importFile = async (content: string, ...flags: string[]) =>
  runAdmin(city, 'import-zones', await writeTemporaryFile(content), ...flags);

test('anyone can list the zones, and read one by its code as typed', async () => {
  expect(await call('GET /v1/zones')).toHaveLength(40);
  expect(await readZone('z-٢١٤')).toMatchObject({
    id: 'Z214',
    rateFilsPerHour: 400,
    maxMinutes: 240,
  });
  await expect(readZone('Q1')).rejects.toMatchObject({ status: 404, params: { zoneId: 'Q1' } });
});

test('an import can be rehearsed, repeated and corrected', async () => {
  const file = zoneFile(zoneFeature({ id: '901A' }), zoneFeature({ id: '902A' }));
  expect(await importFile(file, '--dry-run')).toContain(
    'Dry run, nothing saved: 2 added, 0 changed, 0 unchanged.',
  );
  await expect(readZone('901A')).rejects.toMatchObject({ status: 404 });

  expect(await importFile(file)).toContain('2 added, 0 changed, 0 unchanged');
  expect(await importFile(file)).toContain('0 added, 0 changed, 2 unchanged');
  expect(await importFile(zoneFile(zoneFeature({ id: '901A', ratePerHour: 3.15 })))).toContain(
    '0 added, 1 changed',
  );
  expect([
    (await readZone('901A')).rateFilsPerHour,
    (await readZone('902A')).rateFilsPerHour,
  ]).toEqual([315, 400]);
});

test('a table updates what it has columns for, under the headings that are chosen', async () => {
  const before = [await readZone('Z126'), await readZone('Z317')];
  const table = 'area,aliases,park_spaces_count,loaded\nZ126,"Hail; هيل",70,today\nZ317,,80,today';
  await expect(importFile(table)).rejects.toThrow('add --column id=HEADING');

  const report = await importFile(
    table,
    '--column',
    'id=area',
    '--column',
    'capacity=park_spaces_count',
  );
  expect(report).toContain('capacity is read from "park_spaces_count", such as 70');
  expect(report).toContain('Columns not used: "loaded"');
  expect([await readZone('Z126'), await readZone('Z317')]).toEqual([
    { ...before[0], capacity: 70, otherNames: ['Hail', 'هيل'] },
    { ...before[1], capacity: 80 },
  ]);
  expect(await importFile('id,capacity\nZ126,70')).toContain('1 unchanged');
});

test('one bad feature stops the whole import', async () => {
  const file = zoneFile(zoneFeature({ id: '903A' }), zoneFeature({ id: '904A', capacity: -1 }));
  await expect(importFile(file)).rejects.toThrow(
    'Feature 2 (904A): “Spaces” must be a whole number',
  );
  await expect(readZone('903A')).rejects.toMatchObject({ status: 404 });
});

test('a mistyped flag or a missing file imports nothing and says why', async () => {
  await expect(importFile(zoneFile(zoneFeature()), '--dryrun')).rejects.toThrow(
    'Usage: import-zones FILE',
  );
  await expect(runAdmin(city, 'import-zones', 'absent.geojson')).rejects.toThrow(
    'Cannot read absent.geojson: there is no such file.',
  );
});

test('the list is sent again only after it changes', async () => {
  const statusWith = async (etag: string) =>
    (await fetch(`${city.apiUrl}/v1/zones`, { method: 'HEAD', headers: { 'if-none-match': etag } }))
      .status;
  const etag = (await fetch(`${city.apiUrl}/v1/zones`, { method: 'HEAD' })).headers.get('etag')!;
  expect(await statusWith(etag)).toBe(304);

  await importFile(zoneFile(zoneFeature({ id: '905A' })));
  expect(await statusWith(etag)).toBe(200);
  expect((await call('GET /v1/zones')).map(({ id }) => id)).toContain('905A');
});
