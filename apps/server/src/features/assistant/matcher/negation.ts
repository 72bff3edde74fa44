import type { Concept } from '../vocabulary/index.ts';
import { means, type Term } from './terms.ts';

const VERBS: Concept[] = [
  'extend',
  'end',
  'start',
  'renew',
  'recharge',
  'link',
  'remove',
  'cancel',
  'book',
  'apply',
  'report',
];

/** "Not" before anything else describes a trouble ("not approved"), and takes nothing back. */
// prettier-ignore
const CHOICES: Concept[] = [
  ...VERBS, 'new', 'fareCard', 'toll', 'parking', 'permit', 'licence', 'registration', 'receipt', 'balance',
  'determination', 'senior', 'resident', 'commercial', 'serviceCentre', 'tollGate', 'kiosk', 'eyeTest',
  'drivingSchool', 'vehicleTest', 'violation', 'foreign',
];

const isQuantity = (term: Term) =>
  term.value !== undefined || means(term, 'hour', 'twoHours', 'minute', 'half', 'quarter');

/** Leaves out what the user takes back: "not nol, Salik", "I don't want to renew". */
export function withoutNegated(terms: Term[]): Term[] {
  let cancelling: 'clause' | 'choice' | 'verb' | 'quantity' | undefined;

  return terms.filter((term) => {
    const before = cancelling;
    if (before === 'clause' && !means(term, 'but', 'want')) return false;
    if (before && term.concepts.length === 1 && means(term, 'article', 'my')) return true;

    cancelling = undefined;
    if (means(term, 'refusal')) cancelling = 'clause';
    else if (means(term, 'not')) cancelling = 'choice';
    else if (means(term, 'no')) cancelling = 'verb';
    else if ((before === 'choice' || before === 'quantity') && isQuantity(term)) {
      cancelling = 'quantity';
      return false;
    }
    if (before === 'choice') return !means(term, ...CHOICES) && !term.zoneCode;
    return !(before === 'verb' && means(term, ...VERBS));
  });
}
