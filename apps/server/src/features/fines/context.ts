import type { FileStore } from '../../integrations/file-store/index.ts';
import type { EnforcementParts } from '../enforcement/index.ts';
import type { PaymentParts } from '../payments/index.ts';
import type { RegistryContext } from '../registry/index.ts';

export interface FinesContext extends RegistryContext, EnforcementParts, PaymentParts {
  fileStore: FileStore;
}
