import { dirname } from 'node:path';
import { expect, test } from 'vitest';
import { writeTemporaryFile } from '../test/support/admin.ts';
import { checkBundledSources } from './production-only.ts';

const check = async (...sources: string[]) =>
  checkBundledSources(
    dirname(await writeTemporaryFile(JSON.stringify({ sources }), 'bundle.js.map')),
  );

test('a bundle of the product and its libraries passes', async () => {
  expect(await check('/apps/mobile/index.ts', '/node_modules/library/dev/index.js')).toBe(1);
});

test.each(['/dev/mobile/index.ts', '../../dev/stand-ins/people.ts'])(
  '%s fails the build',
  async (source) => {
    await expect(check('/apps/mobile/index.ts', source)).rejects.toThrow('holds development code');
  },
);

test('a build whose sources cannot be read fails too', async () => {
  await expect(check()).rejects.toThrow('cannot be checked');
});
