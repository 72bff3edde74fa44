export { vehicleTestsSection } from './centre-day-page.tsx';
