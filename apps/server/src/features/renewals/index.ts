export { describeRenewal } from './describe-renewal.ts';
export { checkNonePending, priceRenewal, RENEWAL_STEPS } from './price-renewal.ts';
export { readRenewal, type RenewalRow } from './read-renewal.ts';
export { sendRenewal } from './send-renewal.ts';
