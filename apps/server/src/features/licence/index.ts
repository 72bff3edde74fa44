export { licenceFeature } from './feature.ts';
export { readFreshLicence, selectLicenceExpiry } from './licence-copy.ts';
export { selectOpenRenewal } from './read-renewals.ts';
export { renewalProduct, requireFreshLicence } from './renewal-product.ts';
