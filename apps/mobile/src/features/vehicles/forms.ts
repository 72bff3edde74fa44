import {
  EMIRATES,
  isNickname,
  isPlateCode,
  isPlateNumber,
  plateCodeKind,
  type Emirate,
} from '@city/domain';
import { object, string } from 'yup';
import { textRule } from '../../ui/index.ts';
import type { texts } from './texts.ts';

type Texts = typeof texts.en;

export const nicknameForm = (t: Texts) =>
  object({ nickname: textRule(t.nicknameTooLong, isNickname) });

export const plateRules = (t: Texts) => ({
  emirate: string().oneOf(EMIRATES).defined(),
  code: string()
    .defined()
    .test('code', (code, context) => {
      const { emirate } = context.parent as { emirate: Emirate };
      return (
        isPlateCode(emirate, code) ||
        context.createError({ message: t.badCode[plateCodeKind(emirate)] })
      );
    }),
  number: textRule(t.badNumber, isPlateNumber),
});

export const vehicleForm = (t: Texts) => nicknameForm(t).shape(plateRules(t));
