import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const FOLDER = 'apps/server/src/platform/database/migrations';

const released = readFileSync('test/releases/migrations.sha256', 'utf8')
  .trim()
  .split('\n')
  .map((line) => line.split('  ').reverse());

test.each(released)('%s is as it was released', (name, checksum) => {
  expect(hash('sha256', readFileSync(`${FOLDER}/${name}`))).toBe(checksum);
});

test('every later migration is named by its date', () => {
  const later = readdirSync(FOLDER).filter((file) => !released.some(([name]) => name === file));
  expect(later.filter((name) => !/^20\d\d-\d\d-\d\d-[a-z\d-]+\.sql$/.test(name))).toEqual([]);
});
