import { once } from 'node:events';

export default async function stopServer() {
  globalThis.cityProcess.disconnect();
  await once(globalThis.cityProcess, 'exit');
}
