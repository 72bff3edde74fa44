import type { PaymentGateway } from '../../integrations/gateway/index.ts';
import type { Encryption } from '../../platform/encryption.ts';
import type { Context } from '../../platform/feature.ts';
import type { Products } from './product.ts';

export interface PaymentsContext extends Context {
  gateway: PaymentGateway;
  encryption: Encryption;
  products: Products;
}
