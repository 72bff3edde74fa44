import { isTagId, isTollNumber, isTollPin, readRechargeAmount } from '@city/domain';
import { object, string } from 'yup';
import type { texts } from './texts.ts';

const field = (message: string, isValid: (typed: string) => boolean) =>
  string().defined().test('format', message, isValid);

export const fareCardForm = (message: string) => object({ tagId: field(message, isTagId) });

export const tollForm = (t: typeof texts.en) =>
  object({ number: field(t.badTollNumber, isTollNumber), pin: field(t.badPin, isTollPin) });

export const amountForm = (message: string) =>
  object({ amount: field(message, (typed) => readRechargeAmount(typed) !== undefined) });
