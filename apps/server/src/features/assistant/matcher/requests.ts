import type { Concept } from '../vocabulary/index.ts';
import { means, VERBS, type Term } from './terms.ts';

/** The concepts of a line are one subject. */
const SUBJECTS: Concept[][] = [
  ['parking', 'parked'],
  ['fine', 'fined'],
  ['test', 'vehicleTest'],
  ['fareCard'],
  ['toll', 'tollGate'],
  ['permit'],
  ['licence'],
  ['registration'],
  ['points'],
  ['receipt'],
  ['eyeTest', 'serviceCentre', 'testCentre', 'kiosk', 'drivingSchool'],
  ['hazard', 'misconduct'],
  ['foreign'],
];

const ORDERS: Concept[] = [...VERBS, 'pay', 'show', 'change', 'reschedule', 'dispute', 'copy'];
const QUESTIONS: Concept[] = [
  'want',
  'can',
  'where',
  'when',
  'howMuch',
  'timeLeft',
  'requirements',
];

export const subjectsOf = (terms: Term[]) =>
  SUBJECTS.filter((subject) => terms.some((term) => means(term, ...subject)));

const isOrder = (term: Term | undefined) =>
  (means(term, ...ORDERS) || term?.text === 'park') && !means(term, 'done');
const isAsking = (term: Term | undefined) => isOrder(term) || means(term, ...QUESTIONS);

function startsClause(term: Term, next: Term | undefined): boolean {
  if (means(term, 'but', 'so', 'because')) return true;
  // In "nol and Salik" it only joins two names.
  if (/^(and|و)$/.test(term.text)) return isAsking(next) || /^(i|im|now)\b/.test(next?.text ?? '');
  // Arabic is typed with little punctuation, and its "want" comes first.
  return term.text.startsWith('و')
    ? isAsking(term)
    : means(term, 'want') && !/^[a-z]/.test(term.text);
}

function isRequest(clause: Term[]): boolean {
  if (means(clause[0], 'because')) return false;
  const opening = clause.find(
    (term) =>
      isAsking(term) ||
      /^(i|we|they)$/.test(term.text) ||
      !means(term, 'but', 'so', 'article', 'filler'),
  );
  return (
    isOrder(opening) ||
    opening?.text === 'do i have' ||
    clause.some((term) => means(term, ...QUESTIONS))
  );
}

/**
 * Of a message about several subjects, the parts that ask for something, the last first. In "I paid
 * my fines, now renew my licence" the fines are only the story.
 */
export function requestsIn(terms: Term[]): Term[][] {
  const clauses: Term[][] = [];
  for (const [at, term] of terms.entries()) {
    if (at === 0 || startsClause(term, terms[at + 1])) clauses.push([]);
    clauses.at(-1)?.push(term);
  }

  // A clause that brings no subject of its own goes on about the one before it.
  const parts: Term[][][] = [];
  for (const clause of clauses) {
    const part = parts.at(-1);
    const known = subjectsOf(part?.flat() ?? []);
    const goesOn = known.length === 0 || subjectsOf(clause).every((each) => known.includes(each));
    if (part && goesOn) part.push(clause);
    else parts.push([clause]);
  }
  return parts.length < 2
    ? []
    : parts
        .filter((part) => part.some(isRequest))
        .map((part) => part.flat())
        .reverse();
}
