import type { Rule } from './rule.ts';

/** For nol and Salik. */
export const ACCOUNT_RULES: Rule[] = [
  [
    'accounts',
    'remove|cancel fareCard|toll',
    'cancel|remove link ~1',
    'linked account|card|fareCard|toll !link ~2',
  ],
  ['account.link', 'link fareCard|toll', 'link transit card'],
  [
    'accounts',
    'fareCard|toll howMuch remaining !amount',
    'fareCard|toll howMuch|show|own balance|remaining|money !recharge !add !amount !low',
    'fareCard|toll howMuch|show|yesOrNo low !recharge !add !amount',
    'fareCard|toll done status|show|current|howMuch|arrived !amount !want',
  ],
  [['fareCard.recharge', 'toll.recharge'], 'fareCard toll recharge|amount|low'],
  [
    'fareCard.recharge',
    'fareCard recharge|amount|pay !parking',
    'fareCard recharge',
    'fareCard add|extend|more money|balance|currency',
    'fareCard add anyAmount|operator !parking',
    'fareCard low',
    'transit recharge ~2',
    'transit card|balance amount|low',
  ],
  [
    'toll.recharge',
    'toll|tollGate recharge|amount|pay ~6',
    'toll|tollGate add|extend|more money|balance|currency',
    'toll add anyAmount|operator !parking ~4',
    'toll|tollGate low ~3',
  ],
  [
    'account.link',
    'fareCard|toll add !parking ~4',
    'fareCard|toll new app',
    'link account|card !when ~0',
  ],
  [
    'accounts',
    'fareCard|toll balance|howMuch|remaining|money|show|account|isThere|own|holding !parking !cost ~4',
    'fareCard|toll my !parking !fault ~0',
    'balance brief !recharge !add !amount !extend ~0',
  ],
];
