import { defineFeature } from '../../define-feature.ts';
import { rotateSecretCommand } from './rotate-secret.ts';

export { checkSecret } from './check-secret.ts';
export type { EncryptedData } from './parts.ts';

export const secrets = defineFeature({ commands: [rotateSecretCommand] });
