import { isTagId, isTollNumber, isTollPin, readRechargeAmount } from '@city/domain';
import { object } from 'yup';
import { textRule } from '../../ui/forms/index.ts';
import type { texts } from './texts.ts';

export const fareCardForm = (message: string) => object({ tagId: textRule(message, isTagId) });

export const tollForm = (t: typeof texts.en) =>
  object({ number: textRule(t.badTollNumber, isTollNumber), pin: textRule(t.badPin, isTollPin) });

export const amountForm = (message: string) =>
  object({ amount: textRule(message, (typed) => readRechargeAmount(typed) !== undefined) });
