import {
  fitDuration,
  isAction,
  LONGEST_STAY_MINUTES,
  type Action,
  type ActionName,
} from '@city/domain';
import type { Concept } from '../vocabulary/index.ts';
import type { Quantities } from './quantities.ts';
import { means, type Term } from './terms.ts';

/** Each parameter's candidates, the weakest first. */
function candidatesFor(
  name: ActionName,
  terms: Term[],
  { minutes: wanted, numbers }: Quantities,
): Record<string, unknown[]> {
  const minutes = wanted ? [fitDuration(wanted, LONGEST_STAY_MINUTES)] : [];
  const named = (...concepts: Concept[]) =>
    terms.flatMap((term) => concepts.filter((concept) => means(term, concept)));
  const implied = (value: string, ...concepts: Concept[]) => named(...concepts).map(() => value);

  const byAction: Partial<Record<ActionName, Record<string, unknown[]>>> = {
    'parking.start': { zone: terms.map(({ zoneCode }) => zoneCode), minutes },
    'parking.extend': { minutes },
    'permit.apply': {
      type: [...named('resident', 'commercial'), ...named('senior', 'determination')],
    },
    documents: { kind: [...named('licence', 'registration', 'permit'), ...named('receipt')] },
    locations: {
      category: [
        ...implied('serviceCentre', 'office'),
        ...implied('tollGate', 'gate'),
        ...implied('testCentre', 'vehicleTest'),
        ...named('serviceCentre', 'testCentre'),
        ...named('tollGate', 'kiosk', 'eyeTest', 'drivingSchool'),
      ],
    },
    'fareCard.recharge': { amount: numbers },
    'toll.recharge': { amount: numbers },
    'account.link': { kind: named('fareCard', 'toll') },
    'report.new': {
      type: [
        ...implied('issue', 'roadPart'),
        ...implied('violation', 'someone', 'vehicle'),
        ...implied('issue', 'fault'),
        ...implied('violation', 'parked', 'misconduct', 'violation'),
        ...implied('issue', 'hazard'),
      ],
    },
  };
  return byAction[name] ?? {};
}

/** The last valid value wins, which is what a correction asks for. An invalid one is left for the screen to ask. */
export function withParameters(name: ActionName, terms: Term[], quantities: Quantities): Action {
  const candidates = candidatesFor(name, terms, quantities);
  const entries = Object.entries(candidates).flatMap(([key, values]) => {
    const value = values.findLast(
      (each) => each !== undefined && isAction({ name, params: { [key]: each } }),
    );
    return value === undefined ? [] : [[key, value] as const];
  });
  return { name, params: Object.fromEntries(entries) };
}
