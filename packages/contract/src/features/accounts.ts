import { ACCOUNT_KINDS, LOAD_METHODS, LOAD_STATUSES, MAX_NOTE_LENGTH } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Exact, Fils, Id, Moment, Text } from '../shapes.ts';

/** A fare card's tag ID, or a toll account's number. */
const identity = { kind: Type.Enum(ACCOUNT_KINDS), number: Type.String() };
const method = Type.Enum(LOAD_METHODS);

const FareCardOrder = Exact({
  product: Type.Literal('fareCardRecharge'),
  accountId: Id,
  amountFils: Fils,
  method,
});
const TollOrder = Exact({
  product: Type.Literal('tollRecharge'),
  accountId: Id,
  amountFils: Fils,
});

const recharge = { ...identity, method };
const FareCardItem = Type.Object({ product: Type.Literal('fareCardRecharge'), ...recharge });
const TollItem = Type.Object({ product: Type.Literal('tollRecharge'), ...recharge });

const LinkedAccount = Type.Object({
  id: Id,
  ...identity,
  /** Below zero when tolls are owed. */
  balanceFils: Type.Integer(),
  balanceReadAt: Moment,
  /** The operator gave no balance when it was last asked. */
  isStale: Type.Boolean(),
});
export type LinkedAccount = Static<typeof LinkedAccount>;

/** Its id is that of the purchase which paid for it, unless points did. */
export const Load = Type.Object({
  id: Id,
  ...recharge,
  amountFils: Fils,
  status: Type.Enum(LOAD_STATUSES),
  isReward: Type.Boolean(),
});
export type Load = Static<typeof Load>;

const LoadInDoubt = Type.Object({
  id: Id,
  ...recharge,
  amountFils: Fils,
  paidAt: Moment,
  isReward: Type.Boolean(),
  /** For a reward, its id. */
  receiptRef: Type.String(),
});
export type LoadInDoubt = Static<typeof LoadInDoubt>;

export const Accounts = Type.Object({
  accounts: Type.Array(LinkedAccount),
  /** Paid for, and not yet known to have arrived. */
  openLoads: Type.Array(Load),
});
export type Accounts = Static<typeof Accounts>;

/** Bytes to or from a fare card, in hexadecimal. Only the card and its issuer can read them. */
export const CardBytes = Type.String({ pattern: '^([0-9a-f]{2})*$', maxLength: 1024 });

const TapStep = Type.Union([
  Type.Object({ step: Type.Literal('send'), tapId: Id, command: CardBytes }),
  Type.Object({ step: Type.Literal('done'), tagId: Type.String() }),
]);
export type TapStep = Static<typeof TapStep>;

const endpoints = defineEndpoints({
  'GET /v1/accounts': {
    audience: 'user',
    summary: 'List linked accounts with their last known balances, and open loads',
    response: Accounts,
  },
  'POST /v1/accounts/refresh': {
    audience: 'user',
    summary: 'Ask the operators for the balances; one that does not answer keeps its last',
  },
  'POST /v1/accounts/fare-card': {
    audience: 'user',
    summary: 'Link a fare card by its tag ID',
    body: Exact({ tagId: Text(40) }),
    response: LinkedAccount,
  },
  'POST /v1/accounts/toll': {
    audience: 'user',
    summary: 'Link a toll account; the PIN is passed to the operator and forgotten',
    body: Exact({ number: Text(40), pin: Text(40) }),
    response: LinkedAccount,
  },
  'DELETE /v1/accounts/:id': {
    audience: 'user',
    summary: 'Unlink an account that has no recharge under way',
    params: ById,
  },
  'GET /v1/loads/:id': { audience: 'user', summary: 'Read a load', params: ById, response: Load },
  'POST /v1/loads/:id/send': {
    audience: 'user',
    summary: 'Send a load that waits for a tap to the operator by number instead',
    params: ById,
    response: Load,
  },
  'POST /v1/taps': {
    audience: 'user',
    summary: 'Begin to relay between a fare card and its issuer, ending the user’s earlier tap',
    response: TapStep,
  },
  'POST /v1/taps/:id/responses': {
    audience: 'user',
    summary: 'Relay the card’s response to the last command',
    params: ById,
    body: Exact({ response: CardBytes }),
    response: TapStep,
  },
  'GET /v1/staff/loads/in-doubt': {
    audience: ['finance', 'administrator'],
    summary: 'List the oldest loads that have been in doubt for a day',
    response: Type.Array(LoadInDoubt),
  },
  'POST /v1/staff/loads/:id/settle': {
    audience: 'administrator',
    summary: 'Record that such a load arrived, or else refund it',
    params: ById,
    body: Exact({ hasArrived: Type.Boolean(), reason: Text(MAX_NOTE_LENGTH) }),
  },
});

export const accounts = {
  endpoints,
  products: [
    { order: FareCardOrder, item: FareCardItem },
    { order: TollOrder, item: TollItem },
  ],
  home: Accounts.properties,
  refusals: {
    invalidTagId: refusal(422, 'A tag ID has ten digits'),
    invalidTollDetails: refusal(422, 'A toll account’s number has eight digits, and its PIN four'),
    fareCardRefused: refusal(422, 'The issuer does not accept the card'),
    wrongTollDetails: refusal(422, 'The operator does not recognise the number and PIN'),
    accountAlreadyLinked: refusal(409, 'Another account of that kind is linked'),
    invalidRechargeAmount: refusal(422, 'Recharges run from AED 20 to 500 in steps of 10'),
    balanceCapReached: refusal<{ capFils: number; availableFils: number }>(
      422,
      'The card’s balance would pass its cap',
    ),
    loadPending: refusal(409, 'A recharge is still under way'),
    loadInDoubt: refusal(409, 'Only a tap can tell whether the load was written'),
    loadRefused: refusal(409, 'The issuer refused the load, and it is being refunded'),
    wrongCard: refusal<{ linked: string; tapped: string }>(409, 'That is not the linked card'),
    tapInterrupted: refusal(409, 'The exchange with the card broke off'),
    tapTakenOver: refusal(409, 'A later tap has taken over'),
  },
  staffRefusals: { loadNotInDoubt: refusal(409, 'The load is not among those in doubt') },
};
