import { SERVICES } from '@city/domain';
import { texts } from '../../apps/mobile/src/features/accounts/texts.ts';
import { texts as auth } from '../../apps/mobile/src/features/auth/texts.ts';
import { texts as parking } from '../../apps/mobile/src/features/parking/texts.ts';
import { texts as payments } from '../../apps/mobile/src/features/payments/texts.ts';
import { texts as rewards } from '../../apps/mobile/src/features/rewards/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { TAG_IDS } from '../../dev/mobile/fare-card/simulated-reader.ts';
import { newRider } from '../support/account-holders.ts';
import { newDriver } from '../support/drivers.ts';
import { signIn } from '../support/users.ts';
import { asDrawn } from './support/as-drawn.ts';
import { expect, test } from './support/fixtures.ts';

const pay = (app, fils: number) =>
  app.answerPopup(app.button(app.t(payments).payAmount(app.format.money(fils))), 'pay');

async function tapCard(app, control: string) {
  await app.button(app.t(texts).tapCard).click();
  await app.button(control).click();
}

test('check 4: with a fare card linked, a 6.00 AED session adds 6 points', async ({
  app,
  city,
}) => {
  const [t, sixPoints] = [app.t(texts), app.t(rewards).points(6)];
  await app.enter((await newDriver(city)).key, '/accounts');
  await expect(app.text(app.t(rewards).points(0))).toBeVisible();
  await app.inspect('accounts-empty');
  await app.button(new RegExp(t.kinds.fareCard.link)).click();
  await app.role('textbox', t.tagId).fill('٠١٢ ٣٤٥ ٦٧٨٩');
  await app.button(t.linkCard).click();
  await expect(app.text(t.lowBalance)).toBeVisible();

  await app.open('/parking/start?zone=Z214');
  await app.button(app.t(parking).steps.more).click();
  await expect(app.text(sixPoints)).toBeVisible();
  await app.inspect('start-with-points');
  await pay(app, 600);
  await expect(app.role('timer')).toBeVisible();

  await app.open();
  await expect(app.text(sixPoints)).toBeVisible();
  await app.button(new RegExp(sixPoints)).click();
  await expect(app.text(app.t(rewards).earned(app.format.money(600)))).toBeVisible();
  await app.inspect('rewards');
});

test('check 9: after a failed write, the next tap writes once for a single charge', async ({
  app,
  city,
}) => {
  const [t, amount] = [app.t(texts), app.format.money(5000)];
  await app.enter((await newRider(city, TAG_IDS.usual)).key, '/accounts');
  await app.button(t.rechargeByTap).click();
  await app.button('Simulator').click();
  await tapCard(app, 'Present card');
  await expect(app.role('textbox', t.amount)).toBeVisible();
  await pay(app, 5000);

  await tapCard(app, 'Present another');
  await expect(app.role('alert')).toContainText(/987\s654\s3210.*012\s345\s6789/);
  expect(await asDrawn(app.role('alert').getByText('6789'))).toContain('0123456789');
  await tapCard(app, 'Pull away before commit');
  await expect(app.text(t.loadHints.toCheck)).toBeVisible();
  await tapCard(app, 'Pull away after commit');
  await expect(app.role('alert')).toBeVisible();
  await app.button('Simulator').click();
  await app.button(t.cardLost).click();
  await app.text(t.lostInDoubt).scrollIntoViewIfNeeded();
  await app.inspect('second-tap');

  await app.open();
  await expect(app.text(t.loadTitles.toCheck(amount))).toBeVisible();
  await app.text(t.loadTitles.toCheck(amount)).click();
  await app.button('Simulator').click();
  await tapCard(app, 'Present card');
  await expect(app.text(t.loadTitles.loaded(amount))).toBeVisible();
  await expect(app.text(app.format.money(6000))).toBeVisible();
  await app.inspect('load-added');
  await app.open('/history');
  await expect(app.button(/012\s345\s6789/)).toHaveCount(1);
  await expect(app.button(/012\s345\s6789/)).toContainText(amount);
  expect(city.standIns.acquirer.orders.all()).toHaveLength(1);
});

