import { Type, type Static } from 'typebox';
import { jsonService } from '../../platform/outside-service.ts';

const DEADLINE_MS = 3000;

export const Balance = Type.Integer({ minimum: -1_000_000_000, maximum: 1_000_000_000 });

export const OperatorAccount = Type.Object({
  balanceFils: Balance,
  capFils: Type.Optional(Balance),
});
export type OperatorAccount = Static<typeof OperatorAccount>;

const TopUp = Type.Union([
  Type.Object({ state: Type.Literal('confirmed'), balanceFils: Balance }),
  Type.Object({ state: Type.Enum(['waiting', 'refused']) }),
]);
type TopUp = Static<typeof TopUp>;

/** What the fare card's issuer and the toll operator have in common. */
export interface Operator {
  /** Undefined for a number that is unknown, or that can no longer be recharged. */
  findAccount(number: string): Promise<OperatorAccount | undefined>;
  /** Sending the same id again adds nothing, and says how the top-up stands. */
  topUp(load: { id: string; number: string; amountFils: number }): Promise<TopUp>;
  /** Has the id refused for good, even one not seen yet, unless that is too late. It says which. */
  voidTopUp(id: string): Promise<TopUp>;
}

export function connectOperator(service: string, url: string, apiKey: string) {
  // Numbers travel in bodies, which keeps them out of access logs.
  const send = jsonService(service, DEADLINE_MS, url, apiKey);

  const operator: Operator = {
    async findAccount(number) {
      const reply = await send('POST', '/accounts/lookup', { number });
      return reply.status === 404 ? undefined : reply.read(OperatorAccount);
    },
    topUp: async ({ id, number, amountFils }) =>
      (await send('PUT', `/top-ups/${id}`, { number, amountFils })).read(TopUp),
    voidTopUp: async (id) => (await send('PUT', `/top-ups/${id}/void`, {})).read(TopUp),
  };
  return { operator, send };
}
