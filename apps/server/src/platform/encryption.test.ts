import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEncryption } from './encryption.ts';

const [ours, theirs] = [createEncryption('a'.repeat(32)), createEncryption('b'.repeat(32))];

test('any text comes back, and is never stored the same way twice', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const stored = ours.encrypt(text, 'owner');
      expect(ours.decrypt(stored, 'owner')).toBe(text);
      expect(ours.encrypt(text, 'owner')).not.toEqual(stored);
    }),
  );
});

test('another key or another owner cannot read it', () => {
  const stored = ours.encrypt('token', 'owner');
  expect(() => theirs.decrypt(stored, 'owner')).toThrow('unable to authenticate');
  expect(() => ours.decrypt(stored, 'stranger')).toThrow('unable to authenticate');
  expect(theirs.fingerprint('token')).not.toBe(ours.fingerprint('token'));
});
