export { sessionCover } from './cover.ts';
export { extensionProduct } from './extension-product.ts';
export { parkingFeature } from './feature.ts';
export { listStays } from './list-stays.ts';
export { parkingProduct } from './parking-product.ts';
export { selectActiveSessions } from './read-sessions.ts';
export { isVehicleParking } from './vehicle-holds.ts';
