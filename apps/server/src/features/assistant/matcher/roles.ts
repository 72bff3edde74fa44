import { isArabic } from '@city/domain';
import { CLAUSE_END } from '@city/domain/vocabulary';
import type { Concept } from '../vocabulary/index.ts';
import { quantitiesOf, type Quantity } from './quantities.ts';
import { isUnknown, means, type Term } from './terms.ts';

/**
 * What a number is in its sentence: asked for ("add 100"), bare ("Salik 100"), part of the story
 * ("I'm at the dentist for an hour"), part of a sum ("half of 100"), or a fact ("20 left"). The
 * last two must never be filled in.
 */
type Role = 'asked' | 'bare' | 'aside' | 'operand' | 'stated';
export type CastQuantity = Quantity & { role: Role };

// prettier-ignore
const ASKS: Concept[] = [
  'recharge', 'add', 'extend', 'more', 'late', 'pay', 'start', 'book', 'want', 'renew', 'toPark', 'correction',
];
// prettier-ignore
const STATES: Concept[] = [
  'remaining', 'expired', 'low', 'paid', 'owing', 'isThere', 'fine', 'fined', 'searching', 'arrived',
];
/** A number straight after one of these is its name. */
const NUMBERED: Concept[] = ['zone', 'plate', 'vehicle', 'hour', 'gate', 'transit'];
/** A number straight before one of these counts it, or is its size. */
const COUNTED: Concept[] = ['vehicle', 'points', 'gate', 'fine'];
const STORY: Concept[] = ['errand', 'foreign', 'parked', 'appointment', 'eyeTest'];

const anyMeans = (terms: Term[], ...concepts: Concept[]) =>
  terms.some((term) => means(term, ...concepts));
const endsClause = (term: Term) => term.text === CLAUSE_END || means(term, 'so', 'because');
const isBesidesOf = ({ text }: Term) => !/^(of|the|من|ال)$/.test(text);
const isTelling = (term: Term) => !means(term, 'currency', 'roughly');

/** "Top up my Salik balance 100" asks. "Top up Salik, my balance 20" does not. */
function isObjectOfVerb(before: Term[], { text }: Term): boolean {
  const isCompound = !isArabic(text) && means(before.at(-1), 'fareCard', 'toll', 'card', 'account');
  if (isCompound) return anyMeans(before, ...ASKS);
  return means(
    before.findLast((term) => means(term, ...ASKS) || !means(term, 'my', 'article', 'filler')),
    ...ASKS,
  );
}

/** The nearest word that says anything about the number decides. */
function roleByWordsBefore(words: Term[], isStory: boolean): Role | undefined {
  for (const [at, term] of [...words.entries()].reverse()) {
    const before = words.slice(0, at);
    if (means(term, 'done')) return 'stated';
    if (means(term, 'want', 'correction', 'more')) return 'asked';
    // "I usually put 50", "my last top-up".
    const isOld = anyMeans(
      before.slice(-2).filter((each) => !means(each, ...ASKS)),
      'done',
      'past',
    );
    if (means(term, ...ASKS)) return isOld ? 'stated' : 'asked';
    if (means(term, ...STORY)) return isOld ? 'stated' : 'aside';
    // In "حط فيه ١٠٠" it only says where the money goes, and "the amount is 100" asks too.
    if (means(term, 'holding') && means(before.at(-1), 'add', 'extend', 'recharge')) continue;
    if (means(term, 'is') && means(before.at(-1), 'money', 'howMuch')) continue;
    if (means(term, ...STATES) || (means(term, 'balance') && !isObjectOfVerb(before, term)))
      return 'stated';
    if (means(term, 'holding', 'is')) return isStory ? 'aside' : 'stated';
  }
  return undefined;
}

