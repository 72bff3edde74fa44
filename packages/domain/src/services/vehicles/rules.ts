import { normaliseLine, textLength } from '../../basics/typed-input.ts';

export const MAX_VEHICLES = 50;
export const MAX_NICKNAME_LENGTH = 30;

export const isNickname = (typed: string) =>
  textLength(normaliseLine(typed)) <= MAX_NICKNAME_LENGTH;
