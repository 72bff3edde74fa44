import { randomInt } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { IssuerStep } from '../../../apps/server/src/integrations/operators/index.ts';
import {
  COMMANDS,
  decodeFrame,
  encodeFrame,
  STATUS,
} from '../../mobile/fare-card/chip-protocol.ts';
import type { StandInContext } from '../stand-in.ts';
import { createOperator, type Balances } from './operator.ts';

interface Write {
  loadId: string;
  amountFils: number;
}

/** Yields a command's code and value, is given the card's answer, and ends in a reading or a refusal. */
type Script = AsyncGenerator<[code: string, value?: number], IssuerStep, number>;

interface Tap {
  session: number;
  tagId?: string;
  script?: Script;
}

const BROKEN: IssuerStep = { step: 'broken' };
const randomNumber = () => randomInt(1, 2 ** 40);

/** It writes a load as often as it is asked to, so that only the server keeps that to once. */
function registerTaps(http: FastifyInstance, { store }: StandInContext, balances: Balances) {
  const taps = new Map<string, Tap>();
  const writes = store.collection<Write & { hasLanded: boolean }>('fare-card-writes');
  const landedLoads = store.collection<string[]>('fare-card-landed-loads');

  /** The number of a card's last write is the only evidence that the write landed. */
  async function reading(tagId: string, lastWriteNumber: number): Promise<IssuerStep> {
    const loadIds = () => landedLoads.get(tagId) ?? [];
    const write = writes.get(String(lastWriteNumber));
    if (write && !write.hasLanded) {
      await Promise.all([
        writes.set(String(lastWriteNumber), { ...write, hasLanded: true }),
        landedLoads.set(tagId, [...loadIds(), write.loadId]),
        balances.add(tagId, write.amountFils),
      ]);
    }
    return { step: 'read', tagId, balanceFils: balances.of(tagId), loadIds: loadIds() };
  }

  async function* readCard(): Script {
    const tagId = String(yield [COMMANDS.authenticate]).padStart(10, '0');
    if (!(await balances.find(tagId))) return { step: 'refused' };
    return reading(tagId, yield [COMMANDS.read]);
  }

  async function* writeCard(tagId: string, write: Write): Script {
    if (!balances.accepts(tagId, write.amountFils)) return { step: 'refused' };
    const writeNumber = randomNumber();
    await writes.set(String(writeNumber), { ...write, hasLanded: false });
    yield [COMMANDS.credit, write.amountFils];
    yield [COMMANDS.writeNumber, writeNumber];
    return reading(tagId, yield [COMMANDS.commit]);
  }

  async function advance(tap: Tap, script: Script, answer = 0): Promise<IssuerStep> {
    const next = await script.next(answer);
    tap.script = next.done ? undefined : script;
    if (next.done) {
      if (next.value.step === 'read') tap.tagId = next.value.tagId;
      return next.value;
    }
    const [code, value = 0] = next.value;
    return {
      step: 'send',
      command: encodeFrame(code, tap.session, value),
      isCommit: code === COMMANDS.commit,
    };
  }

  http.put<{ Params: { id: string } }>('/taps/:id', ({ params }) => {
    const tap = { session: randomNumber() };
    taps.set(params.id, tap);
    return advance(tap, readCard());
  });

  http.post<{ Params: { id: string }; Body: Write }>(
    '/taps/:id/loads',
    async ({ params, body }) => {
      const tap = taps.get(params.id);
      return tap?.tagId && !tap.script ? advance(tap, writeCard(tap.tagId, body)) : BROKEN;
    },
  );

  http.post<{ Params: { id: string }; Body: { response: string } }>(
    '/taps/:id/responses',
    async ({ params, body }) => {
      const tap = taps.get(params.id);
      const { code, session, value } = decodeFrame(body.response);
      if (tap?.script && code === STATUS.ok && session === tap.session)
        return advance(tap, tap.script, value);
      taps.delete(params.id);
      return BROKEN;
    },
  );
}

export const createFareCardIssuer = (context: StandInContext) =>
  createOperator(context, {
    title: 'Fare card issuer',
    path: 'fare-card',
    settingPrefix: 'FARE_CARD',
    openingFils: 1000,
    capFils: 100_000,
    confirmsAfterMinutes: 1,
    routes: (http, balances) => registerTaps(http, context, balances),
  });
