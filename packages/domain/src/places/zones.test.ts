import { expect, test } from 'vitest';
import { destinationIn, metresOutside } from './whereabouts.ts';
import { createZoneSearch } from './zones.ts';

const search = createZoneSearch([
  { id: 'Z318', name: { en: 'Karama Market', ar: 'سوق الكرامة' } },
  { id: '318AP', name: { en: 'Al Karama', ar: 'الكرامة' } },
  { id: '318A', name: { en: 'Al Karama', ar: 'الكرامة' } },
  { id: '337A', type: 'offStreet', name: { en: "Zaa'beel Second", ar: 'أم زعبيل' } },
]);

test.each([
  ['٣١٨ a', ['318A', '318AP']],
  ['318', ['318AP', '318A', 'Z318']],
  ['al-karama', ['318AP', '318A']],
  ['سوق الكرامه', ['Z318']],
  ['ام زعبيل', ['337A']],
  ['zaabeel', ['337A']],
  ['zone 337', ['337A']],
  ['المنطقة ٣٣٧', ['337A']],
  ['Z318, Karama', ['Z318']],
  ['market karama', ['Z318']],
  ['nowhere', []],
])('searching for %s finds %j', (typed, ids) => {
  expect(search(typed).map(({ id }) => id)).toEqual(ids);
});

test.each([
  ['', ['337A']],
  ['3', ['337A']],
  ['Z318', ['Z318']],
])('among car parks, searching for "%s" finds %j', (typed, ids) => {
  expect(search(typed, 'offStreet').map(({ id }) => id)).toEqual(ids);
});

const square = (west: number) =>
  [
    [0, 0],
    [0.002, 0],
    [0.002, 0.002],
    [0, 0.002],
    [0, 0],
  ].map(([east, north]) => [west + east, 25.07 + north]);

const inTowers = createZoneSearch(
  [55.14, 55.143, 55.16].map((west, n) => ({
    id: `Z${n}`,
    name: { en: 'Towers', ar: 'الأبراج' },
    otherNames: n === 2 ? ['JLT'] : [],
    polygon: { type: 'MultiPolygon', coordinates: [[square(west)]] },
  })),
  [
    {
      name: { en: 'Lake Opticians', ar: 'نظارات البحيرة' },
      point: { longitude: 55.144, latitude: 25.071 },
    },
  ],
);

test('a zone is found by its other names', () => {
  expect(inTowers('j.l.t. parking')).toMatchObject([{ id: 'Z2' }]);
});

test.each(['parking near lake opticians', 'قرب نظارات البحيره'])(
  '"%s" finds the zones within a walk, nearest first',
  (typed) => {
    expect(inTowers(typed)).toMatchObject([
      { id: 'Z1', near: { en: 'Lake Opticians' } },
      { id: 'Z0' },
    ]);
  },
);

test('directions to a zone in two parts lead to one of them, and not between', () => {
  const outline = { type: 'MultiPolygon', coordinates: [[square(55.14)], [square(55.16)]] };
  expect(metresOutside(outline, destinationIn(outline))).toBe(0);
});

test.each(['trade centre', 'trade centr', 'trade cente'])('"%s" finds Trade Center', (typed) => {
  const zones = [{ id: '335A', name: { en: 'Trade Center First', ar: 'المركز التجاري الأولى' } }];
  expect(createZoneSearch(zones)(typed)).toEqual(zones);
});
