import type { FareCardIssuer, TollOperator } from '../../integrations/operators/index.ts';
import type { Context } from '../../platform/context.ts';
import type { PaymentParts } from '../payments/index.ts';
import type { RewardParts } from '../rewards/index.ts';

export interface AccountsContext extends Context, PaymentParts, RewardParts {
  operators: { fareCard: FareCardIssuer; toll: TollOperator };
}
