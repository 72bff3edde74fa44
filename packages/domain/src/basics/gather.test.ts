import { expect, test } from 'vitest';
import { gather } from './gather.ts';

test('lists are joined in order, and records by key', () => {
  expect(
    gather([{ list: [1], record: { a: 1 } }, {}, { list: [2, [3]], record: { b: 2 } }]),
  ).toEqual({ list: [1, 2, [3]], record: { a: 1, b: 2 } });
});

test('a key that two features declare is a mistake', () => {
  expect(() => gather([{ record: { a: 1 } }, { record: { a: 2 } }])).toThrow('a is declared twice');
});
