import { Type, type Static } from 'typebox';
import { Value } from 'typebox/value';
import { OperatorError } from './operator-error.ts';

const Address = Type.String({
  pattern: '^https?://\\S*[^/\\s]$',
  description: 'an http(s) address with no final slash',
});
const Origin = Type.String({
  pattern: '^https?://[\\w.:-]+$',
  description: 'an http(s) origin, with no path',
});
const FINGERPRINT = '[\\dA-Fa-f]{2}(:[\\dA-Fa-f]{2}){31}';
const Secret = Type.String({ minLength: 1, description: 'set' });
const OwnSecret = Type.String({ minLength: 32, description: 'at least 32 characters long' });
const Count = (fallback?: number, maximum = 65_535) =>
  Type.Integer({
    minimum: 1,
    maximum,
    default: fallback,
    description: `a whole number from 1 to ${maximum}`,
  });

const Settings = Type.Object({
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://', description: 'a postgres:// address' }),
  DATABASE_POOL_SIZE: Count(10),
  DATABASE_TIMEOUT_SECONDS: Count(20),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Count(3000),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], {
    default: 'info',
    description: 'debug, info, warn, error or silent',
  }),
  METRICS_HOST: Type.String({ default: '127.0.0.1' }),
  METRICS_PORT: Type.Optional(Count()),
  TRUSTED_PROXIES: Type.Optional(Type.String()),
  PERSON_REQUESTS_PER_MINUTE: Count(600, 1e9),
  SHARED_REQUESTS_PER_MINUTE: Count(60_000, 1e9),
  MAX_QUEUE_MS: Count(200, 1e9),
  IDLE_TIMEOUT_SECONDS: Count(45),
  SHUTDOWN_SECONDS: Count(20),
  MIN_APP_VERSION: Type.String({
    pattern: '^\\d+\\.\\d+\\.\\d+$',
    default: '0.0.0',
    description: 'a version such as 1.2.0',
  }),
  APP_UPDATE_URL: Type.Optional(Address),
  HELPLINE_NUMBER: Type.String({ pattern: '^\\+?[\\d ]+$', description: 'a phone number' }),
  PUBLIC_URL: Address,
  APP_RETURN_URLS: Type.String({
    pattern: '^[a-z][\\w+.-]*://[^\\s,?#]+(, ?[a-z][\\w+.-]*://[^\\s,?#]+)*$',
    description: 'addresses separated by commas',
  }),
  WEB_APP_DIR: Type.Optional(Type.String()),
  WEB_APP_URL: Type.Optional(Origin),
  APPLE_TEAM_ID: Type.Optional(
    Type.String({ pattern: '^[A-Z\\d]{10}$', description: 'ten capital letters and digits' }),
  ),
  ANDROID_CERT_FINGERPRINTS: Type.Optional(
    Type.String({
      pattern: `^${FINGERPRINT}(, ?${FINGERPRINT})*$`,
      description: 'SHA-256 fingerprints, each 32 pairs such as 14:6D:E9, separated by commas',
    }),
  ),
  CONSOLE_URL: Origin,
  CONSOLE_DIR: Type.Optional(Type.String()),
  TOKEN_SECRET: OwnSecret,
  ENCRYPTION_SECRET: OwnSecret,
  NEW_ENCRYPTION_SECRET: Type.Optional(OwnSecret),
  UAE_PASS_URL: Address,
  UAE_PASS_CLIENT_ID: Secret,
  UAE_PASS_CLIENT_SECRET: Secret,
  STAFF_OIDC_ISSUER: Type.String({ pattern: '^https?://\\S+$', description: 'an http(s) address' }),
  STAFF_OIDC_CLIENT_ID: Secret,
  STAFF_OIDC_CLIENT_SECRET: Secret,
  NGENIUS_URL: Address,
  NGENIUS_OUTLET: Secret,
  NGENIUS_API_KEY: Secret,
  REGISTRY_URL: Address,
  REGISTRY_API_KEY: Secret,
  PERMIT_OFFICE_URL: Address,
  PERMIT_OFFICE_API_KEY: Secret,
  FARE_CARD_URL: Address,
  FARE_CARD_API_KEY: Secret,
  TOLL_URL: Address,
  TOLL_API_KEY: Secret,
  APP_PARKING_SHARE: Type.Number({
    minimum: 0.001,
    maximum: 1,
    description: 'a fraction from 0.001 to 1',
  }),
  EXPO_PUSH_URL: Address,
  EXPO_PUSH_ACCESS_TOKEN: Type.Optional(Secret),
  SMTP_URL: Type.String({ pattern: '^smtps?://', description: 'an smtp:// or smtps:// address' }),
  MAIL_FROM: Type.String({ pattern: '@', description: 'a sender’s address' }),
  SUPPLIER_NAME_EN: Type.String(),
  SUPPLIER_NAME_AR: Type.String(),
  SUPPLIER_ADDRESS_EN: Type.String(),
  SUPPLIER_ADDRESS_AR: Type.String(),
  SUPPLIER_TRN: Type.String({ pattern: '^\\d{15}$', description: '15 digits' }),

  HELP_RETENTION_DAYS: Count(365, 3650),
  CHAT_RETENTION_DAYS: Count(90, 3650),
  PLATE_CHECK_RETENTION_DAYS: Count(365, 3650),
  CASE_FILE_RETENTION_DAYS: Count(365, 3650),
  FILES_DIR: Type.Optional(Type.String()),
  S3_BUCKET_URL: Type.Optional(Address),
  S3_REGION: Type.String({ default: 'us-east-1' }),
  S3_ACCESS_KEY_ID: Type.Optional(Secret),
  S3_SECRET_ACCESS_KEY: Type.Optional(Secret),
});
export type Settings = Static<typeof Settings>;

type SettingName = keyof Settings;

/** Reads the named settings, or all of them, and reports every bad one at once. */
export function readSettings<Name extends SettingName = SettingName>(
  environment: Record<string, string | undefined>,
  names = Object.keys(Settings.properties) as Name[],
): Pick<Settings, Name> {
  const problems: string[] = [];
  const entries = names.map((name) => {
    const schema: Type.TSchema & { description?: string } = Settings.properties[name];
    const given = Value.Default(schema, environment[name] || undefined);
    const value = given === undefined ? undefined : Value.Convert(schema, given);
    if (value === undefined) {
      if (!Type.IsOptional(schema)) problems.push(`${name} is not set.`);
    } else if (!Value.Check(schema, value)) problems.push(`${name} must be ${schema.description}.`);
    return [name, value];
  });
  if (problems.length > 0) throw new OperatorError(problems.join('\n'));
  return Object.fromEntries(entries) as Pick<Settings, Name>;
}
