import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Screens are tested against the real server, which needs a process outside Jest's module system. */
export default async function startServer() {
  globalThis.cityProcess = fork('test/screens/serve-city.ts');
  const [apiUrl] = await once(globalThis.cityProcess, 'message');
  process.env.TEST_API_URL = apiUrl;
}
