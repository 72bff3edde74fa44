import { pageTexts as finePage } from '../../apps/mobile/src/features/fines/page-texts.ts';
import { texts as payments } from '../../apps/mobile/src/features/payments/texts.ts';
import { checklistTexts } from '../../apps/mobile/src/features/registration/checklist-texts.ts';
import { texts } from '../../apps/mobile/src/features/registration/texts.ts';
import { texts as renewals } from '../../apps/mobile/src/features/renewals/texts.ts';
import { texts as vehicles } from '../../apps/mobile/src/features/vehicles/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { newOwner } from '../support/fines.ts';
import { expect, test } from './support/fixtures.ts';
import { holdReply } from './support/hold-reply.ts';

test('registration: the checklist leads through a fine and a test to the new card @bilingual', async ({
  app,
  city,
}) => {
  const [t, { date }] = [app.t(checklistTexts), app.format];
  const back = app.button(app.t(commonTexts).back);
  async function payFine(fils: number) {
    await app.answerPopup(app.payButton(fils), 'pay');
    await expect(app.role('heading', app.t(finePage).fine)).toBeVisible();
    await back.click();
  }
  const owner = await newOwner(city, { expiresInDays: 19, needsTest: true, isUninsured: true });
  await owner.fine('speeding');
  // Home goes by the registry, and not by what has been added in the app.
  await owner.call('DELETE /v1/vehicles/:id', { params: { id: owner.vehicle.id } });

  await app.enter(owner.key);
  const alert = app.button(new RegExp(app.t(texts).expiring));
  const adding = Promise.withResolvers();
  await app.page.route('**/v1/vehicles', (route) => adding.promise.then(() => route.continue()));
  await alert.click();
  await expect(alert).toHaveAttribute('aria-busy', 'true');
  adding.resolve();
  await expect(app.text(t.insure)).toBeVisible();
  await app.inspect('vehicle-home');
  await app.button(t.payFines).click();
  await payFine(32_000);

  await expect(app.text(t.noFines).first()).toBeVisible();
  await app.button(t.bookTest).click();
  await city.standIns.registry.registrations.change(owner.person, owner.plate, {
    testPassedOn: '2030-01-07',
    isUninsured: false,
  });
  await back.click();

  await expect(app.text(t.tests.passed)).toBeVisible();
  await app.button(app.t(vehicles).settings).scrollIntoViewIfNeeded();
  await app.inspect('vehicle-home-ready');
  await app.button(t.chooseDelivery).click();
  await expect(app.text(date('2031-01-26'))).toBeVisible();
  await app.inspect('registration');

  // A fine that comes at the last moment is not held against the renewal once it is paid.
  await app.page.route(
    '**/v1/purchases',
    (route) => owner.fine('overstay').then(() => route.continue()),
    { times: 1 },
  );
  await app.payButton(37_000).click();
  await expect(app.button(t.payFines)).toBeVisible();
  await expect(app.text(app.t(payments).lastRefused)).toBeVisible();
  await app.inspect('registration-refused');
  await app.button(t.payFines).click();
  await payFine(12_000);
  await expect(app.payButton(37_000)).toBeEnabled();
  await expect(app.role('alert')).toBeHidden();

  await app.answerPopup(app.payButton(37_000), 'pay');
  await expect(app.text(app.t(texts).outcomes.renewed)).toBeVisible();
  await expect(app.button(/R-1/)).toBeVisible();
  await app.inspect('registration-renewed');

  await app.button(app.t(renewals).done).click();
  await expect(app.text(app.t(vehicles).registeredUntil(date('2031-01-26')))).toBeVisible();
  await expect(app.button(t.chooseDelivery)).toBeHidden();
});

test('a checklist that is come back to shows what changed while its last read was on its way', async ({
  app,
  city,
}) => {
  const t = app.t(checklistTexts);
  const back = app.button(app.t(commonTexts).back);
  const owner = await newOwner(city, { expiresInDays: 19, needsTest: true });
  await app.enter(owner.key, `/vehicles/${owner.vehicle.id}`);
  await app.button(t.bookTest).click();

  const checklist = await holdReply(app.page, '**/v1/vehicles/*/registration');
  await back.click();
  await checklist.answered;
  await app.button(t.bookTest).click();
  await city.standIns.registry.registrations.change(owner.person, owner.plate, {
    testPassedOn: '2030-01-07',
  });
  await back.click();
  await expect(app.button(t.bookTest)).toBeVisible();

  checklist.deliver();
  await expect(app.text(t.tests.passed)).toBeVisible();
});
