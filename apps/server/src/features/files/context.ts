import type { FileStore } from '../../integrations/file-store/index.ts';
import type { Context } from '../../platform/context.ts';

export interface FilesContext extends Context {
  fileStore: FileStore;
}
