export { vehicleTestsFeature } from './feature.ts';
export { selectComingTests } from './read-bookings.ts';
export { hasComingTest, testProduct } from './test-product.ts';
