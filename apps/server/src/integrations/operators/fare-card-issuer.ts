import { CardBytes } from '@city/contract';
import { Type, type Static } from 'typebox';
import type { Settings } from '../../platform/settings.ts';
import { Balance, connectOperator, type Operator } from './operator.ts';

const CardReading = Type.Object({
  step: Type.Literal('read'),
  tagId: Type.String({ pattern: '^\\d{10}$' }),
  balanceFils: Balance,
  /** Our loads that have reached this card. The balance proves nothing, since travel changes it. */
  loadIds: Type.Array(Type.String()),
});
export type CardReading = Static<typeof CardReading>;

const IssuerStep = Type.Union([
  Type.Object({ step: Type.Literal('send'), command: CardBytes, isCommit: Type.Boolean() }),
  CardReading,
  /** The card, or the load asked for, will never be accepted. */
  Type.Object({ step: Type.Literal('refused') }),
  /** The response was not the one due, or the tap has lapsed. */
  Type.Object({ step: Type.Literal('broken') }),
]);
export type IssuerStep = Static<typeof IssuerStep>;

/** The issuer holds the card's keys, so it builds every command and checks every response. */
export interface FareCardIssuer extends Operator {
  /** Its commands lead to a reading. */
  beginTap(tapId: string): Promise<IssuerStep>;
  /** Allowed after a reading. Its commands end with the commit, and lead to another reading. */
  beginWrite(tapId: string, load: { id: string; amountFils: number }): Promise<IssuerStep>;
  respond(tapId: string, response: string): Promise<IssuerStep>;
}

export function connectFareCardIssuer(settings: Settings): FareCardIssuer {
  const { FARE_CARD_URL, FARE_CARD_API_KEY } = settings;
  const { operator, send } = connectOperator('fareCardIssuer', FARE_CARD_URL, FARE_CARD_API_KEY);
  const step = async (...call: Parameters<typeof send>) => (await send(...call)).read(IssuerStep);
  return {
    ...operator,
    beginTap: (tapId) => step('PUT', `/taps/${tapId}`, {}),
    beginWrite: (tapId, { id, amountFils }) =>
      step('POST', `/taps/${tapId}/loads`, { loadId: id, amountFils }),
    respond: (tapId, response) => step('POST', `/taps/${tapId}/responses`, { response }),
  };
}
