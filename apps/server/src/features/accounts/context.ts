import type { FareCardIssuer, TollOperator } from '../../integrations/operators/index.ts';
import type { Context } from '../../platform/context.ts';
import type { PaymentParts } from '../payments/index.ts';

export interface AccountsContext extends Context, PaymentParts {
  operators: { fareCard: FareCardIssuer; toll: TollOperator };
}
