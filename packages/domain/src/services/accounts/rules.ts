import type { Localised } from '../../basics/language.ts';
import { dirhamsToFils } from '../../basics/money.ts';
import { normaliseCode, normaliseDigits } from '../../basics/typed-input.ts';

export const ACCOUNT_KINDS = ['fareCard', 'toll'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

/** A load is paid value on its way: written to the card by a tap, or sent to the operator by number. */
export const LOAD_METHODS = ['tap', 'number'] as const;
export type LoadMethod = (typeof LOAD_METHODS)[number];

/** A load is `inDoubt` from just before it may arrive until we learn whether it did. */
export const LOAD_STATUSES = ['pending', 'inDoubt', 'loaded', 'withdrawn'] as const;
export type LoadStatus = (typeof LOAD_STATUSES)[number];

/** A load that has been in doubt for this long goes to the staff. */
export const LOAD_DOUBT_HOURS = 24;

export const RECHARGE_FILS = { min: 2000, max: 50_000, step: 1000 };

/** About a return trip across the city, and a day of toll crossings. */
const LOW_BALANCE_FILS: Record<AccountKind, number> = { fareCard: 1500, toll: 2400 };

interface Balance {
  kind: AccountKind;
  balanceFils: number;
}

export const isLowBalance = ({ kind, balanceFils }: Balance) =>
  balanceFils < LOW_BALANCE_FILS[kind];

/** From best to worst. */
export const BALANCE_LEVELS = ['enough', 'low', 'negative'] as const;
export type BalanceLevel = (typeof BALANCE_LEVELS)[number];

export function balanceLevel(account: Balance): BalanceLevel {
  if (account.balanceFils < 0) return 'negative';
  return isLowBalance(account) ? 'low' : 'enough';
}

export const NEGATIVE_BALANCE_EFFECTS: Record<AccountKind, Localised> = {
  fareCard: {
    en: 'The card will not open a gate until you recharge it.',
    ar: 'لن تفتح البطاقة البوابات حتى تعبّئها.',
  },
  toll: {
    en: 'Recharge within five working days of the crossing, or Salik fines you AED\u00A050 for each day on which you crossed.',
    ar: 'عبّئ الرصيد خلال خمسة أيام عمل من العبور، وإلا فرضت سالك غرامة 50\u00A0درهمًا عن كل يوم عبرت فيه.',
  },
};

const USUAL_RECHARGE_FILS = 5000;

/** The usual amount, or as much more as clears a debt and leaves the balance no longer low. */
export function suggestedRechargeFils({ kind, balanceFils }: Balance): number {
  const { max, step } = RECHARGE_FILS;
  const neededFils = Math.ceil((LOW_BALANCE_FILS[kind] - balanceFils) / step) * step;
  return Math.min(Math.max(neededFils, USUAL_RECHARGE_FILS), max);
}

export const isTagId = (typed: string) => /^\d{10}$/.test(normaliseCode(typed));
export const isTollNumber = (typed: string) => /^\d{8}$/.test(normaliseCode(typed));
export const isTollPin = (typed: string) => /^\d{4}$/.test(normaliseCode(typed));

/** Groups a tag ID as the card prints it, and leaves a toll account's number whole. */
export const formatAccountNumber = (digits: string) =>
  digits.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1\u00A0$2\u00A0$3');

export const isRechargeAmount = (fils: number) =>
  fils >= RECHARGE_FILS.min && fils <= RECHARGE_FILS.max && fils % RECHARGE_FILS.step === 0;

/** Typed dirhams as fils, or undefined unless they are an amount that can be recharged. */
export function readRechargeAmount(typed: string): number | undefined {
  const text = normaliseDigits(typed).trim();
  const fils = /^\d+(\.\d*)?$/.test(text) ? dirhamsToFils(Number(text)) : undefined;
  return fils !== undefined && isRechargeAmount(fils) ? fils : undefined;
}
