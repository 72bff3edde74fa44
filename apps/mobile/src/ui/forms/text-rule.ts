import { string } from 'yup';

/** A `TextField`'s rule, and what it says when that is broken. */
export const textRule = (message: string, isValid: (typed: string) => boolean) =>
  string().defined().test('rule', message, isValid);
