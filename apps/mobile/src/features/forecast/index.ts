export { OccupancyBadge, occupancyColor, OccupancyLegend } from './levels.tsx';
export { useComingOccupancy } from './use-forecasts.ts';
export { ZoneForecast } from './zone-forecast.tsx';
