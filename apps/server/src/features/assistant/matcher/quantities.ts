import { DAY_MINUTES, isArabic, PARKING_STEP_MINUTES } from '@city/domain';
import { means, type Term } from './terms.ts';

/**
 * "Two hundred", "one fifty", "forty five", "خمسة وأربعين" and "مية وخمسين" each make one number.
 * Undefined when the next is another.
 */
function joinNumbers(first: number, next: number, isInArabic: boolean): number | undefined {
  if (first < 10 && next >= 100) return first * next;
  if (first < 10 && next >= 20) return (isInArabic ? first : first * 100) + next;
  if (first >= 20 && first % 10 === 0 && next === 5) return first + next;
  return first % 100 === 0 && next < 100 ? first + next : undefined;
}

export interface Quantities {
  /** The duration that a message asks for. */
  minutes: number | undefined;
  /** Its other numbers, in the order given. */
  numbers: number[];
}

/** As in "2 hours for 20" and "ساعتين بعشرين". */
const beginsPrice = ({ text, value }: Term) =>
  text === 'for' || text === 'ب' || (value !== undefined && text.startsWith('ب'));

export function quantitiesOf(terms: Term[]): Quantities {
  const durations: number[] = [];
  const numbers: number[] = [];
  let count: number | undefined;
  let isAfterHours = false;

  const addDuration = (minutes: number, joinsLast: boolean) => {
    durations.push(minutes + ((joinsLast && durations.pop()) || 0));
    count = undefined;
  };
  const closeNumber = (next?: Term) => {
    // "An hour ten". In "ساعة واحدة" the number only repeats the hour, and in "2 hours 5 pm" it is a time.
    const endsClause = !next || means(next, 'but');
    if (isAfterHours && count && (count > 12 || endsClause) && count < 60 && count % 5 === 0)
      addDuration(count, true);
    else if (count !== undefined && !isAfterHours) numbers.push(count);
    count = undefined;
    isAfterHours = false;
  };

  for (const term of terms) {
    if (beginsPrice(term)) closeNumber();
    if (means(term, 'article', 'more')) continue;
    if (term.value !== undefined) {
      const joined =
        count !== undefined && !/\d/.test(term.text)
          ? joinNumbers(count, term.value, isArabic(term.text))
          : undefined;
      if (count !== undefined && joined === undefined) closeNumber(term);
      count = joined ?? term.value;
    } else if (means(term, 'half', 'quarter')) {
      const part = means(term, 'half') ? 0.5 : 0.25;
      if (isAfterHours) addDuration(part * 60, true);
      else count = term.text === 'quarters' ? (count ?? 1) * part : (count ?? 0) + part;
    } else if (means(term, 'hour', 'twoHours')) {
      addDuration(means(term, 'twoHours') ? 120 : (count ?? 1) * 60, false);
      isAfterHours = true;
    } else {
      if (means(term, 'minute') && count !== undefined) addDuration(count, isAfterHours);
      if (means(term, 'allDay')) addDuration(DAY_MINUTES, false);
      if (means(term, 'currency')) isAfterHours = false;
      closeNumber(term);
    }
  }
  closeNumber();
  // In "an hour more, I have 10 minutes left", the short one is no correction.
  const minutes = durations.findLast((each) => each >= PARKING_STEP_MINUTES) ?? durations.at(-1);
  return { minutes, numbers };
}
