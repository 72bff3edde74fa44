export { PointsFact, PointsRow } from './points.tsx';
