import { texts as accounts } from '../../apps/mobile/src/features/accounts/texts.ts';
import { rewardTexts } from '../../apps/mobile/src/features/rewards/reward-texts.ts';
import { texts } from '../../apps/mobile/src/features/rewards/texts.ts';
import { newCollector } from '../support/points.ts';
import { expect, test } from './support/fixtures.ts';

test(
  'points: they wait for the stay to end, and become nol credit once despite a lost reply',
  { tag: '@bilingual' },
  async ({ app, city }) => {
    const [t, { points }, account] = [app.t(rewardTexts), app.t(texts), app.t(accounts)];
    const credit = app.format.money(80);
    const driver = await newCollector(city);
    await app.enter(driver.key, '/rewards');
    await expect(app.text(t.worth(credit))).toBeVisible();
    await expect(app.text(t.pending(points(16)))).toBeVisible();
    await expect(app.button(t.redeem(credit))).toBeHidden();

    await driver.leave();
    await app.page.reload();
    await app.button(t.redeem(credit)).click();
    await app.inspect('rewards-question');
    const loseReply = (route) => route.fetch().then(() => route.abort());
    await app.page.route('**/v1/rewards/redemptions', loseReply);
    await app.button(t.confirm).click();
    await expect(app.role('dialog').getByRole('alert')).toBeVisible();
    await app.page.unroute('**/v1/rewards/redemptions');
    await app.button(t.confirm).click();
    await expect(app.text(account.loadTitles.waiting(credit))).toBeVisible();
    await app.button(account.done).click();
    await expect(app.text(t.toGo(points(10), app.format.money(50)))).toBeVisible();
    await app.inspect('rewards-spent');

    await app.open('/accounts');
    await app.button(account.kinds.fareCard.unlink).click();
    await app.button(account.seeRecharge).click();
    await expect(app.button(account.done)).toBeVisible();
    await city.pass(2);
    await expect.poll(async () => (await driver.call('GET /v1/accounts')).openLoads).toEqual([]);
    await app.page.reload();
    await expect(app.text(account.loadHints.toCollect)).toBeVisible();
    await expect(app.text(app.format.money(1080))).toBeVisible();
  },
);
