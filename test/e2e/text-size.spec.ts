import { texts as accounts } from '../../apps/mobile/src/features/accounts/texts.ts';
import { texts as assistant } from '../../apps/mobile/src/features/assistant/texts.ts';
import { texts } from '../../apps/mobile/src/features/parking/texts.ts';
import { newDriver } from '../support/drivers.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ viewport: { width: 320, height: 640 } });

test('text follows the browser’s font size, and the smallest phone still has room', async ({
  app,
  city,
  context,
}) => {
  const settings = await context.newCDPSession(app.page);
  await settings.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const driver = await newDriver(city);
  await app.enter(driver.key);
  await expect(app.text(texts.en.start)).toHaveCSS('font-size', '32px');
  await app.inspect('home-large-text');

  const [content, chat] = [
    await app.role('main').boundingBox(),
    await app.button(assistant.en.open).boundingBox(),
  ];
  expect(chat.y).toBeGreaterThanOrEqual(content.y + content.height);

  await app.role('tab', 'Services').click();
  await expect(app.role('searchbox')).toHaveCSS('font-size', '22.4px');

  await app.open('/accounts/fare-card/link');
  await expect(app.page.getByText('••• ••• ••••')).toHaveCSS('font-size', '16px');

  await app.role('textbox').fill('0123456789');
  await app.button(accounts.en.linkCard).click();
  await expect(app.button(accounts.en.linkCard)).toBeHidden();
  await app.open('/accounts');
  await expect(app.role('main')).toContainText(/AED\s10.00.*Recharge.*Unlink/);

  const expectOnOneLine = async (code: string | RegExp) => {
    const { height } = await app.page.getByText(code, { exact: true }).boundingBox();
    expect(height).toBeLessThanOrEqual(48);
  };
  const { deliveredId, receiptRef } = await driver.buy(driver.parking(60));
  await app.open(`/parking/sessions/${deliveredId}`);
  await expectOnOneLine(receiptRef);
  await app.open('/profile');
  await expectOnOneLine(/^784-/);
});
