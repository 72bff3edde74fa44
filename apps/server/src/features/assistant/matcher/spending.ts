import { subjectsOf } from './requests.ts';
import type { CastQuantity } from './roles.ts';
import { means, type Term } from './terms.ts';

const WHAT = /^(what|شو|ايش|وش|شنو)$/;
const I_PAID =
  /^(money )?(did (i|we) (pay|spend|top up|recharge)|((have|was|were) )?(i|we) (paid|spent|topped up|recharged|(been )?charged)|(was|has been) paid for|did (my|the) .*cost)\b/;
const I_PAID_IN_ARABIC = /^(المبلغ )?(اللي |الذي )?(دفعت|صرفت|انفقت|سددت|شحنت|عبيت|كلفني|كلفتني)/;

const textOf = (terms: Term[]) => terms.map(({ text }) => text).join(' ');

/** It goes by the order of the words, since "I paid for the test, how much is the renewal" asks a price. */
export function asksWhatWasPaid(terms: Term[]): boolean {
  const at = terms.findIndex((term) => means(term, 'howMuch') || WHAT.test(term.text));
  const rest = terms.slice(at + 1);
  if (at < 0 || rest.some((term) => means(term, 'want'))) return false;
  // Some dialects put the verb first: "دفعت كام".
  const arabic = at === 1 && means(terms[0], 'paid') ? terms : rest;
  return I_PAID.test(textOf(rest)) || I_PAID_IN_ARABIC.test(textOf(arabic));
}

/** Only parking is bought by the hour, extended or sold by zone, so a question need not name it. */
export function asksWhatParkingCost(terms: Term[], quantities: CastQuantity[]): boolean {
  const question = terms.slice(terms.findLastIndex((term) => means(term, 'but')) + 1);
  if (!asksWhatWasPaid(question)) return false;
  // A bare unit after the verb is what is being counted: "كم دفعت ساعة" asks how many hours.
  const isCounted = ({ from, to }: CastQuantity) =>
    to - from === 1 &&
    means(terms[from], 'hour', 'minute') &&
    means(terms[from - 1], 'paid', 'howMuch');
  return (
    subjectsOf(question).every((subject) => subject.includes('parking')) &&
    (question.some((term) => means(term, 'extend') || term.zoneCode) ||
      quantities.some((quantity) => quantity.unitMinutes && !isCounted(quantity)))
  );
}
