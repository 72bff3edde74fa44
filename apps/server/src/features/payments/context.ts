import type { ProductName } from '@city/contract';
import type { PaymentGateway } from '../../integrations/gateway/index.ts';
import type { Context } from '../../platform/feature.ts';
import type { Products } from './product.ts';

export interface PaymentsContext extends Context {
  gateway: PaymentGateway;
  products: Products;
  /** Fetches what an outside system says of a product's terms, which `price` itself may not do. */
  beforePricing: Partial<Record<ProductName, (userId: string) => Promise<void>>>;
}
