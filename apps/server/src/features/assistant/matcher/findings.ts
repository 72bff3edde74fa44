import { isRechargeAmount, PARKING_STEP_MINUTES } from '@city/domain';
import type { Finding, Situation } from '../rules/rule.ts';
import type { Period } from '../vocabulary/periods.ts';
import { tellsSeniorAge } from './age.ts';
import { amountsIn, minutesFor } from './parameters.ts';
import type { CastQuantity } from './roles.ts';
import { asksWhatParkingCost, asksWhatWasPaid } from './spending.ts';
import { means, type Term } from './terms.ts';

const BRIEF_WORDS = 4;
/** A larger number may be a PIN. */
const LARGEST_LIKELY_AMOUNT = 1000;
const QUESTION_OPENING = /^(is|are|am|do|does|will|should|هل|في|فيه)( |$)/;

/** What can be said of a message besides the concepts in it. */
export function findingsOf(terms: Term[], quantities: CastQuantity[], periods: Period[]): string[] {
  const zoneCodes = new Set(terms.flatMap(({ zoneCode }) => zoneCode ?? []));
  const durations = minutesFor(undefined, quantities);
  const words = terms.filter(
    (term) => !means(term, 'but', 'article', 'can', 'want', 'greeting') && term.text !== 'i',
  );
  const payment = terms.findIndex(
    (term) => means(term, 'paid') || (means(term, 'recharge') && means(term, 'done')),
  );

  const findings: Record<Exclude<Finding, Situation>, boolean> = {
    duration: durations.length > 0,
    stay: durations.some((minutes) => minutes >= PARKING_STEP_MINUTES / 2),
    statedDuration: quantities.some(({ unitMinutes, role }) => unitMinutes && role === 'stated'),
    amount: amountsIn(quantities).some(({ value }) => isRechargeAmount(value * 100)),
    anyAmount: amountsIn(quantities).some(({ value }) => value <= LARGEST_LIKELY_AMOUNT),
    seniorAge: tellsSeniorAge(terms),
    zoneCode: zoneCodes.size > 0,
    twoZones: zoneCodes.size > 1,
    period: periods.length > 0,
    whatWasPaid: asksWhatWasPaid(terms),
    whatParkingCost: asksWhatParkingCost(terms, quantities),
    brief: words.length <= BRIEF_WORDS,
    yesOrNo: QUESTION_OPENING.test(
      terms.find((term) => !means(term, 'but', 'greeting'))?.text ?? '',
    ),
    paidInVain:
      payment >= 0 &&
      terms
        .slice(payment + 1)
        .some((term) => means(term, 'not', 'negative', 'notArrived', 'failed')),
  };
  const found = Object.entries(findings).flatMap(([name, holds]) => (holds ? name : []));
  return findings.whatParkingCost ? [...found, 'parking'] : found;
}
