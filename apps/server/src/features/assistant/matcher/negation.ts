import type { Concept } from '../vocabulary/index.ts';
import { means, VERBS, type Term } from './terms.ts';

/** "Not" before anything else describes a trouble ("not approved"), and takes nothing back. */
// prettier-ignore
const CHOICES: Concept[] = [
  ...VERBS, 'new', 'fareCard', 'toll', 'parking', 'permit', 'licence', 'registration', 'receipt', 'balance',
  'determination', 'senior', 'resident', 'commercial', 'serviceCentre', 'tollGate', 'kiosk', 'eyeTest',
  'drivingSchool', 'vehicleTest', 'violation', 'fine', 'refund', 'points', 'emergency', 'foreign',
];

const isQuantity = (term: Term) =>
  term.value !== undefined || means(term, 'hour', 'twoHours', 'minute', 'half', 'quarter');

/** "Not nol, Salik", "don't add 50" and "I don't want to renew". */
function withoutNegated(terms: Term[]): Term[] {
  let cancelling: 'clause' | 'choice' | 'verb' | 'quantity' | undefined;

  return terms.filter((term) => {
    const before = cancelling;
    if (before === 'clause' && !means(term, 'but', 'want', 'so')) return false;
    if (before && !isQuantity(term) && (means(term, 'article') || term.concepts.join() === 'my'))
      return true;

    cancelling = undefined;
    if (means(term, 'refusal')) cancelling = 'clause';
    else if (means(term, 'not')) cancelling = 'choice';
    else if (means(term, 'no')) cancelling = 'verb';
    else if (before === 'choice' && (isQuantity(term) || means(term, ...VERBS))) {
      cancelling = 'quantity';
      return false;
    } else if (before === 'quantity' && isQuantity(term)) {
      cancelling = 'quantity';
      return false;
    }
    if (before === 'choice') return !means(term, ...CHOICES) && !term.zoneCode;
    return !(before === 'verb' && means(term, ...VERBS));
  });
}

/** "Nol, sorry, Salik". */
function withoutCorrectedAccount(terms: Term[]): Term[] {
  const isAccount = (term: Term) => means(term, 'fareCard', 'toll');
  const last = terms.findLastIndex(isAccount);
  const correction = terms.findLastIndex((term, at) => at < last && means(term, 'correction'));
  return terms.filter((term, at) => at > correction || !isAccount(term));
}

/** "Before I get a fine". */
function withoutAvoidedFine(terms: Term[]): Term[] {
  const REACH = 4;
  return terms.filter(
    (term, at) =>
      !means(term, 'fine', 'fined') ||
      !terms.slice(Math.max(0, at - REACH), at).some((each) => means(each, 'avoid')),
  );
}

/** Leaves out what the user takes back, or does not want. */
export const withoutRetracted = (terms: Term[]) =>
  withoutAvoidedFine(withoutCorrectedAccount(withoutNegated(terms)));
