import type { Dashboard, Tokens } from '@city/contract';
import type { Authenticators } from '../../platform/http/routes.ts';

/** Made once for each process. */
export interface AuthTools {
  accessTokens: {
    issue: (userId: string, signInId: string) => Omit<Tokens, 'refreshToken'>;
    authenticate: Authenticators['user'];
    noteEndedSignIn: () => void;
  };
  readDashboard: (userId: string) => Promise<Dashboard>;
}
