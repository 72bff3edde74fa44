import {
  ACCOUNT_KINDS,
  linkTo,
  LOAD_METHODS,
  LOAD_STATUSES,
  TRANSACTION_KIND_NAMES,
  type AccountKind,
} from '@city/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Route from 'lucide-react-native/icons/route';
import Wallet from 'lucide-react-native/icons/wallet';
import { defineFeature } from '../../define-feature.ts';
import { accountCards } from './home-cards.tsx';
import { linkingLink } from './kinds.ts';
import { rechargeView } from './product-view.tsx';
import { refreshBalances } from './queries.ts';
import { refusals } from './refusals.ts';

const load = { kind: ACCOUNT_KINDS, method: LOAD_METHODS, status: LOAD_STATUSES };
const overview = { accounts: { kind: ACCOUNT_KINDS }, openLoads: load };

export const accounts = defineFeature({
  products: {
    fareCardRecharge: { ...rechargeView, name: TRANSACTION_KIND_NAMES.recharge },
    tollRecharge: { ...rechargeView, name: TRANSACTION_KIND_NAMES.toll },
  },
  homeCards: [accountCards],
  onHomeRefresh: [refreshBalances],
  knownValues: [
    { 'GET /v1/dashboard': overview, 'GET /v1/accounts': overview, 'GET /v1/loads/:id': load },
  ],
  refusals,
  entrances: {
    fareCardRecharge: { icon: CreditCard, link: linkTo('/accounts/fare-card/recharge') },
    tollRecharge: { icon: Route, link: linkTo('/accounts/toll/recharge') },
    accounts: { icon: Wallet, link: linkTo('/accounts') },
  },
  offers: {
    'fareCard.recharge': 'fareCardRecharge',
    'toll.recharge': 'tollRecharge',
    'account.link': ({ kind }) => ({
      name: { en: 'Link an account', ar: 'ربط حساب' },
      link: kind ? linkingLink(kind as AccountKind) : linkTo('/accounts'),
    }),
    accounts: 'accounts',
  },
  deletionObstacles: {
    recharge: {
      link: linkTo('/accounts'),
      en: { title: 'A recharge', detail: 'It has not reached your card or account yet.' },
      ar: { title: 'تعبئة رصيد', detail: 'لم تصل إلى بطاقتك أو حسابك بعد.' },
    },
  },
});
