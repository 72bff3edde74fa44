import type { PaymentGateway } from '../../integrations/gateway/index.ts';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';
import type { PaymentParts } from './parts.ts';

export interface PaymentsContext extends Context, PaymentParts {
  gateway: PaymentGateway;
  registry: Registry;
}
