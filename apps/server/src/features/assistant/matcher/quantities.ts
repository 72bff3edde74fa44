import { DAY_MINUTES, isArabic } from '@city/domain';
import { CLAUSE_END } from '@city/domain/vocabulary';
import { means, type Term } from './terms.ts';

/** A number or a duration, and the terms that say it. `to` is the first that does not. */
export interface Quantity {
  value: number;
  /** A duration's value is in minutes. This is the unit that it was given in. */
  unitMinutes?: number;
  from: number;
  to: number;
}

type Reading = Omit<Quantity, 'from'> | undefined;

/**
 * "Two hundred", "one fifty", "forty five", "خمسة وأربعين" and "مية وخمسين" each make one number.
 * Undefined when the next is another.
 */
function joinNumbers(first: number, next: number, isInArabic: boolean): number | undefined {
  if (first < 10 && next >= 100) return first * next;
  if (first < 10 && next >= 10) return (isInArabic ? first : first * 100) + next;
  if (first >= 20 && first % 10 === 0 && next < 10) return first + next;
  return first % 100 === 0 && next < first && next % 100 > 0 ? first + next : undefined;
}

/** As in "2 hours for 20" and "ساعتين بعشرين". */
const beginsAnother = (term: Term | undefined) =>
  means(term, 'by', 'notSize') || (term?.value !== undefined && term.text.startsWith('ب'));

/** Passes over the "and a" of "an hour and a half", and the "more" of "two more hours". */
function skipJoints(terms: Term[], from: number): number {
  let at = from;
  while (means(terms[at], 'article', 'more') && !beginsAnother(terms[at])) at += 1;
  return at;
}

function fractionOf(term: Term | undefined): number {
  if (means(term, 'half')) return 0.5;
  return means(term, 'quarter') ? 0.25 : 0;
}

function readNumber(terms: Term[], from: number): Reading {
  let value = terms[from]?.value;
  if (value === undefined) return undefined;
  for (let to = from + 1; ;) {
    const at = skipJoints(terms, to);
    const next = terms[at];
    const joined: number | undefined =
      next?.value === undefined ||
      /\d|^ال/.test(next.text) ||
      beginsAnother(next) ||
      means(terms[at + 1], 'verdict')
        ? undefined
        : joinNumbers(value, next.value, isArabic(next.text));
    if (joined === undefined) return { value, to };
    [value, to] = [joined, at + 1];
  }
}

/** "Half", "one and a half" or "three quarters", as well as any plain number. */
function readCount(terms: Term[], from: number): Reading {
  const whole = readNumber(terms, from);
  const at = whole ? skipJoints(terms, whole.to) : from;
  const part = fractionOf(terms[at]);
  if (!part) return whole;
  const value =
    terms[at]?.text === 'quarters' ? (whole?.value ?? 1) * part : (whole?.value ?? 0) + part;
  return { value, to: at + 1 };
}

/** What follows the hours in "an hour and a half", "2 hours 30 minutes" and "an hour ten". */
function readPastTheHour(terms: Term[], from: number): Reading {
  const at = skipJoints(terms, from);
  if (fractionOf(terms[at])) {
    const unit = skipJoints(terms, at + 1);
    return { value: fractionOf(terms[at]) * 60, to: (means(terms[unit], 'hour') ? unit : at) + 1 };
  }
  const count = beginsAnother(terms[at]) ? undefined : readNumber(terms, at);
  if (!count) return undefined;
  const next = terms[count.to];
  if (means(next, 'minute')) return { ...count, to: count.to + 1 };
  if (means(next, 'hour', 'currency', 'otherMeasure')) return undefined;
  // In "ساعة واحدة" the number only repeats the hour.
  if (count.value === 1) return { ...count, value: 0 };
  const isMinutes =
    count.value < 60 && count.value % 5 === 0 && (count.value > 12 || !next || means(next, 'but'));
  return isMinutes ? count : undefined;
}

