export { forecastSection } from './forecast-page.tsx';
