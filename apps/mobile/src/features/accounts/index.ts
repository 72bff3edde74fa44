import { ACCOUNT_KINDS, LOAD_METHODS, LOAD_STATUSES } from '@city/domain';
import { defineService } from '../../define-service.ts';
import { accountCards } from './home-cards.tsx';
import { rechargeView } from './product-view.tsx';
import { refreshBalances } from './queries.ts';

const load = { kind: ACCOUNT_KINDS, method: LOAD_METHODS, status: LOAD_STATUSES };
const overview = { accounts: { kind: ACCOUNT_KINDS }, openLoads: load };

export const accounts = defineService({
  products: { fareCardRecharge: rechargeView, tollRecharge: rechargeView },
  homeCards: [accountCards],
  onHomeRefresh: [refreshBalances],
  knownValues: [
    { 'GET /v1/dashboard': overview, 'GET /v1/accounts': overview, 'GET /v1/loads/:id': load },
  ],
});
