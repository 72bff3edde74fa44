import { expect, test } from './support/fixtures.ts';

test('zones and locations are downloaded again only after a change', async ({
  app,
  city,
  page,
}) => {
  const statusesAtNextStart = async () => {
    const replies = ['zones', 'locations'].map((name) => page.waitForResponse(`**/v1/${name}`));
    await app.open();
    return (await Promise.all(replies)).map((reply) => reply.status());
  };
  const expectZoneNamed = async (name: string) => {
    await app.role('tab', 'Parking').click();
    await app.role('searchbox').fill('Z214');
    await expect(app.button(new RegExp(name))).toBeVisible();
  };
  await app.enter('new');
  // Only before the map has opened: closing it can leave a request that never ends.
  await expect
    .poll(() => page.waitForLoadState('networkidle').then(statusesAtNextStart))
    .toEqual([304, 304]);
  await expectZoneNamed('Al Garhoud');

  await city.db
    .updateTable('zones')
    .set({ name: { en: 'New Garhoud', ar: 'القرهود الجديدة' } })
    .where('id', '=', 'Z214')
    .execute();
  expect(await statusesAtNextStart()).toEqual([200, 304]);
  await expectZoneNamed('New Garhoud');
});

test('a link still opens after its sign-in turns out to have expired', async ({ app, city }) => {
  await app.enter('driver');
  await app.page.goto('about:blank');
  await city.db.deleteFrom('sign_ins').execute();
  await city.clock.advance(60);

  await app.open('/parking/start?zone=Z214');
  await expect(app.role('heading', 'Start parking')).toBeHidden();
  await expect(app.role('alert')).toContainText(/sign in/i);
  await app.answerPopup(app.button(/Sign in with UAE PASS|Try again/), 'driver');
  await expect(app.role('img', 'Zone Z214')).toBeVisible();
  await app.button('Back').click();
  await expect(app.role('heading', 'Mariam')).toBeVisible();
});

test('Home needs none of the other screens’ code, which is asked for until it arrives', async ({
  app,
  page,
}) => {
  await page.route('**/services-*.js', (route) => route.abort());
  await app.enter('driver');
  await expect(app.role('heading', 'Quick access')).toBeVisible();
  await app.role('tab', 'Services').click();
  await expect(app.button('Try again')).toBeVisible();
  await app.inspect('screen-not-loaded');

  await page.unroute('**/services-*.js');
  await expect(app.role('searchbox')).toBeVisible();
});
