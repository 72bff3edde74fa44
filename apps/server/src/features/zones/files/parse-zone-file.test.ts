import * as fc from 'fast-check';
import { writeXlsx } from 'hucre';
import { expect, test } from 'vitest';
import { zoneFeature, zoneFile } from '../../../../../../test/support/zone-files.ts';
import { parseZoneFile } from './parse-zone-file.ts';

const parse = (content: string | Buffer, ...columns: string[]) =>
  parseZoneFile(
    { bytes: Buffer.from(content), columns },
    { tariffs: new Map([['A', { tariffId: 'A' }]]), zones: new Map() },
  );
const clean = zoneFeature({ type: 'offStreet', ratePerHour: 3.15 });
const [ring] = clean.geometry.coordinates;
const polygon = (positions: unknown[]) => ({ type: 'Polygon', coordinates: [positions] });

const variants = {
  'a byte-order mark and CRLF': `\uFEFF${zoneFile(clean).replaceAll(',"', ',\r\n"')}`,
  'numbers as text': zoneFile(
    zoneFeature({ ...clean.properties, ratePerHour: '3,15', maxMinutes: ' 240', capacity: '١٠٠' }),
  ),
  'loosely typed values': zoneFile(
    zoneFeature({ ...clean.properties, id: '900 a', type: 'Off-street', nameEn: ' Test  Quarter' }),
  ),
  'upper-case field names': zoneFile({
    ...clean,
    properties: Object.fromEntries(
      Object.entries(clean.properties).map(([name, value]) => [name.toUpperCase(), value]),
    ),
  }),
  heights: zoneFile(
    zoneFeature(clean.properties, polygon(ring.map((position) => [...position, 0]))),
  ),
  'UTF-16 and its mark': Buffer.from(`\uFEFF${zoneFile(clean)}`, 'utf16le'),
  'one feature and no collection': JSON.stringify(clean),
  'a GeometryCollection': zoneFile({
    ...clean,
    geometry: { type: 'GeometryCollection', geometries: [clean.geometry] },
  }),
  'KML in it': `<kml><Placemark><ExtendedData>${Object.entries(clean.properties)
    .map(([name, value]) => `<Data name="${name}"><value>${value}</value></Data>`)
    .join('')}</ExtendedData><Polygon><outerBoundaryIs><LinearRing>
    <coordinates>${ring.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`,
  'a MultiPolygon': zoneFile({
    ...clean,
    geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
  }),
};

test.each(Object.entries(variants))(
  'a file with %s reads as the clean one does',
  async (_, content) => {
    const { records, problems } = await parse(content);
    expect({ records, problems }).toEqual({
      records: (await parse(zoneFile(clean))).records,
      problems: [],
    });
  },
);

test.each(['1,250', '1 250', '1\u202F250', '١٬٢٥٠'])('%s spaces are 1250', async (capacity) => {
  const { records } = await parse(zoneFile(zoneFeature({ capacity })));
  expect(records).toMatchObject([{ capacity: 1250 }]);
});

