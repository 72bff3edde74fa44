import { EMAIL_CODE_MINUTES, parkingReminder, reminderTime } from '@city/domain';
import { channelTexts } from '../../apps/mobile/src/features/notifications/channel-texts.ts';
import { refusals } from '../../apps/mobile/src/features/notifications/refusals.ts';
import { texts } from '../../apps/mobile/src/features/notifications/texts.ts';
import { texts as parking } from '../../apps/mobile/src/features/parking/texts.ts';
import { newDriver } from '../support/drivers.ts';
import { expect, test } from './support/fixtures.ts';

test(
  'one reminder reaches push, a confirmed address and the inbox, and opens Extend',
  { tag: '@bilingual' },
  async ({ app, city }) => {
    const t = app.t(channelTexts);
    const { mail, push } = city.standIns;
    const driver = await newDriver(city);
    const session = await driver.park(60);
    const { title } = app.t(parkingReminder({ ...session, zoneId: 'Z214' }).text);
    await app.enter(driver.key, `/parking/sessions/${session.id}`);
    const reminderRow = app.button(new RegExp(app.format.time(reminderTime(session.endsAt))));
    await expect(reminderRow).toBeVisible();

    await reminderRow.click();
    await app.role('textbox', t.address).fill('Noor@mail.example ');
    await app.button(t.sendCode).click();
    await expect(app.role('textbox', t.code)).toBeVisible();
    await app.page.reload();
    await app.role('textbox', t.code).fill('123456');
    await city.clock.advance(EMAIL_CODE_MINUTES);
    await app.button(t.confirm).click();
    await expect(app.text(app.t(refusals.codeExpired))).toBeVisible();
    await app.page.reload();
    await expect(app.text(app.t(refusals.codeExpired))).toBeVisible();
    await app.button(t.sendCode).click();
    await expect(app.role('textbox', t.code)).toBeVisible();
    await app.role('textbox', t.code).fill(/\d{6}/.exec(mail.messages()[1].text)![0]);
    await app.inspect('channels-code');
    await app.button(t.confirm).click();
    await expect(app.role('switch', /noor@mail.example/)).toBeChecked();
    await app.inspect('channels');

    await city.clock.advance(51 - EMAIL_CODE_MINUTES);
    await expect.poll(() => mail.messages().slice(2)).toMatchObject([{ subject: title }]);
    await app.open();
    await app.button(app.t(texts).unread).click();
    await app.button(new RegExp(title)).click();
    await expect(app.role('heading', app.t(parking).extendTitle)).toBeVisible();
    expect(push.messages()).toMatchObject([{ title }]);
  },
);
