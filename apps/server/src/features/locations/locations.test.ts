import { expect, test } from 'vitest';
import { cityForFile, runAdmin, writeTemporaryFile } from '../../../../../test/support/index.ts';
import { auditTrail, signInAsStaff } from '../../../../../test/support/staff.ts';
import { findLocation } from '../../../../../test/support/vehicle-tests.ts';

const city = await cityForFile();

const importRows = async (rows: string, ...options: string[]) =>
  runAdmin(
    city,
    'import-locations',
    await writeTemporaryFile(`name,lat,lng,hours\n${rows}`),
    ...options,
  );

test('importing again changes a location and does not double it', async () => {
  const asOpticians = (rows: string) => importRows(rows, '--category', 'Eye test centers');
  expect(await asOpticians('Lens,25.2,55.3,Ask us')).toMatch(
    /Lens were not understood.*\n.*1 added/,
  );
  expect(await findLocation(city, 'Lens')).toMatchObject({
    category: 'eyeTest',
    hours: 'Ask us',
    schedule: null,
  });
  expect(await asOpticians('Lens,25.21,55.3,24/7')).toContain('0 added, 1 changed');
  expect(await asOpticians('Lens,25.21,55.3,24/7')).toContain('1 unchanged');
});

test('a column that a later file lacks keeps its value, and an empty cell clears it', async () => {
  const importCentre = async (headings: string, cells: string) => {
    const csv = `id,category,lat,lng,${headings}\nC1,testCentre,25.2,55.3,${cells}`;
    return runAdmin(city, 'import-locations', await writeTemporaryFile(csv));
  };
  await importCentre(
    'name,name_ar,hours,closures,lanes,sample',
    'Creek,الخور,24/7,2030-12-02,3,yes',
  );
  const whole = await findLocation(city, 'Creek');
  expect(await importCentre('name', 'Creek')).toContain('1 unchanged');
  expect(await importCentre('name,closures', 'Creek,2030/12/02')).toContain('1 unchanged');
  expect(await importCentre('name,lanes', 'Creek,')).toContain('1 unchanged');
  expect(await importCentre('name_ar', 'الخور')).toContain('1 unchanged');

  await importCentre('name,closures', 'The Creek,');
  expect(await findLocation(city, 'The Creek')).toEqual({
    ...whole,
    name: { en: 'The Creek', ar: 'الخور' },
    closures: [],
  });
});

test('a chain’s branches are known by where they are', async () => {
  const importBranches = (...rows: string[]) =>
    importRows(rows.map((row) => `Yateem Optician,${row}`).join('\n'), '--category', 'eyeTest');
  await importBranches('25.11,55.37,24/7');
  const { id } = await findLocation(city, 'Yateem Optician');

  expect(await importBranches('25.2,55.3,24/7', '25.1101,55.37,Daily 10am-10pm')).toMatch(
    new RegExp(`Changed: ${id}.*1 added, 1 changed`, 's'),
  );
  expect(await importBranches('25.2,55.3,24/7')).toContain('0 added, 0 changed, 1 unchanged');
  expect(await importBranches('25.05,55.2,24/7')).toMatch(/gets a new branch.*1 added, 0 changed/s);
  await expect(importBranches('25.2,55.3,', '25.2,55.3,')).rejects.toThrow('listed twice');
});

test('a location stays the same one when a file gains or loses its ids, or a language', async () => {
  const importKiosk = async (headings: string, cells: string) =>
    runAdmin(
      city,
      'import-locations',
      await writeTemporaryFile(`category,lat,lng,${headings}\nkiosk,25.2,55.3,${cells}`),
    );
  await importKiosk('name_ar', 'السوق');
  expect(await importKiosk('name,name_ar', 'Souk,السوق')).toContain('0 added');
  expect(await importKiosk('id,name', 'K1,Souk')).toContain('0 added');
  expect(await importKiosk('id,name', 'K1,Old Souk')).toContain('0 added');
  expect(await importKiosk('name', 'Old Souk')).toContain('1 unchanged');
  expect(await importKiosk('id,name', 'K2,Old Souk')).toContain('1 added');
});

test('two exports whose features are both number 1 give two centres', async () => {
  for (const [name, latitude] of [
    ['North centre', 25.27],
    ['South centre', 24.9],
  ]) {
    const feature = {
      type: 'Feature',
      id: 1,
      properties: { name, OBJECTID: 1 },
      geometry: { type: 'Point', coordinates: [55.35, latitude] },
    };
    const path = await writeTemporaryFile(JSON.stringify(feature));
    expect(await runAdmin(city, 'import-locations', path, '--category', 'testCentre')).toContain(
      '1 added',
    );
  }
});

test('one bad row keeps the whole file out, as does a missing category', async () => {
  await expect(
    importRows('Good,25.2,55.3,\nBad,55.3,25.2,', '--category', 'kiosk'),
  ).rejects.toThrow('Row 3');
  await expect(importRows('Good,25.2,55.3,')).rejects.toThrow('“Category” is missing');
  await expect(importRows('Good,25.2,55.3,', '--category', 'shop')).rejects.toThrow(
    'must be one of',
  );
  expect(await findLocation(city, 'Good')).toBeUndefined();
});

test('a removal is audited', async () => {
  const { call } = await signInAsStaff(city, 'administrator');
  await call('DELETE /v1/staff/locations/:id', {
    params: await findLocation(city, 'Mirdif kiosk'),
  });
  expect(await findLocation(city, 'Mirdif kiosk')).toBeUndefined();
  expect(await auditTrail(city, 'Mirdif kiosk')).toMatchObject([{ action: 'locationRemoved' }]);
});
