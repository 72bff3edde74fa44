import type { FareCardIssuer, TollOperator } from '../../integrations/operators/index.ts';
import type { Context } from '../../platform/feature.ts';
import type { Products } from '../payments/index.ts';

export interface AccountsContext extends Context {
  operators: { fareCard: FareCardIssuer; toll: TollOperator };
  products: Products;
}
