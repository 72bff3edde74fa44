import type { Forecasts, OccupancyForecast } from '@city/contract';
import { comingHour, isForecastFresh, MINUTE_MS } from '@city/domain';
import { api, opensFromCopy, route, useByServerClock } from '../../api/index.ts';

const { useCityForecastQuery, useZoneForecastQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    cityForecast: build.query({ ...route('GET /v1/forecasts'), ...opensFromCopy() }),
    zoneForecast: build.query({ ...route('GET /v1/forecasts/:zoneId'), ...opensFromCopy() }),
  }),
});

const NONE: OccupancyForecast[] = [];
/** An unchanged answer costs only its headers. */
const POLLING = { pollingInterval: MINUTE_MS / 2, skipPollingIfUnfocused: true };

/** Judged here as well as on the server, since a copy can grow old on screen or with no connection. */
function useWhileFresh(answer: Forecasts | undefined): OccupancyForecast[] {
  const isFresh = useByServerClock((now) =>
    Boolean(answer?.madeAt && isForecastFresh(answer.madeAt, now)),
  );
  return answer && isFresh ? answer.forecasts : NONE;
}

/** The coming hour's percentage, by zone. A zone that is absent has no prediction. */
export function useComingOccupancy(): Map<string, number> {
  const forecasts = useWhileFresh(useCityForecastQuery(undefined, POLLING).data);
  return new Map(forecasts.map(({ zoneId, predictedPct }) => [zoneId, predictedPct]));
}

export function useZoneHours(zoneId: string) {
  const { currentData } = useZoneForecastQuery({ params: { zoneId } }, POLLING);
  const fresh = useWhileFresh(currentData);
  return {
    hours: currentData?.staleForecasts ?? currentData?.forecasts ?? NONE,
    isStale: fresh.length === 0,
    madeAt: currentData?.madeAt,
    firstHour: useByServerClock((now) => comingHour(now).toISOString()),
  };
}
