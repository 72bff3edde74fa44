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
  await importCentre('name,name_ar,hours,closures,lanes', 'Creek,الخور,24/7,2030-12-02,3');
  const whole = await findLocation(city, 'Creek');
  expect(await importCentre('name', 'Creek')).toContain('1 unchanged');
  expect(await importCentre('name,closures', 'Creek,2030/12/02')).toContain('1 unchanged');
  expect(await importCentre('name_ar', 'الخور')).toContain('1 unchanged');

  await importCentre('name,closures', 'The Creek,');
  expect(await findLocation(city, 'The Creek')).toEqual({
    ...whole,
    name: { en: 'The Creek', ar: 'الخور' },
    closures: [],
  });
});

test('one bad row keeps the whole file out, as does a missing category', async () => {
  await expect(
    importRows('Good,25.2,55.3,\nBad,55.3,25.2,', '--category', 'kiosk'),
  ).rejects.toThrow('Row 3');
  await expect(importRows('Good,25.2,55.3,')).rejects.toThrow('category is missing');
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
