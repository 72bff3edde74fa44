export { connectRegistry } from './http-registry.ts';
export type { Person, Registry } from './registry.ts';
