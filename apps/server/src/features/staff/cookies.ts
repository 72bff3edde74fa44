import type { IncomingHttpHeaders } from 'node:http';
import { parseCookie, stringifySetCookie } from 'cookie';
import type { Settings } from '../../platform/settings.ts';

/** One long shift. */
export const SIGN_IN_MINUTES = 12 * 60;
const ATTEMPT_MINUTES = 15;

function defineCookie(baseName: string, sameSite: 'strict' | 'lax', minutes: number) {
  return ({ CONSOLE_URL }: Settings) => {
    const secure = CONSOLE_URL.startsWith('https:');
    // The prefix stops a neighbouring subdomain from planting the cookie.
    const name = secure ? `__Host-${baseName}` : baseName;
    const attributes = { name, secure, sameSite, httpOnly: true, path: '/' };
    return {
      read: (headers: IncomingHttpHeaders) => parseCookie(headers.cookie ?? '')[name] ?? '',
      set: (value: string) => stringifySetCookie({ ...attributes, value, maxAge: minutes * 60 }),
      clear: () => stringifySetCookie({ ...attributes, value: '', maxAge: 0 }),
    };
  };
}

export const signInCookie = defineCookie('staff', 'strict', SIGN_IN_MINUTES);
/** Lax, because it must come along when the provider sends the browser back. */
export const attemptCookie = defineCookie('staff-attempt', 'lax', ATTEMPT_MINUTES);
