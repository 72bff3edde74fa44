import type { Routes } from '../../platform/http/routes.ts';
import { refreshBalances } from './balances.ts';
import type { AccountsContext } from './context.ts';
import { linkFareCard, linkTollAccount, unlinkAccount } from './link-accounts.ts';
import { listLoadsInDoubt, settleLoad } from './loads-in-doubt.ts';
import { readAccounts, readLoad } from './read-accounts.ts';
import { redeemPoints } from './redeem-points.ts';
import { beginTap, relayResponse } from './relay-tap.ts';
import { sendByNumber } from './top-ups.ts';

export function routes(context: AccountsContext): Partial<Routes> {
  const { db } = context;
  return {
    'GET /v1/accounts': ({ userId }) => readAccounts(db, userId),
    'POST /v1/accounts/refresh': ({ userId }) => refreshBalances(context, userId),
    'POST /v1/accounts/fare-card': ({ userId, body }) => linkFareCard(context, userId, body.tagId),
    'POST /v1/accounts/toll': ({ userId, body }) => linkTollAccount(context, userId, body),
    'DELETE /v1/accounts/:id': ({ userId, params }) => unlinkAccount(context, userId, params.id),
    'GET /v1/loads/:id': ({ userId, params }) => readLoad(db, { userId, id: params.id }),
    'POST /v1/loads/:id/send': ({ userId, params }) =>
      sendByNumber(context, { userId, id: params.id }),
    'POST /v1/rewards/redemptions': ({ userId, body }) => redeemPoints(context, userId, body),
    'POST /v1/taps': ({ userId }) => beginTap(context, userId),
    'POST /v1/taps/:id/responses': ({ userId, params, body }) =>
      relayResponse(context, { userId, id: params.id }, body.response),
    'GET /v1/staff/loads/in-doubt': () => listLoadsInDoubt(context),
    'POST /v1/staff/loads/:id/settle': ({ staffId, params, body }) =>
      settleLoad(context, staffId, params.id, body),
  };
}
