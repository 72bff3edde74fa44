import { expect, test } from 'vitest';
import { linkTo } from './links.ts';

test('a link fills its path, adds the rest as a query, and keeps text as text', () => {
  expect(linkTo('/parking/sessions/:id/extend', { id: 'a/b', minutes: 30 })).toBe(
    '/parking/sessions/a%2Fb/extend?minutes=30',
  );
  expect(linkTo('/parking/start', { zone: 'Z&1', vehicle: undefined })).toBe(
    '/parking/start?zone=Z%261',
  );
});
