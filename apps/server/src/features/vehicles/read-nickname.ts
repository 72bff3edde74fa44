import { isNickname, MAX_NICKNAME_LENGTH, normaliseLine } from '@city/domain';
import { Refusal } from '../../platform/refusal.ts';

export function readNickname(typed: string): string | null {
  if (!isNickname(typed)) throw new Refusal('nicknameTooLong', { maxLength: MAX_NICKNAME_LENGTH });
  return normaliseLine(typed) || null;
}