test.each([
  [zoneFeature({ nameAr: null }), '“Name in Arabic” is missing'],
  [zoneFeature({ nameAr: '???????' }), '“Name in Arabic” is garbled'],
  [
    zoneFeature({}, polygon(ring.map(([east, north]) => [east + 0.1, north + 0.25]))),
    'over the border',
  ],
  [zoneFeature({ type: 'garage' }), '“Type” must be one of street, offStreet, not "garage"'],
  [zoneFeature({ ratePerHour: 3.155 }), '“Hourly rate” must be dirhams'],
  [zoneFeature({ ratePerHour: true }), '“Hourly rate” must be dirhams'],
  [zoneFeature({ capacity: '80,000' }), '“Spaces” must be a whole number'],
  [
    zoneFeature({ tariff: 'Q', ratePerHour: '', maxMinutes: null }),
    'Q, which is not a tariff in force',
  ],
  [
    zoneFeature({ tariff: 'A', maxMinutes: null }),
    '“Hourly rate” cannot be given together with “Tariff”',
  ],
  [zoneFeature({ maxMinutes: 15 }), '“Longest stay” must be a whole number from 30'],
  [zoneFeature({}, { type: 'Point', coordinates: ring[0] }), '“Geometry” must be a Polygon'],
  [
    zoneFeature({}, polygon(ring.slice(0, -1))),
    '“Geometry” has a ring that does not end where it starts',
  ],
  [
    zoneFeature({}, polygon(ring.map((position) => position.toReversed()))),
    'longitude and latitude are swapped',
  ],
  [
    zoneFeature({}, polygon(ring.map(() => [497_000, 2_790_000]))),
    'coordinates must be WGS 84 degrees',
  ],
])('a problem names its feature and field (%#)', async (feature, message) => {
  const { records, problems } = await parse(zoneFile(zoneFeature({ id: '1A' }), feature));
  expect(records).toEqual([]);
  expect(problems).toEqual([
    { en: expect.stringMatching(/^Feature 2 \(900A\): /), ar: expect.stringMatching(/^العنصر 2 /) },
  ]);
  expect(problems[0].en).toContain(message);
});

test('fields that are not used are accepted, and listed', async () => {
  expect(await parse(zoneFile(zoneFeature({ fid: 7, paidHours: '08:00-22:00' })))).toMatchObject({
    records: [{ id: '900A' }],
    columns: { unused: ['fid', 'paidHours'] },
    remarks: [{ en: expect.stringContaining('paid around the clock') }],
  });
});

test('a feature’s own id is the code only when that is chosen', async () => {
  const file = zoneFile({ ...zoneFeature({ id: undefined, OBJECTID: 1 }), id: 7 });
  expect((await parse(file)).problems).toMatchObject([
    { en: 'No column gives “Code”. Choose one.' },
  ]);
  expect((await parse(file, 'id=feature id')).records).toMatchObject([{ id: '7' }]);
});

test('a workbook updates zones under its own headings, and a code that is no zone’s is one problem', async () => {
  const [stored] = (await parse(zoneFile(clean))).records;
  const update = async (...rows: unknown[][]) =>
    parseZoneFile(
      { bytes: Buffer.from(await writeXlsx({ sheets: [{ name: 'Zones', rows }] })) },
      { tariffs: new Map(), zones: new Map([[stored.id, stored]]) },
    );
  const headings = ['Zone Code', 'No. of Spaces', 'Rate per hour (AED)', 'Max stay (min)'];

  expect((await update(['Zones, 2030'], [], headings, ['900 a', 70, 4.5, 120])).records).toEqual([
    { ...stored, capacity: 70, rateFilsPerHour: 450, maxMinutes: 120 },
  ]);
  expect((await update(['رمز المنطقة', 'عدد المواقف'], ['900A', '٧٠'])).records).toEqual([
    { ...stored, capacity: 70 },
  ]);
  expect((await update(headings, ['900A', 70, 4, 120], ['Total', 70])).problems).toMatchObject([
    { en: expect.stringMatching(/^Row 3 \(TOTAL\): “Code” is not that of any zone/) },
  ]);
});

test('two features with one code are refused', async () => {
  expect((await parse(zoneFile(clean, zoneFeature({ id: '900-a' })))).problems).toMatchObject([
    {
      en: 'Feature 2 (900A): “Code” is already used by feature 1.',
      ar: expect.stringContaining('الحقل «الرمز» مستخدم'),
    },
  ]);
});

test('any value in any place gives a zone or a problem, never a crash', async () => {
  const field = fc.constantFrom(...Object.keys(clean.properties));
  await fc.assert(
    fc.asyncProperty(field, fc.jsonValue(), async (name, value) => {
      for (const feature of [
        value,
        { ...clean, properties: value },
        { ...clean, geometry: value },
        zoneFeature({ [name]: value }),
      ]) {
        const { records, problems } = await parse(zoneFile(feature));
        expect(records).toHaveLength(problems.length > 0 ? 0 : 1);
      }
    }),
  );
});
