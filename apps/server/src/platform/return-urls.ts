import { Refusal } from './refusal.ts';
import type { Settings } from './settings.ts';

export const appReturnUrls = (settings: Settings) => settings.APP_RETURN_URLS.split(/, ?/);

/** Sign-in codes and payers are forwarded to these addresses, so only exact matches pass. */
export function checkReturnUrl(settings: Settings, returnUrl: string): void {
  if (!appReturnUrls(settings).includes(returnUrl)) throw new Refusal('returnUrlNotAllowed');
}
