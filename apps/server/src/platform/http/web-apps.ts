import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';
import { sendProblem } from './problems.ts';

/** Serves the console's files to its own host, and the app's to any other. */
export async function serveWebApps(http: FastifyInstance, settings: Settings): Promise<void> {
  const { WEB_APP_DIR, CONSOLE_DIR, CONSOLE_URL } = settings;
  const consoleHost = new URL(CONSOLE_URL).host;

  if (WEB_APP_DIR) await http.register(staticFiles, { root: resolve(WEB_APP_DIR) });
  if (CONSOLE_DIR) {
    await http.register(staticFiles, {
      root: resolve(CONSOLE_DIR),
      constraints: { host: consoleHost },
      decorateReply: !WEB_APP_DIR,
    });
  }

  http.setNotFoundHandler(({ url, host, headers }, reply) => {
    const folder = host === consoleHost ? CONSOLE_DIR : WEB_APP_DIR;
    const isScreen = !url.startsWith('/v1/') && headers.accept?.includes('text/html');
    if (folder && isScreen) reply.sendFile('index.html', resolve(folder));
    else sendProblem(reply, new Refusal('notFound'));
  });
}
