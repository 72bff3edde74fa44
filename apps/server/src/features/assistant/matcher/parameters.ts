import {
  fitDuration,
  isAction,
  LONGEST_STAY_MINUTES,
  type Action,
  type ActionName,
} from '@city/domain';
import type { Concept } from '../vocabulary/index.ts';
import { tellsSeniorAge } from './age.ts';
import { valuesAs, type CastQuantity } from './roles.ts';
import { means, type Term } from './terms.ts';

/** Below are counts of things, and above are plates and account numbers. */
const AMOUNT_LIKE = { min: 5, max: 5000 };

export const amountsIn = (quantities: CastQuantity[]) =>
  quantities.filter(
    ({ value, unitMinutes, role }) =>
      !unitMinutes && value >= AMOUNT_LIKE.min && value <= AMOUNT_LIKE.max && role !== 'stated',
  );

/** How long someone will be away says how long to park, but not how much to add. */
export const minutesFor = (name: ActionName | undefined, quantities: CastQuantity[]) =>
  valuesAs(
    quantities.filter(({ unitMinutes }) => unitMinutes),
    ...(name === 'parking.extend'
      ? (['asked', 'bare'] as const)
      : (['asked', 'bare', 'aside'] as const)),
  );

/** In "50 on nol and 100 on Salik", amounts and accounts come in the same order. */
function amountsFor(account: Concept, terms: Term[], quantities: CastQuantity[]): number[] {
  const amounts = amountsIn(quantities);
  const accounts = [
    ...new Set(
      terms.flatMap((term) =>
        (['fareCard', 'toll'] as Concept[]).filter((each) => means(term, each)),
      ),
    ),
  ];
  const own =
    accounts.length === 2 && amounts.length === 2
      ? amounts.splice(accounts.indexOf(account), 1)
      : amounts;
  return valuesAs(own, 'asked', 'bare');
}

/** Each parameter's candidates, the weakest first. */
function candidatesFor(name: ActionName, terms: Term[]): Record<string, unknown[]> {
  const named = (...concepts: Concept[]) =>
    terms.flatMap((term) => concepts.filter((concept) => means(term, concept)));
  const implied = (value: string, ...concepts: Concept[]) => named(...concepts).map(() => value);

  const byAction: Partial<Record<ActionName, Record<string, unknown[]>>> = {
    'parking.start': { zone: terms.map(({ zoneCode }) => zoneCode) },
    'permit.apply': {
      type: [
        ...(tellsSeniorAge(terms) ? ['senior'] : []),
        ...named('resident', 'commercial'),
        ...named('senior', 'determination'),
      ],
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

/** Each amount or duration that may be meant. */
function sizesFor(name: ActionName, terms: Term[], quantities: CastQuantity[]): Action['params'][] {
  if (name === 'parking.start' || name === 'parking.extend') {
    const sold = minutesFor(name, quantities).map((wanted) =>
      wanted > 0 && wanted <= LONGEST_STAY_MINUTES
        ? fitDuration(wanted, LONGEST_STAY_MINUTES)
        : wanted,
    );
    return [...new Set(sold)].map((minutes) => ({ minutes }));
  }
  if (name === 'fareCard.recharge' || name === 'toll.recharge')
    return amountsFor(name === 'toll.recharge' ? 'toll' : 'fareCard', terms, quantities).map(
      (amount) => ({ amount }),
    );
  return [];
}

/**
 * The action filled in, or one for each size where the message leaves that open. An invalid value
 * is left for the screen to ask, and never replaced by another number of the message.
 */
export function withParameters(
  name: ActionName,
  terms: Term[],
  quantities: CastQuantity[],
): Action[] {
  const entries = Object.entries(candidatesFor(name, terms)).flatMap(([key, values]) => {
    const value = values.findLast(
      (each) => each !== undefined && isAction({ name, params: { [key]: each } }),
    );
    return value === undefined ? [] : [[key, value] as const];
  });
  const params = Object.fromEntries(entries);
  const sized = sizesFor(name, terms, quantities).map((size) => ({
    name,
    params: { ...params, ...size },
  }));
  return sized.length > 0 && sized.every(isAction) ? sized : [{ name, params }];
}
