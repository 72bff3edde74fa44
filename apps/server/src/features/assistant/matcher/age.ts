import { means, type Term } from './terms.ts';

const SENIOR_YEARS = { min: 60, max: 99 };

/** "I am 65", "my dad is 67" and "عمره ٧٠", but not "it is 60 dirhams". */
export const tellsSeniorAge = (terms: Term[]) =>
  terms.some(
    ({ value = 0 }, at) =>
      value >= SENIOR_YEARS.min &&
      value <= SENIOR_YEARS.max &&
      (means(terms[at + 1], 'age') ||
        (means(terms[at - 1], 'age', 'is') &&
          !means(terms[at + 1], 'currency', 'minute', 'otherMeasure'))),
  );
