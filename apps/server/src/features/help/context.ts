import type { FileStore } from '../../integrations/file-store/index.ts';
import type { Context } from '../../platform/context.ts';
import type { EnforcementParts } from '../enforcement/index.ts';
import type { PaymentParts } from '../payments/index.ts';
import type { HelpParts } from './parts.ts';

export type HelpContext = Context &
  HelpParts &
  PaymentParts &
  EnforcementParts & { fileStore: FileStore };
