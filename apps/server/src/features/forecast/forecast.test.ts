import { dubaiHour } from '@city/domain';
import { mean } from 'd3-array';
import { beforeAll, expect, test } from 'vitest';
import { simulateOtherDrivers } from '../../../../../dev/sample-city/other-drivers.ts';
import { sampleZones } from '../../../../../dev/sample-city/zones.ts';
import {
  cityForFile,
  createApiClient,
  newDriver,
  runAdmin,
} from '../../../../../test/support/index.ts';
import { loadHistory } from './load-history.ts';
import { trainModel } from './model/model.ts';
import { predictOccupancy } from './predict-occupancy.ts';
import { readAccuracy } from './score-forecasts.ts';
import { readModel, saveModel } from './stored-model.ts';
import { trainForecast } from './train-forecast.ts';

const city = await cityForFile();
const call = createApiClient(city.apiUrl);
const run = () => ({
  db: city.db,
  now: city.clock.now(),
  cityShare: city.settings.APP_PARKING_SHARE,
});
const hoursOf = async (zoneId: string) =>
  (await call('GET /v1/forecasts/:zoneId', { params: { zoneId } })).forecasts;
const scheduled = sampleZones.find(({ id }) => id === 'Z317')!;

beforeAll(async () => {
  const driver = await newDriver(city);
  await driver.park(60, 'Z118');
  await simulateOtherDrivers(city.db, city.clock.now(), [
    scheduled,
    ...sampleZones.filter(({ id }) => id === 'Z214'),
  ]);
  await city.pass(0);
});

test('the jobs forecast zones with history for 24 hours, and no zone without', async () => {
  const { forecasts } = await call('GET /v1/forecasts');
  expect(new Set(forecasts.map(({ zoneId }) => zoneId))).toEqual(new Set([scheduled.id, 'Z214']));
  expect(await hoursOf('Z118')).toEqual([]);

  const hours = await hoursOf('z214');
  const at = (hour: number) => hours.find(({ hourStart }) => dubaiHour(hourStart) === hour)!;
  expect(hours).toHaveLength(24);
  expect(forecasts).toContainEqual(hours[0]);
  expect(at(11).predictedPct).toBeGreaterThan(at(3).predictedPct + 20);
  expect(at(3).confidence).toBeGreaterThan(at(11).confidence + 0.1);
});

test('the weeks before a zone’s first session are no readings of an empty zone', async () => {
  const { percent } = (await loadHistory(run())).zones.find(({ id }) => id === 'Z214');
  const readings = percent.filter((reading) => !Number.isNaN(reading));
  expect(readings.length).toBeLessThanOrEqual(17 * 24);
});

test('free hours get no prediction', async () => {
  const hours = (await hoursOf(scheduled.id)).map(({ hourStart }) => dubaiHour(hourStart));
  expect([Math.min(...hours), Math.max(...hours)]).toEqual([8, 21]);
});

test('a zone’s own share of parked cars rescales it', async () => {
  const level = async () => mean(await hoursOf('Z214'), ({ predictedPct }) => predictedPct)!;
  const before = await level();
  await runAdmin(city, 'set-app-share', 'Z214', '--share', String(2 * run().cityShare));
  await predictOccupancy(run());
  expect((await level()) / before).toBeLessThan(0.7);

  await runAdmin(city, 'set-app-share', 'Z214', '--share', 'city');
  await predictOccupancy(run());
  expect(await level()).toBe(before);
  await expect(runAdmin(city, 'set-app-share', 'Z214', '--share', '30')).rejects.toThrow(
    'fraction',
  );
});

test('a forecast is withdrawn after two hours, and the next run scores it', async () => {
  const [said] = await hoursOf('Z214');
  await city.clock.advance(120);
  expect(await hoursOf('Z214')).toHaveLength(22);
  await city.clock.advance(1);
  expect([await hoursOf('Z214'), (await call('GET /v1/forecasts')).forecasts]).toEqual([[], []]);

  await city.pass(0);
  expect((await hoursOf('Z214'))[0].hourStart > said.hourStart).toBe(true);
  const { horizons } = await readAccuracy(city.db, city.clock.now());
  expect(horizons).toMatchObject([{ horizonHours: 1, count: 2 }]);
  expect(horizons[0].meanErrorPoints).toBeLessThan(25);
});

test('counting hour by hour gives what counting it all at once does', async () => {
  await city.clock.advance(15 * 60);
  const readings = async () =>
    (await loadHistory(run())).zones
      .flatMap(({ percent, paidAhead }) => [percent, ...paidAhead])
      .flatMap((series) => [...series]);
  const stepwise = await readings();
  await city.db.deleteFrom('occupancy_days').execute();
  expect(stepwise.some((value) => value > 0)).toBe(true);
  // Stays come in no set order, which moves the last digit of a sum.
  expect(await readings()).toEqual(
    stepwise.map((value) => (Number.isNaN(value) ? NaN : expect.closeTo(value, 3))),
  );
});

test('a new model replaces a worse one, and not a better one', async () => {
  const history = await loadHistory(run());
  const hasSeenTheAnswers = trainModel(history, history.hourNow, [1, 3, 24]);
  await saveModel(city.db, hasSeenTheAnswers, city.clock.now());
  expect(await trainForecast(run())).toMatchObject({ isReplaced: false });
  expect(await readModel(city.db)).toHaveLength(3);

  await saveModel(
    city.db,
    [{ horizon: 24, forecaster: { regression: {}, corrections: [40], doubts: [] } }],
    city.clock.now(),
  );
  expect(await trainForecast(run())).toMatchObject({ isReplaced: true });
});
