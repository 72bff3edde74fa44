import type { Rule } from './rule.ts';

/** A subject with nothing said about it. It may finish the last message; else these apply. */
export const FRAGMENT_RULES: Rule[] = [
  [['fareCard.recharge', 'accounts', 'account.link'], 'fareCard'],
  [['toll.recharge', 'accounts', 'account.link'], 'toll ~3'],
  [['fareCard.recharge', 'toll.recharge'], 'recharge ~1', 'add balance|money ~0'],
  [['parking.start', 'parking.map', 'parking.session'], 'parking|zoneCode !foreign ~2'],
  [['licence.renew', 'documents'], 'licence ~2'],
  [['licence.renew', 'registration.renew', 'permit.list'], 'renew ~0'],
  [['parking.extend', 'permit.list'], 'extend|late brief ~0'],
  [['test.book', 'test.list'], 'test|appointment|book ~0'],
  [['vehicle.add', 'test.book', 'registration.renew'], 'vehicle|plate ~0'],
  [['report.new', 'report.list'], 'report|violation ~2'],
];
