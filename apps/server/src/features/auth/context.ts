import type { IdentityProvider } from '../../integrations/identity/index.ts';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';
import type { AuthTools } from './parts.ts';

export interface AuthContext extends Context, AuthTools {
  identity: IdentityProvider;
  registry: Registry;
}
