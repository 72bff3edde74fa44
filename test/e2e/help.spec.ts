import { randomUUID } from 'node:crypto';
import { texts as cases } from '../../apps/console/src/features/cases/texts.ts';
import { texts as agentTexts } from '../../apps/console/src/features/help/texts.ts';
import { texts as enforcement } from '../../apps/console/src/features/enforcement/texts.ts';
import { texts as payments } from '../../apps/console/src/features/payments/texts.ts';
import { commonTexts } from '../../apps/console/src/ui/common-texts.ts';
import { problemTexts } from '../../apps/mobile/src/features/help/problem-texts.ts';
import { texts } from '../../apps/mobile/src/features/help/texts.ts';
import { newDriver } from '../support/drivers.ts';
import { newPatrol } from '../support/patrol.ts';
import { signInAsStaff } from '../support/staff.ts';
import { expect, test } from './support/fixtures.ts';

test('help: from a receipt to an agent’s partial refund and reply @bilingual', async ({
  app,
  city,
  desk,
}) => {
  const [t, words, { money }] = [app.t(texts), desk.t(agentTexts), app.format];
  const driver = await newDriver(city);
  await driver.buy(driver.parking(90), 'decline');
  const { id } = await driver.buy(driver.parking(90));
  await (
    await newPatrol(city)
  )(driver.vehicle.plate, 'Z118');

  await app.enter(driver.key, `/documents/receipt/${id}`);
  await app.text(app.t(problemTexts).title).click();
  await expect(
    app.text(app.t({ en: 'was declined, and took nothing', ar: 'رُفضت محاولة' })),
  ).toBeVisible();
  await app.inspect('help-records');
  await app.button(t.write).click();
  await app.role('textbox', t.message).fill('The bay was closed after half an hour.');
  await app.inspect('help-write');
  await expect.poll(() => app.storedKeys()).toContain('help.new');
  await app.page.reload();
  await expect(app.role('textbox', t.message)).toHaveValue(/half an hour/);
  await app.button(t.send).click();
  await expect(app.text(t.willNotify)).toBeVisible();

  const [common, queue] = [desk.t(commonTexts), desk.t(cases)];
  await desk.enter('support', '/statement');
  await desk.role('link', common.startAgain).click();
  await desk.role('searchbox').fill('+971 50 123 4567');
  await desk.press('Enter');
  await expect(desk.text(words.noContactSearch)).toBeVisible();
  await desk.open('/requests/cut-short?search=nobody');
  await expect(desk.role('alert')).toContainText(common.noRecord);
  await desk.button(queue.clearFilters).click();
  await desk.role('link', /H-/).click();
  await desk.button(words.refund).click();
  await desk.field(desk.t(payments).amountToRefund).fill('4');
  await desk.field(desk.t(payments).reason).fill('Roadworks');
  await desk.page.reload();
  await desk.button(words.refund).click();
  await expect(desk.field(desk.t(payments).amountToRefund)).toHaveValue('4');
  await desk.inspect('console-agent-refund');
  await desk.button(desk.t(payments).refundAmount(money(400))).click();
  await expect(desk.role('dialog')).toBeHidden();
  await desk.field(words.reply).fill('Sorry about that. We are returning AED 4.');
  await desk.inspect('console-request');
  await desk.button(words.send).click();
  await expect(desk.role('link', /H-/)).toBeHidden();

  await desk.open('/desk');
  await desk.role('searchbox').fill('d 12345');
  await desk.press('Enter');
  await desk.button(words.wasCovered).click();
  await expect(desk.role('alert')).toContainText(desk.t(enforcement).notCovered);
  await desk.inspect('console-desk');

  await app.open('/notifications');
  await app.button(/H-/).click();
  await expect(app.text('We are returning AED 4.')).toBeVisible();
  await app.inspect('help-thread');
  expect((await driver.call('GET /v1/history')).entries[0].refunds).toMatchObject([
    { amountFils: 400 },
  ]);

  await app.open('/services');
  await app.role('searchbox').fill(app.t({ en: 'help', ar: 'مساعدة' }));
  await app.button(app.t({ en: /^Help/, ar: /^المساعدة/ })).click();
  await expect(app.button(/800/)).toBeVisible();
  await app.inspect('help');
  await app.button(app.t({ en: /charged twice/, ar: /مرتين/ })).click();
  await app.inspect('help-answer');
});

test('an agent’s reply outlasts a slow answer, a lost one and a colleague, and goes once @bilingual', async ({
  city,
  desk,
}) => {
  const t = desk.t(agentTexts);
  const { call } = await newDriver(city);
  const write = () =>
    call('PUT /v1/help/requests/:id', {
      params: { id: randomUUID() },
      body: { text: 'Help', fileIds: [] },
    });
  const [first, , third] = [await write(), await write(), await write()];
  const params = { id: third.id };
  const open = async ({ reference }) => {
    await desk.role('link', new RegExp(reference)).click();
    await expect(desk.role('article', reference)).toBeVisible();
  };
  const box = desk.field(t.reply);

  await desk.enter('support', `/requests/${first.id}`);
  await box.fill('Done');
  const release = await desk.hold('**/reply', () => desk.button(t.send).click());
  await open(third);
  await open(first);
  await expect(box).not.toBeEditable();
  await open(third);
  await release();
  await expect(desk.role('link', new RegExp(first.reference))).toBeHidden();
  await box.fill('My answer');
  await expect(desk.role('article', third.reference)).toBeVisible();

  const colleague = await signInAsStaff(city, 'supervisor');
  await colleague.call('POST /v1/staff/requests/:id/reply', {
    params,
    body: { version: 1, text: 'Their answer', isFinal: true },
  });
  await desk.button(t.send).click();
  await expect(desk.field(t.unsent)).toBeVisible();
  await desk.page.reload();
  await expect(desk.field(t.unsent)).toHaveValue('My answer');
  await desk.inspect('console-unsent-reply');

  const writeAgain = async (text: string) => {
    await call('POST /v1/help/requests/:id/messages', {
      params,
      body: { messageId: randomUUID(), text },
    });
    await desk.page.reload();
  };
  await writeAgain('And another thing');
  await desk.loseReply('**/reply');
  await desk.button(t.send).click();
  await expect(desk.role('alert')).toBeVisible();
  await writeAgain('Thank you');
  await expect(box).toHaveValue('');
  await expect(desk.text('My answer')).toBeVisible();
});
