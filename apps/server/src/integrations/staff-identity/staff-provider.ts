import type { Locale } from '@city/domain';

export interface StaffIdentity {
  subject: string;
  /** Absent where the provider gives none, or says that it is not verified. */
  email: string | undefined;
  name: string | undefined;
}

interface Attempt {
  state: string;
  codeVerifier: string;
}

/** The authority's own sign-in for its employees. */
export interface StaffProvider {
  authorizeUrl(attempt: Attempt, redirectUri: string, locale: Locale): Promise<string>;
  /** Undefined when the provider refused, or its answer does not belong to the attempt. */
  identify(attempt: Attempt, callbackUrl: URL): Promise<StaffIdentity | undefined>;
}
