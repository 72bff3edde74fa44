import type { Dashboard } from '@city/contract';
import type { IdentityProvider } from '../../integrations/identity/index.ts';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/feature.ts';
import type { AccessTokens } from './access-tokens.ts';

export interface AuthContext extends Context {
  identity: IdentityProvider;
  registry: Registry;
  accessTokens: AccessTokens;
  readDashboard: (userId: string) => Promise<Dashboard>;
}
