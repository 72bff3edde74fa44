import type { Settings } from '../../platform/settings.ts';
import { connectOperator, OperatorAccount, type Operator } from './operator.ts';

export interface TollOperator extends Operator {
  /** Undefined for a wrong PIN and for an unknown number alike. */
  verify(number: string, pin: string): Promise<OperatorAccount | undefined>;
}

export function connectTollOperator({ TOLL_URL, TOLL_API_KEY }: Settings): TollOperator {
  const { operator, send } = connectOperator('tollOperator', TOLL_URL, TOLL_API_KEY);
  return {
    ...operator,
    async verify(number, pin) {
      const reply = await send('POST', '/accounts/verify', { number, pin });
      return reply.status === 404 ? undefined : reply.read(OperatorAccount);
    },
  };
}
