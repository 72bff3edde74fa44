import {
  hasValidCode,
  hasValidNumber,
  isNickname,
  PLATE_ISSUERS,
  plateShape,
  type Plate,
} from '@city/domain';
import { boolean, object, string } from 'yup';
import { textRule } from '../../ui/forms/index.ts';
import type { texts } from './texts.ts';

type Texts = typeof texts.en;

export const nicknameForm = (t: Texts) =>
  object({ nickname: textRule(t.nicknameTooLong, isNickname) });

export const plateRules = (t: Texts) => ({
  emirate: string().oneOf(PLATE_ISSUERS).defined(),
  isMotorcycle: boolean(),
  code: string()
    .defined()
    .test('code', (_code, { parent, createError }) => {
      const plate = parent as Plate;
      return hasValidCode(plate) || createError({ message: t.badCode[plateShape(plate).code] });
    }),
  number: string()
    .defined()
    .test('number', (_number, { parent, createError }) => {
      const plate = parent as Plate;
      return (
        hasValidNumber(plate) || createError({ message: t.badNumber[plateShape(plate).number] })
      );
    }),
});

export const vehicleForm = (t: Texts) => nicknameForm(t).shape(plateRules(t));
