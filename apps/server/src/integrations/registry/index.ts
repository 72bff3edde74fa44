export { connectRegistry } from './http-registry.ts';
export type { FinePayment, Person, Registry, RenewalRequest } from './registry.ts';
