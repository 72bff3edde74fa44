import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Moment, Nullable } from '../shapes.ts';
import { TypedZoneCode } from './zones.ts';

const OccupancyForecast = Type.Object({
  zoneId: Type.String(),
  hourStart: Moment,
  predictedPct: Type.Integer({ minimum: 0, maximum: 100 }),
  /** The chance that the colour is right. */
  confidence: Type.Number({ minimum: 0, maximum: 1 }),
});
export type OccupancyForecast = Static<typeof OccupancyForecast>;

/** Free hours, zones with too little history and forecasts over two hours old are left out. */
const Forecasts = Type.Object({
  madeAt: Nullable(Moment),
  forecasts: Type.Array(OccupancyForecast),
});
export type Forecasts = Static<typeof Forecasts>;

const Accuracy = Type.Object({
  horizonHours: Type.Integer(),
  count: Type.Integer(),
  meanErrorPoints: Type.Number(),
  shareOfColoursRight: Type.Number(),
  meanConfidence: Type.Number(),
});
export type ForecastAccuracy = Static<typeof Accuracy>;

export const forecastEndpoints = defineEndpoints({
  'GET /v1/forecasts': {
    audience: 'public',
    summary: 'Every zone’s expected occupancy in the coming hour',
    response: Forecasts,
  },
  'GET /v1/forecasts/:zoneId': {
    audience: 'public',
    summary: 'One zone’s expected occupancy in each hour, from the coming one',
    params: Type.Object({ zoneId: TypedZoneCode }),
    response: Type.Object({
      ...Forecasts.properties,
      /** The hours that were left out for their age. */
      staleForecasts: Type.Optional(Type.Array(OccupancyForecast)),
    }),
  },
  'GET /v1/staff/forecast-accuracy': {
    audience: 'administrator',
    summary: 'The last week’s forecasts against what happened',
    response: Type.Object({
      trainedAt: Nullable(Moment),
      madeAt: Nullable(Moment),
      horizons: Type.Array(Accuracy),
    }),
  },
});
