import { DISPUTE_STATUS_NAMES, FINE_STATUS_NAMES } from '@city/domain';
import { READY_NOTES } from '../../apps/console/src/features/fines/ready-notes.ts';
import { texts as desks } from '../../apps/console/src/features/fines/texts.ts';
import { texts as files } from '../../apps/mobile/src/features/files/texts.ts';
import { disputeTexts } from '../../apps/mobile/src/features/fines/dispute-texts.ts';
import { listTexts } from '../../apps/mobile/src/features/fines/list-texts.ts';
import { pageTexts } from '../../apps/mobile/src/features/fines/page-texts.ts';
import { texts } from '../../apps/mobile/src/features/fines/texts.ts';
import { texts as licence } from '../../apps/mobile/src/features/licence/texts.ts';
import { texts as payments } from '../../apps/mobile/src/features/payments/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { SAMPLE_OFFENCES } from '../../dev/stand-ins/registry/offences.ts';
import { drawPicture } from '../support/files.ts';
import { fineOrder, newOwner } from '../support/fines.ts';
import { submitForm } from '../support/pages.ts';
import type { App } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

const rowOf = (app: App, offence: keyof typeof SAMPLE_OFFENCES) =>
  app.button(new RegExp(`^${app.t(SAMPLE_OFFENCES[offence].description)}`));

test('fines: two are ticked and paid at once, and the last with the licence @bilingual', async ({
  app,
  city,
}) => {
  const [t, page, common] = [app.t(texts), app.t(pageTexts), app.t(commonTexts)];
  const { availability, people, registry } = city.standIns;
  await registry.fines.issue('redLight', { plate: people.byKey('fined').vehicles[0].plate });
  await app.enter('fined', '/fines');
  await expect(app.payButton(146_000)).toBeVisible();

  availability.set('registry', 'down');
  await app.open();
  await app.button(new RegExp(t.unpaid(3))).click();
  await expect(app.button(common.tryAgain)).toBeVisible();
  await expect(app.role('checkbox')).toHaveCount(3);
  await app.inspect('fines-saved');
  availability.reset();
  await app.button(common.tryAgain).click();

  await rowOf(app, 'redLight').click();
  await expect(app.text(page.notOurs)).toBeVisible();
  await expect(app.text(page.dispute)).toBeHidden();
  await app.inspect('fine-of-police');
  await app.button(common.back).click();

  await app.role('checkbox').first().click();
  await expect(app.payButton(44_000)).toBeVisible();
  await app.inspect('fines');
  await app.answerPopup(app.payButton(44_000), 'pay');
  await expect(app.text(app.t(payments).paidHint(app.format.money(44_000)))).toBeVisible();
  await app.inspect('fines-paid');
  await rowOf(app, 'overstay').click();
  await expect(app.text(app.t(FINE_STATUS_NAMES.paid)).first()).toBeVisible();
  await app.role('img', page.photo).first().scrollIntoViewIfNeeded();
  await app.inspect('fine-scene');

  await app.open('/licence');
  await expect(app.role('heading', app.t(licence).payFinesAndRenew)).toBeVisible();
  await app.inspect('licence-with-fines');
  await app.answerPopup(app.payButton(134_000), 'pay');
  await city.pass(1);
  await expect(app.text(app.t(licence).outcomes.renewed)).toBeVisible();
});

test('a fine that is paid elsewhere as Pay is pressed says that nothing was charged @bilingual', async ({
  app,
  city,
}) => {
  const owner = await newOwner(city);
  const fine = await owner.fine('speeding');
  await app.enter(owner.key, `/fines/${fine.id}`);
  await app.page.route('**/v1/purchases', async (route) => {
    await city.standIns.registry.fines.change(fine.number, { status: 'paid' });
    await route.continue();
  });

  await app.payButton(32_000).click();
  await expect(app.text(app.t(FINE_STATUS_NAMES.paid)).first()).toBeVisible();
  await expect(app.text(app.t(payments).lastRefused)).toBeVisible();
  await app.inspect('fine-refused');
});

test('wrong fine: one issued from a plate check of a paid car cancels itself @bilingual', async ({
  app,
  city,
}) => {
  const t = app.t(texts);
  const owner = await newOwner(city);
  await owner.buy(owner.parking(90));
  await submitForm(`${city.standIns.url}/control/registry/fines`, {
    plate: `dubai-F-${owner.plate.number}`,
    offence: 'unpaidParking',
    zone: 'z214',
    source: 'check',
  });
  await expect
    .poll(owner.news)
    .toEqual([
      expect.stringMatching(/^We cancelled a fine of AED 150.00. You had paid until 10:3/),
    ]);

  const cancelled = t.weCancelled(app.format.money(15_000));
  await app.enter(owner.key, '/notifications');
  await app.text(cancelled).click();
  await expect(app.text(t.nothingToDo)).toBeVisible();
  await app.inspect('wrong-fine');
  await app.open('/fines');
  await expect(app.text(cancelled)).toBeVisible();
  await expect(app.text(app.t(listTexts).toPay)).toBeHidden();
  await app.inspect('wrong-fine-listed');
});

test('dispute: parking paid in the wrong zone is attached, and upholding refunds @bilingual', async ({
  app,
  city,
  desk,
  page,
}) => {
  const [t, officer] = [app.t(disputeTexts), app.t(desks)];
  const owner = await newOwner(city);
  await owner.buy(owner.parking(60, 'Z126'));
  await city.clock.advance(17);
  const fine = await owner.fine();
  const purchase = await owner.buy(fineOrder(fine));

  await app.enter(owner.key, `/fines/${fine.id}`);
  await app.button(new RegExp(app.t(pageTexts).dispute)).click();
  await app.button(t.send).click();
  await expect(app.role('alert')).toHaveText(t.chooseGround);
  await app.role('radio', t.grounds.wrongZone).click();
  await app.role('textbox', t.explanation).fill('<b>The sign</b> was hidden.');
  await app.inspect('dispute-form');
  await page.reload();
  await expect(app.role('radio', t.grounds.wrongZone)).toBeChecked();

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.button(app.t(files).sources.files).click(),
  ]);
  await chooser.setFiles({
    name: 'sign.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPicture().jpeg().toBuffer(),
  });
  await expect(app.text(app.t(files).uploaded)).toBeVisible();
  await expect(app.text(t.sessionsHint)).toBeVisible();
  await app.inspect('dispute-attached');
  await app.button(t.send).click();
  await expect(app.text(app.t(DISPUTE_STATUS_NAMES.received))).toBeVisible();
  await app.inspect('dispute-sent');

  await desk.enter('officer', '/disputes');
  await expect(desk.role('link', /D-\w{4}-/)).toBeVisible();
  await desk.press('j');
  await expect(desk.text('<b>The sign</b> was hidden.')).toBeVisible();
  await expect(desk.role('region', officer.whatHappened)).toContainText(officer.otherZone);
  await desk.inspect('dispute-case');
  await desk.button(officer.upheld.open).click();
  await desk.role('radio', /^1\./).click();
  await desk.button(officer.upheld.submit).click();

  await expect.poll(async () => (await owner.reread(purchase)).status).toBe('refunded');
  await app.button(app.t(commonTexts).refresh).click();
  await expect(app.text(app.t(READY_NOTES.upheld[0]))).toHaveCount(2);
  await app.inspect('dispute-upheld');
});
