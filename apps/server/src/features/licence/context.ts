import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/feature.ts';
import type { Products } from '../payments/index.ts';

export interface RegistryContext extends Context {
  registry: Registry;
}

export interface LicenceContext extends RegistryContext {
  products: Products;
}
