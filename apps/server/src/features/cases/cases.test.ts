import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cityForFile, signIn } from '../../../../../test/support/index.ts';
import { newOfficer } from '../../../../../test/support/permits.ts';
import { fileCase, recordStep } from './index.ts';

const city = await cityForFile();

test('the queue pages oldest first, filters, counts, and keeps its place while cases are decided', async () => {
  const [{ profile }, officer, now] = [
    await signIn(city),
    await newOfficer(city),
    city.clock.now(),
  ];
  const ids = Array.from({ length: 60 }, () => randomUUID());
  for (const [index, id] of ids.entries()) {
    const category = index % 20 === 0 ? 'senior' : 'resident';
    await fileCase(city.db, {
      id,
      kind: 'permit',
      category,
      userId: profile.id,
      status: 'submitted',
      now,
      searchTerms: [],
    });
  }
  const listed = async (query) => (await officer.queue(query)).cases.map(({ id }) => id);

  const { nextCursor: cursor } = await officer.queue();
  expect(await listed({})).toEqual(ids.slice(0, 25));
  for (const id of [ids[0], ids[24]])
    await recordStep(city.db, id, { status: 'rejected', now, queue: 'leave' });
  await recordStep(city.db, ids[1], { status: 'underReview', now, staffId: officer.id });

  expect(await listed({ cursor })).toEqual(ids.slice(25, 50));
  expect(await listed({ category: 'senior' })).toEqual([ids[20], ids[40]]);
  expect(await listed({ view: 'decided' })).toEqual([ids[24], ids[0]]);
  expect(
    await officer.call('GET /v1/staff/queues/:kind/counts', { params: { kind: 'permit' } }),
  ).toEqual({ waiting: 58, mine: 1 });
});
