import { isOpenAt } from '@city/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { parseLocationFile } from './parse-location-file.ts';
import { readOpeningHours } from './read-opening-hours.ts';

const HEADER = 'name_en,name_ar,lat,lng,hours';
const CLEAN = `${HEADER}\nCreek,الخور,25.25,55.3,24/7\n`;
const parse = (content: string | Buffer) => parseLocationFile(Buffer.from(content), 'kiosk');
const clean = await parse(CLEAN);

test('a clean file gives its locations', () => {
  expect(clean.records).toMatchObject([
    {
      category: 'kiosk',
      name: { en: 'Creek', ar: 'الخور' },
      point: { latitude: 25.25, longitude: 55.3 },
    },
  ]);
});

test.each([
  ['semicolons and decimal commas', 'name_en;name_ar;lat;lng;hours\r\nCreek;الخور;25,25;55,3;24/7'],
  ['exponents', `${HEADER}\nCreek,الخور,2.525E+01,5.53E+01,24/7`],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'other headings',
    'Longitude, LATITUDE ,Name,Name (AR),Opening Hours,Phone\n55.3,٢٥٫٢٥, Creek ,الخور,24/7,800',
  ],
  ['a title and empty rows', `Kiosks, 2030\n\n${CLEAN.replace('\n', '\n,,,,\n\n')}\n \n`],
  [
    'a workbook',
    await writeWorkbook([
      ['Kiosks'],
      [],
      HEADER.split(','),
      ['Creek', 'الخور', 25.250000000001, '55,3', '24/7'],
    ]).toBuffer(),
  ],
  [
    'GeoJSON',
    JSON.stringify({
      type: 'FeatureCollection',
      features: [
        {
          properties: { NAME: 'Creek', 'name:ar': 'الخور', opening_hours: '24/7' },
          geometry: { type: 'Point', coordinates: [55.3, 25.25] },
        },
      ],
    }),
  ],
  [
    'KML',
    `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Folder><Placemark>
      <name>Creek</name><Point><coordinates> 55.3,25.25,0 </coordinates></Point><ExtendedData>
      <Data name="name_ar"><value>الخور</value></Data><Data name="hours"><value>24/7</value></Data>
      </ExtendedData></Placemark></Folder></kml>`,
  ],
])('%s gives the same', async (_, content) => {
  expect(await parse(content)).toEqual(clean);
});

test.each([
  ['Far,,51.5,-0.1,', /^Row 4: .*outside Dubai/],
  ['Swapped,,55.3,25.25,', /^Row 4: .*swapped/],
  ['Lost,?????,25.25,55.3,', /^Row 4: nameAr is garbled/],
  [`Twice,${Buffer.from('الخور').toString('latin1')},25.25,55.3,`, /^Row 4: nameAr is garbled/],
  [Buffer.from('Windows,\xC7\xE1\xCE,25.25,55.3,', 'latin1'), /^Row 4: nameAr is garbled/],
  [',,25.25,55.3,', /^Row 4: nameEn is missing/],
  ['Vague,,north,55.3,', /^Row 4: lat must be degrees/],
  ['Split,,25.25,55.3,Mon 08:00-12:00, 14:00-18:00', /Row 4 has more cells/],
  ['"Open,,25.25,55.3,', /Row 4: Quoted field unterminated/],
  ['Creek,,25.25,55.3,', /listed twice/],
])('the row %s is refused with its cause', async (row, cause) => {
  expect(await parse(Buffer.concat([Buffer.from(`${CLEAN}\n`), Buffer.from(row)]))).toEqual({
    records: [],
    problems: [{ en: expect.stringMatching(cause), ar: expect.stringMatching(/^\p{sc=Arabic}/u) }],
  });
});

test('branches that share a name stay apart', async () => {
  const { records } = await parse(`${CLEAN}Creek,,25.26,55.3,`);
  expect(new Set(records.map(({ id }) => id)).size).toBe(2);
});

test('any damage gives either locations or problems', async () => {
  const start = fc.constantFrom('', 'PK\x03\x04', '{', '<kml>', CLEAN);
  await fc.assert(
    fc.asyncProperty(start, fc.string({ unit: 'binary' }), async (head, tail) => {
      const { records, problems } = await parse(head + tail);
      expect(records.length > 0).not.toBe(problems.length > 0);
    }),
  );
});

// 7 January 2030 is a Monday.
test.each([
  ['Mon–Wed, Sun 10:00–22:00; Thu–Sat 10:00–23:00', '10T22:30', '13T22:00'],
  ['10:00–22:00 all 7 days', '13T10:00', '13T09:59'],
  ['Sunday to Thursday: 7:30 AM - 2.30 pm', '10T14:29', '11T10:00'],
  ['Mo-Fr 08:00-12:00,16:00-20:00, Sa 08:00-12:00', '11T16:00', '12T16:00'],
  ['Daily 9am-12am; Fri closed', '10T23:59', '11T10:00'],
  ['Sun 18:00-02:00', '07T01:59', '13T01:00'],
  ['Mon open 24 hours', '07T00:00', '08T00:00'],
])('%s is open on the %s and shut on the %s', (written, open, shut) => {
  const hours = { schedule: readOpeningHours(written), closures: [] };
  expect([open, shut].map((time) => isOpenAt(hours, `2030-01-${time}+04:00`))).toEqual([
    true,
    false,
  ]);
});

test.each([
  'By appointment',
  '9-5',
  '9:00-5:00',
  '08:00-22:00 except in Ramadan',
  'Mon 08:00-25:00',
  ';',
])('the hours "%s" are not guessed at', (written) => expect(readOpeningHours(written)).toBeNull());
