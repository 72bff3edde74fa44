import type { FileStore } from '../../integrations/file-store/index.ts';
import type { PermitOffice } from '../../integrations/permit-office/index.ts';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';

export interface PermitsContext extends Context {
  registry: Registry;
  permitOffice: PermitOffice;
  fileStore: FileStore;
}
