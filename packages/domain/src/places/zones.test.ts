import { expect, test } from 'vitest';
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
