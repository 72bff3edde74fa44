import { generateKeyPairSync } from 'node:crypto';
import { Provider, type Adapter, type AdapterPayload, type ClientMetadata } from 'oidc-provider';
import { EMPLOYEES } from './employees.ts';

const LIFETIME_SECONDS = 3600;

function createMemoryAdapter(): Adapter {
  const records = new Map<string, AdapterPayload>();
  const findBy = (field: 'uid' | 'userCode') => async (value: string) =>
    records.values().find((record) => record[field] === value);
  return {
    upsert: async (id, record) => void records.set(id, record),
    find: async (id) => records.get(id),
    findByUid: findBy('uid'),
    findByUserCode: findBy('userCode'),
    consume: async (id) => void records.set(id, { ...records.get(id), consumed: true }),
    destroy: async (id) => void records.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, record] of records) if (record.grantId === grantId) records.delete(id);
    },
  };
}

export function createProvider(issuer: string, client: ClientMetadata): Provider {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuer, {
    adapter: () => createMemoryAdapter(),
    clients: [client],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: ['for-development-only'] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    features: { devInteractions: { enabled: false } },
    interactions: { url: (_, { uid }) => `${issuer}/choose/${uid}` },
    pkce: { required: () => true },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((model) => [
        model,
        LIFETIME_SECONDS,
      ]),
    ),
    findAccount(_, sub) {
      const { name, email } = EMPLOYEES.find(({ key }) => key === sub) ?? {};
      return { accountId: sub, claims: () => ({ sub, name, email, email_verified: true }) };
    },
  });
}
