export { permitCover, selectPermitDays } from './cover.ts';
export { permitsFeature } from './feature.ts';
export { permitProduct } from './permit-product.ts';
export {
  hasPermit,
  hasVehiclePermit,
  listPermits,
  permitAsOf,
  selectCurrentPermits,
} from './read-permits.ts';
export { selectUnreportedPermits } from './report-permit.ts';
