import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';

export interface RegistryContext extends Context {
  registry: Registry;
}

/** Brings a feature's copy of someone's records up to date. Gives their expiry dates, or undefined in an outage. */
export type RefreshCopy = (
  context: RegistryContext,
  userId: string,
) => Promise<string[] | undefined>;

export interface RegistryParts {
  registryCopies: RefreshCopy[];
}
