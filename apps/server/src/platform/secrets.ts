import { hash, randomBytes } from 'node:crypto';

export const randomSecret = () => randomBytes(32).toString('base64url');

/** The form in which a long random secret is stored. It is also PKCE's S256. */
export const hashSecret = (secret: string) => hash('sha256', secret, 'base64url');
