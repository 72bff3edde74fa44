import type { FileStore } from '../../integrations/file-store/index.ts';
import type { Context } from '../../platform/feature.ts';

export interface FilesContext extends Context {
  fileStore: FileStore;
}
