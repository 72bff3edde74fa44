import type { AccountLevel, Locale, Localised } from '@city/domain';

export interface Identity {
  uuid: string;
  accountLevel: AccountLevel;
  nationalId: string | null;
  name: Localised;
  firstName: Localised;
  lastNameEn: string;
  email: string | null;
  dob: string | null;
}

export interface IdentityProvider {
  authorizeUrl(request: {
    state: string;
    codeChallenge: string;
    redirectUri: string;
    locale: Locale;
  }): string;
  /** A page that ends the provider's own session in the browser, and goes on to `redirectUri`. */
  logoutUrl(redirectUri: string): string;
  /** Whether the `error` of a callback means that the user backed out. */
  isCancellation(error: string): boolean;
  /** Undefined when the provider rejects the code. */
  identify(grant: {
    code: string;
    codeVerifier: string;
    redirectUri: string;
  }): Promise<Identity | undefined>;
}
