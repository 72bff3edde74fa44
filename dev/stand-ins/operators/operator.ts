import { addMinutes, formats, hasPassed } from '@city/domain';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import { choices, table } from '../page.ts';
import { requireApiKey } from '../require-api-key.ts';
import type { StandIn, StandInContext } from '../stand-in.ts';

interface Options {
  title: string;
  path: string;
  settingPrefix: string;
  openingFils: number;
  capFils?: number;
  confirmsAfterMinutes: number;
  routes: (http: FastifyInstance, balances: Balances) => void;
}

interface TopUp {
  number: string;
  amountFils: number;
  dueAt: string;
  state: 'waiting' | 'confirmed' | 'refused';
}

const TRIP_FILS = 600;
const ACCOUNTS_SHOWN = 15;

function createBalances({ store }: StandInContext, { path, openingFils, capFils }: Options) {
  const book = store.collection<{ number: string; balanceFils: number }>(`${path}-balances`);
  const of = (number: string) => book.get(number)?.balanceFils ?? openingFils;
  const add = (number: string, fils: number) =>
    book.set(number, { number, balanceFils: of(number) + fils });
  return {
    of,
    add,
    all: () => book.values(),
    async find(number: string) {
      if (number.endsWith('0000')) return undefined;
      if (!book.get(number)) await add(number, 0);
      return { balanceFils: of(number), capFils };
    },
    accepts: (number: string, fils: number) =>
      !number.endsWith('9999') && of(number) + fils <= (capFils ?? Infinity),
  };
}

export type Balances = ReturnType<typeof createBalances>;

/** What the stand-ins for the fare card's issuer and the toll operator have in common. */
export function createOperator(
  context: StandInContext,
  options: Options,
): StandIn & { balances: Balances } {
  const { clock, store } = context;
  const { title, path, settingPrefix } = options;
  const apiKey = `${path}-development-key`;
  const balances = createBalances(context, options);
  const topUps = store.collection<TopUp>(`${path}-top-ups`);
  const { money } = formats.en;

  async function advance(id: string, topUp: TopUp): Promise<TopUp['state']> {
    const { number, amountFils, dueAt } = topUp;
    if (topUp.state !== 'waiting') return topUp.state;
    const outcome = balances.accepts(number, amountFils) ? 'confirmed' : 'refused';
    const state = hasPassed(dueAt, clock.now()) ? outcome : 'waiting';
    await Promise.all([
      topUps.set(id, { ...topUp, state }),
      balances.add(number, state === 'confirmed' ? amountFils : 0),
    ]);
    return state;
  }

  return {
    title,
    path,
    balances,
    environment: (url) => ({ [`${settingPrefix}_URL`]: url, [`${settingPrefix}_API_KEY`]: apiKey }),

    routes(http) {
      http.addHook('onRequest', requireApiKey(apiKey));
      http.post<{ Body: { number: string } }>(
        '/accounts/lookup',
        async ({ body }, reply) => (await balances.find(body.number)) ?? reply.code(404).send(),
      );
      http.put<{ Params: { id: string }; Body: Pick<TopUp, 'number' | 'amountFils'> }>(
        '/top-ups/:id',
        async ({ params: { id }, body }) => {
          const dueAt = addMinutes(clock.now(), options.confirmsAfterMinutes).toISOString();
          const state = await advance(id, topUps.get(id) ?? { ...body, dueAt, state: 'waiting' });
          return { state, balanceFils: balances.of(body.number) };
        },
      );
      http.put<{ Params: { id: string } }>('/top-ups/:id/void', async ({ params: { id } }) => {
        const topUp = topUps.get(id) ?? { number: '', amountFils: 0, dueAt: '', state: 'waiting' };
        if (topUp.state === 'confirmed')
          return { state: 'confirmed', balanceFils: balances.of(topUp.number) };
        await topUps.set(id, { ...topUp, state: 'refused' });
        return { state: 'refused' };
      });
      options.routes(http, balances);
    },

    panel: () =>
      [
        html`<p>
          A number that ends in 0000 is unknown. One that ends in 9999 refuses every recharge.
        </p>`,
        choices(`/control/${path}/trip`, 'trip', {
          all: `Charge everyone ${money(TRIP_FILS)} for a trip`,
        }),
        table(
          ['Number', 'Balance'],
          balances
            .all()
            .slice(-ACCOUNTS_SHOWN)
            .map(({ number, balanceFils }) => [number, money(balanceFils)]),
        ),
      ].join(''),

    controls(http) {
      http.post('/trip', async (_request, reply) => {
        await Promise.all(balances.all().map(({ number }) => balances.add(number, -TRIP_FILS)));
        return reply.redirect('/', 303);
      });
    },
  };
}