test('check 11: toll recharge, used 5 times, joins the quick-access row', async ({ app, city }) => {
  const t = app.t(texts);
  const shortcut = app.button(app.t(SERVICES.find(({ key }) => key === 'tollRecharge').name));
  const driver = await newDriver(city);
  await app.enter(driver.key);
  await expect(app.button(app.t(SERVICES[0].name))).toBeVisible();
  await expect(shortcut).toBeHidden();

  await app.button(new RegExp(t.kinds.toll.link)).click();
  await app.role('textbox', t.tollNumber).fill('3456 7812');
  await app.page.getByLabel(t.pin).fill('4821');
  await app.button(t.linkAccount).click();
  await app.text(app.format.money(4000)).click();
  await pay(app, 5000);
  await expect(app.text(app.format.money(9000))).toBeVisible();
  await app.button(t.done).click();

  const [{ id: accountId }] = (await driver.call('GET /v1/accounts')).accounts;
  for (let uses = 1; uses < 5; uses++)
    await driver.buy({ product: 'tollRecharge', accountId, amountFils: 2000 });
  await driver.call('POST /v1/accounts/fare-card', { body: { tagId: TAG_IDS.usual } });
  await app.button(app.t(commonTexts).refresh).click();
  await expect(app.text(app.format.money(17_000))).toBeVisible();
  await shortcut.click();
  await expect(app.role('heading', t.kinds.toll.recharge)).toBeVisible();
});

test(
  'a rider without NFC tops up by number, and an outage leaves the last balance',
  { tag: '@bilingual' },
  async ({ app, city }) => {
    const [t, { money }] = [app.t(texts), app.format];
    const rider = await signIn(city, {}, app.locale);
    await rider.call('PATCH /v1/profile', { body: { persona: 'rider' } });
    await app.open();
    await app.answerPopup(app.button(app.t(auth).signIn), rider.key);
    await expect(app.text(t.kinds.fareCard.none)).toBeVisible();
    await app.inspect('home-new-rider');
    for (const control of ['Simulator', 'Turn NFC off', 'Simulator'])
      await app.button(control).click();
    await app.button(t.kinds.fareCard.link).click();
    await app.role('textbox', t.tagId).fill(TAG_IDS.usual);
    await expect(app.button(t.readByTap)).toBeHidden();
    await app.button(t.linkCard).click();

    await app.role('tab', t.title).click();
    await expect(app.button(t.kinds.fareCard.rechargeByNumber)).toBeVisible();
    await expect(app.button(t.rechargeByTap)).toBeHidden();
    await app.button(t.kinds.fareCard.rechargeByNumber).click();
    await app.role('radio', '100').click();
    await pay(app, 10_000);
    await app.button(t.done).click();
    await expect(app.text(t.loadTitles.waiting(money(10_000)))).toBeVisible();

    city.standIns.availability.set('fare-card', 'down');
    await app.button(app.t(commonTexts).refresh).click();
    await expect(app.text(t.kinds.fareCard.stale)).toBeVisible();
    await expect(app.text(money(1000))).toBeVisible();
    await app.inspect('accounts-waiting');
    city.standIns.availability.reset();
    await expect(async () => {
      await city.clock.advance(2);
      await app.button(app.t(commonTexts).refresh).click();
      await expect(app.text(money(11_000))).toBeVisible({ timeout: 1000 });
    }).toPass();
  },
);

test('Home leads with a running session for any persona, then with what needs attention', async ({
  app,
  city,
}) => {
  const driver = await newDriver(city);
  await driver.call('POST /v1/accounts/fare-card', { body: { tagId: TAG_IDS.usual } });
  await app.enter(driver.key);
  const home = app.role('main');
  await expect(home).toContainText(/Low balance.*Start parking/);

  await city.standIns.fareCardIssuer.balances.add(TAG_IDS.usual, 3000);
  await app.button('Refresh').click();
  await expect(home).toContainText(/Start parking.*AED\s40.00/);

  await driver.call('PATCH /v1/profile', { body: { persona: 'rider' } });
  await app.open();
  await expect(home).toContainText(/AED\s40.00.*Start parking/);
  await driver.park(60);
  await app.button('Refresh').click();
  await expect(home).toContainText(/Z214.*AED\s40.00/);
});
