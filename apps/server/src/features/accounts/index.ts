export { accountsFeature } from './feature.ts';
export { selectAccounts, selectFareCard, selectOpenLoads } from './read-accounts.ts';
export { fareCardProduct, tollProduct } from './recharge-products.ts';
