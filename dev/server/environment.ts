import { SIMULATED_APP_SHARE } from '../sample-city/simulate-stays.ts';

export const FILES_DIR = '.cache/files';
export const ENCRYPTION_SECRET = 'also-for-development-only-and-no-secret';

/** For tests and benchmarks that crowd a city's traffic into one user or address. It is still counted. */
export const LIFTED_LIMITS = {
  PERSON_REQUESTS_PER_MINUTE: '10000000',
  SHARED_REQUESTS_PER_MINUTE: '10000000',
};

interface Options {
  databaseUrl: string;
  listenHost: string;
  apiUrl: string;
  consoleUrl: string;
  appOrigins: string[];
}

/** The server's own settings for a local run. The stand-ins supply the rest. */
export function serverEnvironment({
  databaseUrl,
  listenHost,
  apiUrl,
  consoleUrl,
  appOrigins,
}: Options) {
  const returnUrls = [
    'citytransport://return',
    ...appOrigins.map((origin) => `${origin}/return.html`),
  ];
  return {
    DATABASE_URL: databaseUrl,
    HOST: listenHost,
    PORT: new URL(apiUrl).port,
    PUBLIC_URL: apiUrl,
    WEB_APP_URL: appOrigins.at(-1) ?? apiUrl,
    // Bundlers and tests share the machine, and the pauses that they cause are not load.
    MAX_QUEUE_MS: '60000',
    CONSOLE_URL: consoleUrl,
    APP_PARKING_SHARE: String(SIMULATED_APP_SHARE),
    SUPPLIER_NAME_EN: 'City Transport Authority (sample)',
    SUPPLIER_NAME_AR: 'هيئة مواصلات المدينة (نموذج)',
    SUPPLIER_ADDRESS_EN: 'PO Box 12345, Dubai, UAE',
    SUPPLIER_ADDRESS_AR: 'ص.ب 12345، دبي، الإمارات',
    SUPPLIER_TRN: '100000000000003',
    HELPLINE_NUMBER: '800 0000',
    FILES_DIR,
    APP_RETURN_URLS: returnUrls.join(','),
    TOKEN_SECRET: 'for-development-only-and-known-to-everyone',
    ENCRYPTION_SECRET,
  };
}
