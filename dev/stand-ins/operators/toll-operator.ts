import type { StandInContext } from '../stand-in.ts';
import { createOperator } from './operator.ts';

const WRONG_PIN = '0000';

export const createTollOperator = (context: StandInContext) =>
  createOperator(context, {
    title: 'Toll operator',
    path: 'toll',
    settingPrefix: 'TOLL',
    openingFils: 4000,
    confirmsAfterMinutes: 0,
    routes(http, balances) {
      http.post<{ Body: { number: string; pin: string } }>(
        '/accounts/verify',
        async ({ body }, reply) => {
          const account = body.pin === WRONG_PIN ? undefined : await balances.find(body.number);
          return account ?? reply.code(404).send();
        },
      );
    },
  });
