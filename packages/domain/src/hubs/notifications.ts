import { keysOf } from '../basics/gather.ts';
import type { Localised } from '../basics/language.ts';
import { normaliseDigits } from '../basics/typed-input.ts';
import { DECLARED } from '../services/index.ts';

export type NotificationText = Localised<{ title: string; body: string }>;

/** By the id of the category under which a phone shows each. */
export const NOTIFICATION_BUTTONS = DECLARED.notificationButtons;

export const buttonFor = (link: string) =>
  keysOf(NOTIFICATION_BUTTONS).find((id) => NOTIFICATION_BUTTONS[id].link.test(link));

export const EMAIL_CODE_DIGITS = 6;
export const EMAIL_CODE_MINUTES = 10;

export const normaliseEmail = (typed: string) => normaliseDigits(typed).trim().toLowerCase();

/** One plain address: no name, list or comment, so that it can stand in a header as it is. */
export function isEmail(typed: string): boolean {
  const address = normaliseEmail(typed);
  return address.length <= 254 && /^[\w.%+'-]+@[a-z\d-]+(\.[a-z\d-]+)+$/.test(address);
}
