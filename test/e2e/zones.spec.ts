import { SERVICES } from '@city/domain';
import { texts as forecast } from '../../apps/mobile/src/features/forecast/texts.ts';
import { texts as services } from '../../apps/mobile/src/features/services/texts.ts';
import { texts } from '../../apps/mobile/src/features/zones/texts.ts';
import { expect, test } from './support/fixtures.ts';

test(
  'zones are filtered, searched and opened on a map that has no tiles',
  { tag: '@bilingual' },
  async ({ app }) => {
    const t = app.t(texts);
    const name = app.t(SERVICES.find(({ key }) => key === 'parkingMap')!.name);
    await app.enter('new', '/services');
    await app.role('searchbox', app.t(services).search).fill(name);
    await app.button(new RegExp(name)).click();
    await expect(app.role('region', t.map)).toBeVisible();

    await app.button(t.showList).click();
    await expect(app.button(/Z112/)).toBeVisible();
    await app.role('radio', t.types.offStreet).click();
    await expect(app.button(/Z119/)).toBeVisible();
    await expect(app.button(/Z112/)).toBeHidden();
    await app.inspect('zone-list');

    await app.role('searchbox', t.search).fill('nowhere');
    await app.button(t.showAll).click();
    await app.role('searchbox', t.search).fill('jlt');
    await expect(app.button(/Z393/)).toBeVisible();
    await app.role('searchbox', t.search).fill('Oasis Optics');
    await expect(app.button(/Z626/)).toContainText(
      t.near(app.t({ en: 'Oasis Optics', ar: 'بصريات الواحة' })),
    );
    await app.inspect('zones-nearby');

    await app.role('searchbox', t.search).fill('z ٢١٤');
    await app.button(/Z214/).click();
    await expect(app.role('region', t.detail)).toContainText(t.perHour(app.format.money(400)));
    await expect(app.role('region', t.detail)).toContainText(app.t(forecast).levels.unknown);
    await app.inspect('zone-detail');

    await app.button(t.directions).click();
    await app.inspect('zone-directions');
    await app.page.evaluate(() => void (window.open = (url) => void (document.title = url)));
    await app.button('Waze').click();
    await expect(app.page).toHaveTitle(/waze.*ll=25\.242\d*%2C55\.349/);
  },
);

test('tapping the zone one stands in opens its detail, and then Start parking', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 25.2425, longitude: 55.3495 });
  await app.enter('new', '/parking');
  await app.button('Show where I am').click();
  await expect(async () => {
    await app.role('region', 'Map of parking zones').click();
    await expect(app.role('heading', 'Al Garhoud'))
      .toBeVisible({ timeout: 1000 })
      .catch(async (error) => {
        await app.button('Show where I am').click();
        throw error;
      });
  }).toPass({ intervals: [1000] });

  await app.button('Start parking').click();
  await expect(app.role('heading', 'Start parking')).toBeVisible();
  await expect(app.role('img', 'Zone Z214')).toBeVisible();
});
