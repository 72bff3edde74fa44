import { keepReferencesWhole } from './keep-references-whole.tsx';

test('only a reference’s hyphens are joined, and none in text that can be copied', () => {
  const text = 'A read-only copy of RP-6C3R-HXX4 and R-10000001.';
  expect(keepReferencesWhole(text)).toBe(
    'A read-only copy of RP-\u20606C3R-\u2060HXX4 and R-\u206010000001.',
  );
  expect(keepReferencesWhole(text, true)).toBe(text);
});
