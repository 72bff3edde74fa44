import type { ActionName } from '@city/domain';

/**
 * A pattern lists what a message must hold: `a|b` is either concept or finding, `!a` forbids one,
 * and `~2` allows at most two unknown words, which keeps loose patterns from claiming other people's
 * requests. Several actions mean that it is unsure, and none that there is no screen for it.
 */
export type Rule = [actions: ActionName | ActionName[], ...patterns: string[]];

/** What a pattern can name besides concepts. */
export const FINDINGS = {
  duration: 'a duration that may be wanted',
  stay: 'one that is long enough to suggest parking',
  statedDuration: 'one that is only told of, as in "10 minutes left"',
  amount: 'an amount that may be wanted, and can be recharged',
  anyAmount: 'one that may be wanted, whether or not it can',
  seniorAge: 'an age of 60 or more',
  zoneCode: 'a zone’s code',
  twoZones: 'two different ones',
  period: 'a period that a total can be given for, such as today or last month',
  whatWasPaid: 'a question about what the user paid, as in "how much did I pay"',
  whatParkingCost: 'one about a duration, an extension or a zone, which also counts as `parking`',
  brief: 'only a few words',
  yesOrNo: 'a question that wants a yes or a no',
  paidInVain: 'a payment, and then something that did not happen',
  parkingRunning: 'the user has parking running',
};
export type Finding = keyof typeof FINDINGS;
/** What is so of the user, and may say what a message with no subject is about. */
export type Situation = 'parkingRunning';
