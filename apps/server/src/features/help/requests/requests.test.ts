import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SAMPLE_PDF, uploadFile } from '../../../../../../test/support/files.ts';
import { fineOrder, newOwner } from '../../../../../../test/support/fines.ts';
import { cityForFile, newDriver, runAdmin } from '../../../../../../test/support/index.ts';
import { signInAsStaff } from '../../../../../../test/support/staff.ts';

const city = await cityForFile();
const agent = await signInAsStaff(city, 'support');
const plain = (text: string) => text.replaceAll('\u00A0', ' ');

const write = ({ call }, body = {}, id = randomUUID()) =>
  call('PUT /v1/help/requests/:id', {
    params: { id },
    body: { text: 'Help', fileIds: [], ...body },
  });
const add = ({ call }, { id }, messageId = randomUUID()) =>
  call('POST /v1/help/requests/:id/messages', {
    params: { id },
    body: { messageId, text: 'More' },
  });
const reply = ({ id }, version: number, isFinal = true, messageId?: string) =>
  agent.call('POST /v1/staff/requests/:id/reply', {
    params: { id },
    body: { version, messageId, text: 'Done', isFinal },
  });

test('the answers quote today’s figures', async () => {
  await (
    await signInAsStaff(city, 'administrator')
  ).call('PATCH /v1/staff/fees', { body: { vehicleTestFeeFils: 18_150 } });
  const { answers, helpline } = await (await newDriver(city)).call('GET /v1/help');
  expect(helpline).toBe(city.settings.HELPLINE_NUMBER);
  expect(JSON.stringify(answers)).toContain('181.50');
});

test('our records tell a charge from a declined try, and say when a refund goes', async () => {
  const { buy, parking, call } = await newDriver(city);
  await buy(parking(90), 'decline');
  await city.clock.advance(2);
  const paid = await buy(parking(90));
  await runAdmin(city, 'refund', paid.receiptRef, '--amount', '1');
  for (const id of [paid.id, paid.deliveredId]) {
    const { findings } = await call('GET /v1/help/records/:id', { params: { id } });
    expect(findings.map(({ en }) => plain(en))).toEqual([
      'One charge of AED 6.00, on 7 Jan 2030, 09:02.',
      'AED 1.00 goes back to your card on 8 Jan 2030. Your bank can take some days to show it.',
      'The attempt of AED 6.00 on 7 Jan 2030, 09:00 was declined, and took nothing.',
      'Dubai D 12345 is covered in zone Z214 for 7 Jan 2030, 09:02 – 10:32.',
    ]);
  }
});

test('a request from a receipt for two fines is about both, and one from a fine about that one', async () => {
  const owner = await newOwner(city);
  const fines = [await owner.fine('speeding'), await owner.fine('overstay')];
  const payment = await owner.buy(fines.map(fineOrder));

  const { about } = await write(owner, { recordId: payment.id });
  expect(about).toMatchObject({
    title: { en: 'One payment for 2 items' },
    link: `/documents/receipt/${payment.id}`,
  });
  expect(about.findings.map(({ en }) => plain(en))).toEqual([
    expect.stringMatching(/^One charge of AED 440.00/),
    expect.stringContaining(`Fine ${fines[0].number}: A fine of AED 320.00`),
    expect.stringContaining(`Fine ${fines[1].number}: A fine of AED 120.00`),
  ]);
  const single = await write(owner, { recordId: fines[1].id });
  expect(single.about.title.en).toBe(`Fine ${fines[1].number}`);
});

test('a reply keeps the id that it was sent with, and is not added again after the user has written', async () => {
  const driver = await newDriver(city);
  const [request, id] = [await write(driver), randomUUID()];
  await reply(request, 1, true, id);
  await add(driver, request);
  await reply(request, 3, true, id);

  expect(await driver.call('GET /v1/help/requests/:id', { params: request })).toMatchObject({
    messages: [{ text: 'Help' }, { id, text: 'Done' }, { text: 'More' }],
  });
});

test('a reply that is sent again after a lost answer reaches the user once', async () => {
  const driver = await newDriver(city);
  const request = await write(driver);
  await reply(request, 1, false);
  await reply(request, 2);

  expect(await driver.call('GET /v1/help/requests/:id', { params: request })).toMatchObject({
    status: 'answered',
    messages: [{ text: 'Help' }, { text: 'Done' }],
  });
  expect((await driver.call('GET /v1/notifications')).notifications).toHaveLength(1);
});

test('a request is filed once, with its record and files, and a reply notifies', async () => {
  const driver = await newDriver(city);
  const [session, file, id] = [
    await driver.park(60),
    await uploadFile(city, driver, SAMPLE_PDF),
    randomUUID(),
  ];
  const body = { text: 'My ID is 784-1990-1234567-1', recordId: session.id, fileIds: [file.id] };
  const request = await write(driver, body, id);
  expect(await write(driver, body, id)).toEqual(request);
  expect(request).toMatchObject({
    reference: expect.stringMatching(/^H-/),
    status: 'received',
    about: { link: `/parking/sessions/${session.id}` },
    files: [file],
    messages: [{ text: 'My ID is 784-••••-•••••••-•' }],
  });

  await reply(request, 1);
  await expect(reply(request, 1)).rejects.toMatchObject({ code: 'caseChanged' });
  expect(await driver.call('GET /v1/help/requests/:id', { params: { id } })).toMatchObject({
    status: 'answered',
    messages: [{}, { isFromStaff: true, text: 'Done' }],
  });
  expect((await driver.call('GET /v1/notifications')).notifications).toMatchObject([
    { link: `/help/requests/${id}` },
  ]);
});

test('a further message is added once, must be read before a reply, and reopens an answered request', async () => {
  const driver = await newDriver(city);
  const [request, messageId] = [await write(driver), randomUUID()];
  await add(driver, request, messageId);
  expect((await add(driver, request, messageId)).messages).toHaveLength(2);
  await expect(reply(request, 1)).rejects.toMatchObject({ code: 'caseChanged' });
  await reply(request, 2);
  await add(driver, request);
  const { cases } = await agent.call('GET /v1/staff/desk/queues/:kind', {
    params: { kind: 'request' },
    query: { view: 'waiting' },
  });
  expect(cases).toContainEqual(expect.objectContaining({ id: request.id, assignee: null }));
});

test('each stated limit is kept', async () => {
  const driver = await newDriver(city);
  for (const text of [' \n', 'x'.repeat(2001)])
    await expect(write(driver, { text })).rejects.toMatchObject({ code: 'messageUnfit' });
  const [request] = await Array.fromAsync({ length: 5 }, () => write(driver));
  await expect(write(driver)).rejects.toMatchObject({ code: 'tooManyHelpRequests' });
  await Array.fromAsync({ length: 19 }, () => add(driver, request));
  await expect(add(driver, request)).rejects.toMatchObject({ code: 'threadFull' });
});

test('an answered request goes after its retention period, and an open one stays', async () => {
  const driver = await newDriver(city);
  const file = await uploadFile(city, driver, SAMPLE_PDF);
  const [answered, open] = [await write(driver, { fileIds: [file.id] }), await write(driver)];
  await reply(answered, 1);
  for (const days of [366, 3]) await city.pass(days * 24 * 60);
  const left = await city.db
    .selectFrom('help_messages')
    .select('request_id as id')
    .where('request_id', 'in', [answered.id, open.id])
    .execute();
  expect(left).toEqual([{ id: open.id }]);
  expect(
    await city.db.selectFrom('files').select('id').where('id', '=', file.id).execute(),
  ).toEqual([]);
});
