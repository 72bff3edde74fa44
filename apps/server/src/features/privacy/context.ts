import type { FileStore } from '../../integrations/file-store/index.ts';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/feature.ts';

export interface PrivacyContext extends Context {
  fileStore: FileStore;
  registry: Registry;
  noteEndedSignIn: () => void;
}