/** "الساعة" is the clock. */
const isDefinite = (term: Term | undefined) => /^[وب]?(ال|لل)/.test(term?.text ?? '');

/** "An hour" is a duration. "Per hour" and "a few hours" are not. */
const isOneHour = (terms: Term[], at: number) =>
  !/s$|ات$|^h$/.test(terms[at]?.text ?? '') && !means(terms[at - 1], 'vague', 'howMuch', 'cost');

function readQuantity(terms: Term[], from: number): Reading {
  if (means(terms[from], 'allDay')) return { value: DAY_MINUTES, unitMinutes: 60, to: from + 1 };
  const count = readCount(terms, from);
  const at = count ? skipJoints(terms, count.to) : from;
  if (count && means(terms[at], 'minute')) return { ...count, unitMinutes: 1, to: at + 1 };

  let hours: number | undefined;
  if (means(terms[from], 'twoHours')) hours = 2;
  // A larger number is a zone's or a plate's, as in "zone 318 an hour".
  else if (count && count.value >= 100) return count;
  else if (means(terms[at], 'hour') && (!isDefinite(terms[at]) || (count && count.value < 1)))
    hours = count?.value ?? (isOneHour(terms, at) ? 1 : undefined);
  if (hours === undefined) return count;
  const isLess = means(terms[at + 1], 'less');
  const past = readPastTheHour(terms, at + (isLess ? 2 : 1));
  // In "an hour, 30 minutes is too little" the comma is often left out.
  const rest = past && !means(terms[past.to], 'verdict') ? past : undefined;
  const minutes = (rest?.value ?? 0) * (isLess ? -1 : 1);
  return { value: hours * 60 + minutes, unitMinutes: 60, to: rest?.to ?? at + 1 };
}

/** The "2" of "2 or 3 hours". */
const isFirstOfRange = (terms: Term[], { to }: Quantity, next: Quantity | undefined) =>
  next?.unitMinutes &&
  next.from === to + 1 &&
  (means(terms[to], 'or') || /^(to|الي)$/.test(terms[to]?.text ?? ''));

/** The "3" of "2 hours, no, 3" and "it takes 2 hours, so park for 3", but no price. */
function answersDuration(terms: Term[], { from, to }: Quantity, last: Quantity | undefined) {
  if (!last?.unitMinutes || terms.some((term) => means(term, 'toll', 'fareCard'))) return false;
  const gap = terms.slice(last.to, from);
  const isLed =
    means(
      gap.findLast((term) => term.text !== CLAUSE_END),
      'correction',
      'or',
      'extend',
      'add',
      'want',
    ) ||
    (gap.length > 1 && means(gap.at(-1), 'by'));
  const next = terms[to];
  return (
    isLed && (!next || means(next, 'but', 'thanks', 'can', 'article', 'because', 'so', 'more'))
  );
}

/** A number with no unit may share that of a duration beside it. A small one is then hours. */
function withSharedUnit(terms: Term[], quantities: Quantity[]): Quantity[] {
  return quantities.map((quantity, index) => {
    const isShared =
      isFirstOfRange(terms, quantity, quantities[index + 1]) ||
      answersDuration(terms, quantity, quantities[index - 1]);
    if (quantity.unitMinutes || !isShared) return quantity;
    const unitMinutes = quantity.value < 10 && quantities[index + 1]?.unitMinutes !== 1 ? 60 : 1;
    return { ...quantity, value: quantity.value * unitMinutes, unitMinutes };
  });
}

export function quantitiesOf(terms: Term[]): Quantity[] {
  const quantities: Quantity[] = [];
  for (let from = 0; from < terms.length;) {
    const reading = readQuantity(terms, from);
    if (reading) quantities.push({ ...reading, from });
    from = reading?.to ?? from + 1;
  }
  return withSharedUnit(terms, quantities);
}
