import { isRechargeAmount, PARKING_STEP_MINUTES, type Action } from '@city/domain';
import { VOCABULARY, type Concept } from '../vocabulary/index.ts';
import { FRAGMENT_RULES, RULES } from '../vocabulary/rules.ts';
import { withoutNegated } from './negation.ts';
import { withParameters } from './parameters.ts';
import { quantitiesOf, type Quantities } from './quantities.ts';
import { isUnknown, means, termsOf, type Term } from './terms.ts';

export interface Understanding {
  /** One when it is sure, two or three when it is not, and none when the request is not ours. */
  actions: Action[];
  mentions: (...concepts: Concept[]) => boolean;
  /** The duration that was asked for is not one that is sold. */
  isRoundedUp: boolean;
}

const FOUND_VALUES = ['duration', 'amount', 'zoneCode'];

function compile(pattern: string) {
  const parts = pattern.split(' ');
  const stray = pattern
    .match(/[a-z]+/gi)
    ?.find((name) => !(name in VOCABULARY) && !FOUND_VALUES.includes(name));
  if (stray) throw new Error(`The assistant's rule "${pattern}" names no concept in "${stray}"`);

  const maxUnknown = Number(parts.find((part) => part.startsWith('~'))?.slice(1) ?? Infinity);
  const forbidden = parts.filter((part) => part.startsWith('!')).map((part) => part.slice(1));
  const needed = parts.filter((part) => /^\w/.test(part)).map((part) => part.split('|'));
  return (facts: Set<string>, unknown: number) =>
    unknown <= maxUnknown &&
    needed.every((any) => any.some((fact) => facts.has(fact))) &&
    !forbidden.some((fact) => facts.has(fact));
}

const compileAll = (rules: typeof RULES) =>
  rules.map(([actions, ...patterns]) => ({
    names: [actions].flat(),
    patterns: patterns.map(compile),
  }));
const [rules, fragmentRules] = [compileAll(RULES), compileAll(FRAGMENT_RULES)];

function factsOf(terms: Term[], { minutes, numbers }: Quantities): Set<string> {
  const facts = new Set<string>(terms.flatMap(({ concepts }) => concepts));
  if (minutes !== undefined) facts.add('duration');
  if (numbers.some((dirhams) => isRechargeAmount(dirhams * 100))) facts.add('amount');
  if (terms.some(({ zoneCode }) => zoneCode)) facts.add('zoneCode');

  // "Nol, sorry, Salik": of the two accounts, the one named last is meant.
  const account = terms.findLast((term) => means(term, 'fareCard', 'toll'));
  facts.delete(means(account, 'toll') ? 'fareCard' : 'toll');
  return facts;
}

function read(message: string) {
  const terms = withoutNegated(termsOf(message));
  const quantities = quantitiesOf(terms);
  const facts = factsOf(terms, quantities);
  const unknown = terms.filter(isUnknown).length;
  const firstFit = (among: typeof rules) =>
    among.find(({ patterns }) => patterns.some((fits) => fits(facts, unknown)));

  const whole = firstFit(rules);
  const actions = ((whole ?? firstFit(fragmentRules))?.names ?? []).map((name) =>
    withParameters(name, terms, quantities),
  );
  const mentions = (...concepts: Concept[]) => concepts.some((concept) => facts.has(concept));
  const isFragment =
    !whole && unknown === 0 && !mentions('greeting', 'thanks', 'refusal', 'help', 'human');
  const isRoundedUp = (quantities.minutes ?? 0) % PARKING_STEP_MINUTES > 0;
  return { actions, mentions, isRoundedUp, isFragment };
}

/** A fragment such as "100" or "Salik" is read as the end of the message before it. */
export function understand(message: string, previousMessage?: string): Understanding {
  const alone = read(message);
  if (!alone.isFragment || previousMessage === undefined) return alone;
  const [before, together] = [read(previousMessage), read(`${previousMessage}, ${message}`)];
  const addsSomething =
    JSON.stringify(together.actions) !== JSON.stringify(before.actions) ||
    alone.mentions('howMuch', 'cost', 'requirements');
  return addsSomething && together.actions.length > 0 ? together : alone;
}
