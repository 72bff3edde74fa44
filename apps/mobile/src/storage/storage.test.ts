import { createTestDevice } from '../../../../test/screens/test-device.tsx';
import { createStorage, defineCopy, defineRecord } from './index.ts';

test('a change of format drops the saved answers, and keeps what cannot be read again', async () => {
  const device = createTestDevice();
  const storage = createStorage(device);
  const [copy, draft] = [defineCopy('home'), defineRecord('user', 'draft')];
  await device.localDatabase.set('format', '0');
  await storage.write(copy, { data: {}, readAtMs: 1 });
  await storage.write(draft, 'typed');

  await storage.prepare();
  expect([await storage.read(copy), await storage.read(draft)]).toEqual([undefined, 'typed']);
});

test('too many saved answers lose their older half', async () => {
  const storage = createStorage(createTestDevice());
  await storage.prepare();
  for (let n = 500; n > 0; n--) await storage.write(defineCopy(`${n}`), { data: {}, readAtMs: n });

  await storage.prepare();
  expect(await storage.read(defineCopy('250'))).toBeUndefined();
  expect(await storage.read(defineCopy('251'))).toBeDefined();
});
