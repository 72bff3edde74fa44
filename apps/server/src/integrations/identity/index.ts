export type { Identity, IdentityProvider } from './identity-provider.ts';
export { connectUaePass } from './uae-pass.ts';
