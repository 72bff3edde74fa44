import { randomUUID } from 'node:crypto';
import { globSync } from 'node:fs';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { newResident } from '../access/residents.ts';
import { createAppDriver } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

const t = commonTexts.en;

const ROUTES = globSync('**/[!_+]*.tsx', { cwd: 'apps/mobile/src/app' })
  .map((file) => `/${file.replaceAll(/\(\w+\)\/|\/?index|\.tsx$/g, '')}`)
  .sort();

const linkTo = (route: string, id: string) =>
  route.replace('[kind]', 'receipt').replace('[id]', id);

test.use({ viewport: { width: 320, height: 640 } });

test('every screen opens by its link, accessible and within the smallest phone @sweep', async ({
  app,
  city,
}) => {
  test.slow();
  const { key, ids, buy } = await newResident(city, 'Al Suwaidi');
  const recharge = {
    product: 'tollRecharge',
    accountId: ids['accounts/:id'],
    amountFils: 5000,
  } as const;
  const recordsByFolder = {
    '/accounts/loads': ids['loads/:id'],
    '/documents': ids['purchases/:id'],
    '/fines': ids.fineId,
    '/help/problem': ids.recordId,
    '/help/requests': ids['help/requests/:id'],
    '/licence/renewals': ids['licence/renewals/:id'],
    '/parking/sessions': ids.sessionId,
    '/payments': (await buy(recharge, 'decline')).id,
    '/permits': ids['staff/permits/:id'],
    '/registration/renewals': ids['registration/renewals/:id'],
    '/permits/vehicles': ids.grantedPermitId,
    '/reports': ids['reports/:id'],
    '/vehicle-tests': ids['vehicle-tests/:id'],
    '/vehicles': ids.vehicleId,
  };
  expect(ROUTES).toEqual(
    expect.arrayContaining(['/', '/parking', '/parking/sessions/[id]/extend']),
  );

  // A form that needs no server does not wait for Home's answer.
  await app.page.route('**/v1/dashboard', () => {});
  await app.enter(key, '/reports/new?type=issue');
  await expect(app.role('radio', 'Pothole')).toBeVisible();
  await app.page.unroute('**/v1/dashboard');

  for (const route of ROUTES) {
    await app.open(linkTo(route, recordsByFolder[route.split('/[')[0]]));
    await expect(app.role('main'), route).toBeVisible();
    await app.inspect(`link${route.replaceAll(/\W+/g, '-')}`);
    await expect(app.text(t.deadLink).or(app.text(t.notLoaded)), route).toHaveCount(0);
  }
});

test('a link to nothing says so, and leads Home @sweep', async ({ app }) => {
  const toMissingRecords = ROUTES.filter((route) => route.includes('[id]')).map((route) =>
    linkTo(route, randomUUID()),
  );
  await app.enter('new');
  for (const link of [...toMissingRecords, '/no-such-screen', '/permits/mistyped']) {
    await app.open(link);
    await expect(app.text(t.deadLink), link).toBeVisible();
  }
  await app.inspect('dead-link');
  await app.button(t.goHome).click();
  await expect(app.role('tab', 'Home')).toBeVisible();
});

// With a driver of its own, since the `app` fixture fails a test in which an error is logged.
test('a screen that crashes says so in both languages, and recovers', async ({ city, page }) => {
  const app = createAppDriver(page, city, 'en');
  await page.route('**/v1/permits', (route) => route.fulfill({ json: [null] }));
  await app.enter('new', '/permits');
  await expect(app.text(commonTexts.ar.crashed)).toBeVisible();
  await app.inspect('crash');

  await page.unroute('**/v1/permits');
  await app.button(t.tryAgain).click();
  await expect(app.button(t.refresh)).toBeVisible();
  await expect(app.text(t.crashed)).toBeHidden();
});
