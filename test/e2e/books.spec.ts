import { readFile } from 'node:fs/promises';
import { texts as books } from '../../apps/console/src/features/books/texts.ts';
import { texts as overview } from '../../apps/console/src/features/overview/texts.ts';
import { texts as payments } from '../../apps/console/src/features/payments/texts.ts';
import { texts as documents } from '../../apps/mobile/src/features/documents/texts.ts';
import { texts as history } from '../../apps/mobile/src/features/history/texts.ts';
import { TITLES } from '../../apps/server/src/features/documents/texts.ts';
import { linkToll } from '../support/account-holders.ts';
import { newDriver } from '../support/drivers.ts';
import { expect, test } from './support/fixtures.ts';

test('month close: a partial refund has the same figures in History, its credit note and the statement @bilingual', async ({
  app,
  desk,
  city,
  context,
}) => {
  const [t, money, mine] = [books, payments, history].map(desk.t);
  const aed = app.format.money;
  const driver = await newDriver(city);
  const { id, receiptRef } = await driver.buy(driver.parking(90));
  await driver.buy(await linkToll(driver));

  await desk.enter('supervisor');
  await expect(desk.role('heading', desk.t(overview).overview)).toBeVisible();
  await expect(desk.role('region', t.takings).getByRole('row').last()).toContainText(aed(600));
  await expect(desk.page.locator('.recharts-bar-rectangle path')).toHaveCount(2);
  await expect(desk.role('main').locator('a[href="/permits"]')).toBeVisible();
  await desk.inspect('console-overview');

  await desk.open(`/payments?reference=${receiptRef}`);
  await desk.button(money.refundPart).click();
  await desk.field(money.amountToRefund).fill('3.5');
  await desk.field(money.reason).fill('The bay was blocked');
  await desk.page.reload();
  await desk.button(money.refundPart).click();
  await expect(desk.field(money.amountToRefund)).toHaveValue('3.5');
  await desk.inspect('console-refund-part');
  await desk.button(money.refundAmount(aed(350))).click();
  await expect(desk.text(money.dueOn(app.format.date('2030-01-08')))).toBeVisible();
  await expect(desk.role('dialog')).toBeHidden();

  await app.enter(driver.key, `/documents/receipt/${id}`);
  await expect(app.text(mine.sentOn(app.format.date('2030-01-08')))).toBeVisible();
  await app.inspect('receipt');

  await city.clock.advance(24 * 60);
  await expect
    .poll(async () => (await driver.call('GET /v1/history')).entries[1].refunds[0].creditNoteRef)
    .toBeTruthy();
  await app.open('/history');
  await expect(app.text(aed(5250))).toBeVisible();
  await app.inspect('history-refund');
  await expect.poll(() => app.storedKeys('city-transport-files', 'files')).toContain('Credit-note');
  await expect(app.page.locator('head script[src]')).toHaveCount(0);
  await context.setOffline(true);
  await app.text(mine.returned(aed(350))).click();
  await expect(app.role('heading', app.t(TITLES.taxCreditNote))).toBeVisible();
  for (const fils of [350, 600, 250, 17]) await expect(app.text(aed(fils))).toBeVisible();
  await app.inspect('credit-note');
  await app.button(app.t(documents).originalReceipt).click();
  await expect(app.text(aed(29))).toBeVisible();

  await city.clock.advance(25 * 24 * 60);
  await desk.page.context().clearCookies();
  await desk.enter('finance', '/statement?month=2030-01');
  await expect(async () => {
    await desk.page.reload();
    await expect(desk.text(t.closed)).toBeVisible({ timeout: 2000 });
    await expect(desk.role('region', t.bank)).toContainText(t.of(2, 2), { timeout: 100 });
  }).toPass();
  await expect(desk.role('row', /Z214/).getByRole('cell')).toContainText(
    [600, 350, 250, 12].map(aed),
  );
  await expect(desk.role('region', t.bank)).toContainText(t.agrees + aed(5250));
  await expect(desk.role('region', t.rewards)).toContainText(`${t.rewardsGiven}0`);
  await desk.inspect('console-statement');
  const [file] = await Promise.all([
    desk.page.waitForEvent('download'),
    desk.button(t.creditNotes).click(),
  ]);
  expect(await readFile(await file.path(), 'utf8')).toContain(`3.50,5,0.17,3.33,${receiptRef}`);

  await desk.role('link', money.payments).click();
  await expect(desk.text(money.noDifferences)).toBeVisible();
  await desk.role('searchbox').fill(receiptRef);
  await expect(desk.text(money.creditNote)).toBeVisible();
  await expect(desk.text(money.askAdministrator).first()).toBeVisible();
  await expect(desk.role('main').getByRole('button', { name: money.refund })).toHaveCount(0);
  await desk.inspect('console-payments-for-finance');
});
