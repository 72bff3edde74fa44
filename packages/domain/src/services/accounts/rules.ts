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

export const isLowBalance = (account: { kind: AccountKind; balanceFils: number }) =>
  account.balanceFils < LOW_BALANCE_FILS[account.kind];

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
  const text = normaliseDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .trim();
  const fils = /^\d+(\.\d*)?$/.test(text) ? dirhamsToFils(Number(text)) : undefined;
  return fils !== undefined && isRechargeAmount(fils) ? fils : undefined;
}
