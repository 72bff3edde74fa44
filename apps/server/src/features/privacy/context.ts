import type { FileStore } from '../../integrations/file-store/index.ts';
import type { Context } from '../../platform/feature.ts';

export interface PrivacyContext extends Context {
  fileStore: FileStore;
  noteEndedSignIn: () => void;
}
