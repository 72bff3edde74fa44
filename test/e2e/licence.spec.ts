import { DELIVERY_NAMES, SERVICES } from '@city/domain';
import { refusals } from '../../apps/mobile/src/features/licence/refusals.ts';
import { texts } from '../../apps/mobile/src/features/licence/texts.ts';
import { texts as locations } from '../../apps/mobile/src/features/locations/texts.ts';
import { texts as payments } from '../../apps/mobile/src/features/payments/texts.ts';
import { refusals as renewalRefusals } from '../../apps/mobile/src/features/renewals/refusals.ts';
import { texts as renewals } from '../../apps/mobile/src/features/renewals/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { expect, test } from './support/fixtures.ts';

const EYE_TEST_CENTRES_BY_NAME = {
  en: [/Al Nahda/, /Creek/, /Jumeirah/, /Oasis/],
  ar: [/النهدة/, /بصريات الواحة/, /رؤية/, /نظارات/],
};

test('check 6: an expired eye test blocks renewal and links to the eye test centres', async ({
  app,
  city,
}) => {
  const [t, finder] = [app.t(texts), app.t(locations)];
  await app.enter('expired-eye-test', '/licence');
  await expect(app.text(app.t(refusals.eyeTestRequired))).toBeVisible();
  await expect(app.button(new RegExp(app.t(payments).pay))).toHaveCount(0);
  await app.inspect('licence-blocked');

  await app.button(t.eyeTestCentres).click();
  await expect(app.role('radio', finder.filters.eyeTest)).toBeChecked();
  await expect(app.text(finder.byName.denied)).toBeVisible();
  await expect(app.button(new RegExp(finder.sample))).toHaveText(app.t(EYE_TEST_CENTRES_BY_NAME));

  const { people, registry } = city.standIns;
  await registry.licences.change(people.byKey('expired-eye-test'), {
    eyeTestValidUntil: '2033-01-01',
  });
  await app.button(app.t(commonTexts).back).click();
  await expect(app.payButton(32_000)).toBeVisible();

  await app.open();
  await expect(app.text(t.licenceExpiring)).toBeVisible();
});

test(
  'a licence is renewed by courier, through an outage after the payment',
  { tag: '@bilingual' },
  async ({ app, city, page }) => {
    const [t, { money, date }] = [app.t(renewals), app.format];
    await app.enter('driver', '/services');
    await app
      .button(new RegExp(app.t(SERVICES.find(({ key }) => key === 'renewLicence').name)))
      .click();
    await app.role('radio', new RegExp(app.t(DELIVERY_NAMES.courier))).click();
    await page.getByLabel(t.address).fill('Villa 4, Al Wasl Road');
    await page.evaluate(() => history.back());
    await expect(app.role('dialog')).toBeHidden();
    await app.role('radio', new RegExp(app.t(DELIVERY_NAMES.courier))).click();
    await app.button(app.t(commonTexts).save).click();
    await expect(app.role('alert')).toHaveText(app.t(renewalRefusals.invalidMobile));
    await page.getByLabel(t.mobile).fill('050 123 4567');
    await app.inspect('licence-address');
    await app.button(app.t(commonTexts).save).click();
    await expect(app.text(date('2040-01-06'))).toBeVisible();
    await app.inspect('licence');

    const bank = await app.openPopup(app.button(app.t(payments).payAmount(money(34_000))));
    await bank.locator('button[value="pay"]').waitFor();
    city.standIns.availability.set('registry', 'down');
    await bank.locator('button[value="pay"]').dispatchEvent('click');
    await expect(app.text(t.inProgress)).toBeVisible();

    city.standIns.availability.reset();
    await city.pass(2);
    await expect(app.text(t.hints.courier)).toBeVisible();
    await expect(app.text(date('2040-01-06')).first()).toBeVisible();
    await expect(app.text('R-10000001')).toBeVisible();
  },
);
