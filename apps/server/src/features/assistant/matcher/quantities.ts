import { means, type Term } from './terms.ts';

/** "Two hundred", "one fifty" and "مية وخمسين" each make one number. Undefined when the next is another. */
function joinNumbers(first: number, next: number): number | undefined {
  if (first < 10 && next >= 100) return first * next;
  if (first < 10 && next >= 20) return first * 100 + next;
  return first % 100 === 0 && next < 100 ? first + next : undefined;
}

/** The durations, in minutes, and the other numbers of a message, each in the order given. */
export function quantitiesOf(terms: Term[]) {
  const durations: number[] = [];
  const numbers: number[] = [];
  let count: number | undefined;
  let isAfterHours = false;

  const addDuration = (minutes: number, joinsLast: boolean) => {
    durations.push(minutes + ((joinsLast && durations.pop()) || 0));
    count = undefined;
  };
  const closeNumber = () => {
    // "An hour thirty". In "ساعة واحدة" the number only repeats the hour.
    if (isAfterHours && count === 30) addDuration(30, true);
    else if (count !== undefined && !isAfterHours) numbers.push(count);
    count = undefined;
    isAfterHours = false;
  };

  for (const term of terms.filter((each) => !means(each, 'article', 'more'))) {
    if (term.value !== undefined) {
      const joined =
        count !== undefined && !/\d/.test(term.text) ? joinNumbers(count, term.value) : undefined;
      if (count !== undefined && joined === undefined) closeNumber();
      count = joined ?? term.value;
    } else if (means(term, 'half')) {
      if (isAfterHours) addDuration(30, true);
      else count = (count ?? 0) + 0.5;
    } else if (means(term, 'hour', 'twoHours')) {
      addDuration(means(term, 'twoHours') ? 120 : (count ?? 1) * 60, false);
      isAfterHours = true;
    } else {
      if (means(term, 'minute') && count !== undefined) addDuration(count, isAfterHours);
      closeNumber();
    }
  }
  closeNumber();
  return { durations, numbers };
}
