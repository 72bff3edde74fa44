import { keysOf, PARKING_STEP_MINUTES, type Action } from '@city/domain';
import { FRAGMENT_RULES } from '../rules/fragments.ts';
import { OVERRIDING_RULES } from '../rules/overriding.ts';
import type { Finding, Situation } from '../rules/rule.ts';
import { RULES } from '../rules/services.ts';
import { days } from '../vocabulary/days.ts';
import type { Concept } from '../vocabulary/index.ts';
import type { Period } from '../vocabulary/periods.ts';
import { findingsOf } from './findings.ts';
import { withoutRetracted } from './negation.ts';
import { minutesFor, withParameters } from './parameters.ts';
import { compileRules } from './patterns.ts';
import { periodsIn } from './periods.ts';
import { requestsIn } from './requests.ts';
import { castQuantities } from './roles.ts';
import { countUnknown, means, termsOf, type Term } from './terms.ts';

export interface Understanding {
  /** One when it is sure, two or three when it is not, and none when the request is not ours. */
  actions: Action[];
  mentions: (...concepts: (Concept | Finding)[]) => boolean;
  zoneCode: string | undefined;
  periods: Period[];
  isEmergency: boolean;
  /** The duration that was asked for is not one that is sold. */
  isRoundedUp: boolean;
}

const MAX_CHOICES = 3;
const MAX_REQUESTS_TRIED = 3;

const overridingRules = compileRules(OVERRIDING_RULES);
const rules = compileRules(RULES);
const fragmentRules = compileRules(FRAGMENT_RULES);

function createReading(terms: Term[], situations: Situation[]) {
  const quantities = castQuantities(terms);
  const periods = periodsIn(terms);
  const findings = findingsOf(terms, quantities, periods);
  const facts = new Set([...terms.flatMap(({ concepts }) => concepts), ...findings, ...situations]);
  const unknown = countUnknown(terms);

  const offering = (names: Action['name'][]): Understanding => {
    const options = names.map((name) => withParameters(name, terms, quantities));
    // One question at a time: with the service still open, an open size is left out.
    const isTooOpen = options.flat().length > (names.length > 1 ? names.length : MAX_CHOICES);
    return {
      actions: isTooOpen
        ? names.flatMap((name) => withParameters(name, terms, []))
        : options.flat(),
      mentions: (...concepts) => concepts.some((concept) => facts.has(concept)),
      zoneCode: terms.findLast(({ zoneCode }) => zoneCode)?.zoneCode,
      periods,
      isEmergency: facts.has('emergency'),
      isRoundedUp: minutesFor(names[0], quantities).some((each) => each % PARKING_STEP_MINUTES > 0),
    };
  };
  const by = (firstFit: typeof rules) => {
    const names = firstFit(facts, unknown);
    return names && offering(names);
  };
  return { by, offering, unknown };
}

function read(message: string, situations: Situation[]) {
  const terms = withoutRetracted(termsOf(message));
  const whole = createReading(terms, situations);
  const ruled =
    whole.by(overridingRules) ??
    requestsIn(terms)
      .slice(0, MAX_REQUESTS_TRIED)
      .map((request) => createReading(request, situations).by(rules))
      .find((request) => request?.actions.length) ??
    whole.by(rules);
  const understanding = ruled ?? whole.by(fragmentRules) ?? whole.offering([]);
  const isFragment =
    !ruled &&
    whole.unknown === 0 &&
    !understanding.mentions('greeting', 'thanks', 'refusal', 'abilities');
  // It may be told of outside the request that was chosen.
  const isEmergency = terms.some((term) => means(term, 'emergency'));
  const isUnsure = understanding.actions.length > 1;
  return {
    ...understanding,
    actions: isEmergency && isUnsure ? [] : understanding.actions,
    isEmergency,
    isFragment,
  };
}

/** A fragment such as "100" or "Salik" is read as the end of the message before it. */
export function understand(
  message: string,
  previousMessage?: string,
  situations: Situation[] = [],
): Understanding {
  const alone = read(message, situations);
  if (!alone.isFragment || previousMessage === undefined) return alone;
  const before = read(previousMessage, situations);
  const together = read(`${previousMessage}, I mean ${message}`, situations);
  const addsSomething =
    JSON.stringify(together.actions) !== JSON.stringify(before.actions) ||
    (before.mentions('free', 'paidHours') &&
      (alone.zoneCode !== undefined || alone.mentions(...keysOf(days)))) ||
    (before.actions[0]?.name === 'history' && alone.periods.length > 0) ||
    alone.mentions('howMuch', 'cost', 'requirements');
  if (!addsSomething || together.actions.length === 0) return alone;
  return alone.periods.length > 0 ? { ...together, periods: alone.periods } : together;
}
