import type { FileStore } from '../../integrations/file-store/index.ts';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';
import type { PersonalTable, PrivacyParts } from './parts.ts';

export interface PrivacyContext extends Context, PrivacyParts {
  fileStore: FileStore;
  registry: Registry;
  accessTokens: { noteEndedSignIn: () => void };
}

export const personalTables = ({ personalData }: PrivacyParts) =>
  Object.entries<PersonalTable>(personalData);
