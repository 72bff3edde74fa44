import { texts as accuracy } from '../../apps/console/src/features/forecast/texts.ts';
import { texts } from '../../apps/mobile/src/features/forecast/texts.ts';
import { texts as zones } from '../../apps/mobile/src/features/zones/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { simulateOtherDrivers } from '../../dev/sample-city/other-drivers.ts';
import { sampleZones } from '../../dev/sample-city/zones.ts';
import { createApiClient } from '../support/api-client.ts';
import { expect, test } from './support/fixtures.ts';

test(
  'a full zone charts its hours and suggests a quieter one, until the forecast grows old',
  { tag: '@bilingual' },
  async ({ app, city, desk, context, page }) => {
    const { levels, byHour } = app.t(texts);
    const madeAt = async () => (await createApiClient(city.apiUrl)('GET /v1/forecasts')).madeAt;
    await city.db
      .insertInto('zone_app_shares')
      .values([
        { zone_id: 'Z318', share: 0.01 },
        { zone_id: 'Z313', share: 0.2 },
        { zone_id: 'Z314', share: 0.12 },
      ])
      .execute();
    await simulateOtherDrivers(
      city.db,
      city.clock.now(),
      sampleZones.filter(({ id }) => /Z31[3468]/.test(id)),
    );
    await expect.poll(madeAt, { timeout: 80_000 }).not.toBeNull();

    await app.enter('new', '/parking?zone=Z318');
    const detail = app.role('region', app.t(zones).detail);
    await expect(detail).toContainText(levels.red);
    await expect(app.role('img', new RegExp(`${byHour} ${levels.red}`))).toBeVisible();
    await app.inspect('forecast-red');
    await app.button(/Z314/).click();
    await expect(detail).not.toContainText(levels.red);

    await expect(app.role('img', new RegExp(byHour))).toBeVisible();
    await context.setOffline(true);
    await page.clock.setSystemTime(Date.now() + 121 * 60_000);
    await expect(detail).toContainText(levels.unknown);
    const bars = app
      .role('img', new RegExp(byHour))
      .locator('> :first-child > [style*=background]');
    await expect
      .poll(() =>
        bars.evaluateAll((all) => new Set(all.map(({ style }) => style.backgroundColor)).size),
      )
      .toBe(1);
    await app.inspect('forecast-stale-chart');
    await app.button(app.t(commonTexts).close).click();
    await app.inspect('forecast-stale');

    await city.clock.advance(60);
    await expect
      .poll(() => city.db.selectFrom('forecast_scores').select('count').execute())
      .toEqual([{ count: 4 }]);
    await desk.enter('administrator', '/forecasts');
    await expect(desk.role('columnheader', desk.t(accuracy).meanError)).toBeVisible();
    await desk.inspect('console-forecasts');
  },
);
