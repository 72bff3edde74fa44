export { connectRegistry } from './http-registry.ts';
export type { Person, Registry, RenewalRequest } from './registry.ts';
