import { mean, range, sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import { fitForecaster, forecast, type Forecaster } from './forecaster.ts';
import { at, type History, type ZoneHistory } from './history.ts';
import type { Example } from './median-regression.ts';
import { describeCity, describeZone } from './situations.ts';

/** A horizon between two of these is served by the longer one's forecaster. */
const FITTED_HORIZONS = [1, 2, 3, 6, 24];
export const SCORED_HORIZONS = [1, 3, 24];
/** Raise it whenever the inputs change. */
export const MODEL_VERSION = 1;
/** The first week only feeds the profiles. */
const WARM_UP_HOURS = 168;
/** Bounds the time and memory of training. A larger city is sampled. */
const MAX_EXAMPLES = 150_000;

export type Model = { horizon: number; forecaster: Forecaster }[];

/** Learns from the hours before `untilHour`. */
export function trainModel(history: History, untilHour: number, horizons = FITTED_HORIZONS): Model {
  const city = describeCity(history);
  const lessonsOf = ({ percent }: ZoneHistory) => percent.subarray(WARM_UP_HOURS, untilHour);
  const readings = sum(history.zones, (zone) =>
    sum(lessonsOf(zone), (percent) => Number(!Number.isNaN(percent))),
  );

  return horizons.map((horizon) => {
    const random = randomLcg(0.5);
    const examples: Example[] = [];
    for (const zone of history.zones) {
      const situationOf = describeZone(city, zone);
      lessonsOf(zone).forEach((percent, index) => {
        if (Number.isNaN(percent) || random() * readings > MAX_EXAMPLES) return;
        examples.push({ ...situationOf(WARM_UP_HOURS + index, horizon), percent });
      });
    }
    return { horizon, forecaster: fitForecaster(examples) };
  });
}

/** `predictor(model, history)(zone)(hour, horizon)`. Each step does the work that the next ones share. */
export function predictor(model: Model, history: History) {
  const city = describeCity(history);
  return (zone: ZoneHistory) => {
    const situationOf = describeZone(city, zone);
    return (hour: number, horizon: number) => {
      const fitted = model.find((entry) => entry.horizon >= horizon);
      if (!fitted) throw new RangeError(`The model does not look ${horizon} hours ahead`);
      return forecast(fitted.forecaster, situationOf(hour, horizon));
    };
  };
}

/** The mean absolute error, in points, over every reading from `fromHour` on. NaN if there is none. */
export function meanError(
  model: Model,
  history: History,
  fromHour: number,
  horizons = SCORED_HORIZONS,
): number {
  const forZone = predictor(model, history);
  const errors = history.zones.flatMap((zone) => {
    const predict = forZone(zone);
    return range(fromHour, zone.percent.length)
      .filter((hour) => !Number.isNaN(at(zone.percent, hour)))
      .flatMap((hour) =>
        horizons.map((horizon) => predict(hour, horizon).percent - at(zone.percent, hour)),
      );
  });
  return mean(errors, Math.abs) ?? NaN;
}