function roleOf({ unitMinutes }: Quantity, own: Term[], before: Term[], after: Term[]): Role {
  const [previous, next] = [before.at(-1), after[0]];
  const isDefinite = /^(my|the)$/.test(previous?.text ?? '') || own[0]?.text.startsWith('ال');
  if (isDefinite || means(previous, 'notSize') || means(next, 'otherMeasure', 'verdict'))
    return 'stated';
  if (
    !unitMinutes &&
    (means(previous, ...NUMBERED) || means(next, ...COUNTED) || anyMeans(before.slice(-3), 'cost'))
  )
    return 'stated';

  // "I am here for an hour" has a duration, whatever was said before its "for".
  const isSpan = Boolean(unitMinutes) && means(previous, 'by');
  const isStory = Boolean(unitMinutes) && anyMeans([...before, ...after], ...STORY);
  const role = roleByWordsBefore(before, isStory || isSpan);
  // A word that we do not know may be what gives the number its role.
  const followsUnknown = previous !== undefined && isUnknown(previous);
  if (means(next, 'more', 'late') || (role !== 'stated' && anyMeans(own, 'more'))) return 'asked';
  if (role) return role === 'asked' && followsUnknown ? 'aside' : role;

  if (means(next, 'extend') && !isArabic(next?.text ?? '') && after.length < 3) return 'asked';
  const comments = after.slice(0, 3).filter((term) => !means(term, ...ASKS));
  if (!isSpan && anyMeans(comments, ...STATES, 'balance', 'done', 'availability')) return 'stated';
  return isStory || followsUnknown || (next && isUnknown(next)) ? 'aside' : 'bare';
}

/** Up to the end of its clause, or to the words that lead the next number: "١٥٠ والرصيد ٢٠". */
function wordsAfter(terms: Term[], { to }: Quantity, next: Quantity | undefined): Term[] {
  const rest = terms.slice(to, next?.from).filter(isTelling);
  const leadsNext = (term: Term) =>
    next &&
    !means(term, 'otherMeasure', 'verdict') &&
    means(term, ...STATES, 'balance', 'done') &&
    (isArabic(term.text) ||
      rest.length - rest.indexOf(term) <= 1 + Number(means(rest.at(-1), 'is')));
  const end = rest.findIndex(rest.some(endsClause) ? endsClause : leadsNext);
  return end < 0 ? rest : rest.slice(0, end);
}

/** From the start of its clause, without the words that close the last number: "20 left". */
function wordsBefore(gap: Term[], last: CastQuantity | undefined): Term[] {
  const words = gap.filter(isTelling);
  const closesLast = last?.role === 'stated' && means(words[0], 'otherMeasure', 'verdict', 'past');
  return words.slice(Math.max(Number(closesLast), words.findLastIndex(endsClause)));
}

/** "Half of 100", "2 x 50" and "100 minus 20". */
function makeSum(terms: Term[], left: Quantity | undefined, right: Quantity | undefined): boolean {
  if (!left || !right) return false;
  const [joint, ...others] = terms.slice(left.to, right.from).filter(isBesidesOf);
  return joint
    ? others.length === 0 && means(joint, 'operator')
    : means(terms[left.from], 'half', 'quarter') && !left.unitMinutes;
}

function isOperand(terms: Term[], quantity: Quantity, last?: Quantity, next?: Quantity): boolean {
  return (
    means(terms.slice(0, quantity.from).findLast(isBesidesOf), 'multiplier') ||
    makeSum(terms, last, quantity) ||
    makeSum(terms, quantity, next)
  );
}

/** Every number and duration that has not been corrected, each with its role. */
export function castQuantities(terms: Term[]): CastQuantity[] {
  const cast: CastQuantity[] = [];
  const quantities = quantitiesOf(terms);
  // A correction takes back all of "50 or 100".
  let firstOfChoice = 0;
  for (const [index, quantity] of quantities.entries()) {
    const last = cast.at(-1);
    const gap = terms.slice(last?.to ?? 0, quantity.from);
    const own = terms.slice(quantity.from, quantity.to);
    let role = roleOf(
      quantity,
      own,
      wordsBefore(gap, last),
      wordsAfter(terms, quantity, quantities[index + 1]),
    );

    const isAlike = last !== undefined && !last.unitMinutes === !quantity.unitMinutes;
    const isRange = gap.length === 1 && /^(to|الي)$/.test(gap[0]?.text ?? '');
    const isAlternative = role !== 'stated' && (gap.length === 0 || anyMeans(gap, 'or'));
    if (isAlike && role !== 'stated' && anyMeans(gap, 'correction')) cast.splice(firstOfChoice);
    else if (isAlike && (isRange || isAlternative)) role = last.role;
    else firstOfChoice = cast.length;
    if (role !== 'stated' && isOperand(terms, quantity, last, quantities[index + 1]))
      role = 'operand';
    cast.push({ ...quantity, role });
  }
  return cast;
}

/** The values of the first of these roles that any has. Several are for the user to choose from. */
export function valuesAs(quantities: CastQuantity[], ...roles: Role[]): number[] {
  const role = roles.find((each) => quantities.some((quantity) => quantity.role === each));
  return [...new Set(quantities.filter((each) => each.role === role).map(({ value }) => value))];
}
