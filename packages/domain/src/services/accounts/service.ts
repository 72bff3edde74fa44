import { defineService, oneOf, type Check } from '../define-service.ts';
import { ACCOUNT_KINDS, isRechargeAmount } from './rules.ts';

const amount: Check = (dirhams) => typeof dirhams === 'number' && isRechargeAmount(dirhams * 100);

export const accounts = defineService({
  screens: {
    '/accounts': [],
    '/accounts/fare-card/link': [],
    '/accounts/fare-card/recharge': ['amount', 'method'],
    '/accounts/toll/link': [],
    '/accounts/toll/recharge': ['amount', 'method'],
    '/accounts/loads/:id': [],
  },
  entrances: {
    fareCardRecharge: {
      group: 'accounts',
      concepts: ['fareCard', 'transit', 'recharge', 'balance', 'card'],
      name: { en: 'Recharge nol', ar: 'تعبئة نول' },
      summary: { en: 'Add credit to your fare card', ar: 'تعبئة رصيد بطاقة المواصلات' },
    },
    tollRecharge: {
      group: 'accounts',
      concepts: ['toll', 'recharge', 'balance', 'account'],
      name: { en: 'Recharge Salik', ar: 'تعبئة سالك' },
      summary: { en: 'Add credit to your toll account', ar: 'تعبئة رصيد حساب التعرفة المرورية' },
    },
    accounts: {
      group: 'accounts',
      concepts: ['fareCard', 'toll', 'balance', 'link', 'account', 'card'],
      onlyShows: true,
      name: { en: 'My balances', ar: 'أرصدتي' },
      summary: {
        en: 'Link, check or unlink nol and Salik',
        ar: 'ربط نول وسالك والاطلاع على الرصيد',
      },
    },
  },
  transactionKinds: {
    recharge: {
      name: { en: 'nol recharge', ar: 'تعبئة نول' },
      initialVatPercent: 0,
      concepts: ['fareCard'],
    },
    toll: {
      name: { en: 'Salik recharge', ar: 'تعبئة سالك' },
      initialVatPercent: 0,
      concepts: ['toll'],
    },
  },
  actions: {
    'fareCard.recharge': { amount },
    'toll.recharge': { amount },
    'account.link': { kind: oneOf(ACCOUNT_KINDS) },
    accounts: {},
  },
  helpTopics: ['missingRecharge'],
  auditActions: { rechargeConfirmed: { en: 'Confirmed a recharge', ar: 'تأكيد وصول تعبئة' } },
  deletionObstacles: ['recharge'],
});
