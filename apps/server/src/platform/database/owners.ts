import type { Operand } from './expressions.ts';

/** A record's id, with the user who must own it. */
export type OwnedKey = { userId: string; id: string };

/** Whose records a query reads. Home gives columns, to ask for several users at once. */
export type Owner = { userId: Operand<string> };
export type OwnerAsOf = Owner & { now: Operand<Date> };
