import { resolve } from 'node:path';
import staticFiles, { type FastifyStaticOptions } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';
import { serveAppLinks } from './app-links.ts';
import { pageHeaders } from './page-headers.ts';
import { sendProblem } from './problems.ts';

/** Metro and Vite put a hash in the name of each file in these folders. */
const NAMED_BY_CONTENT = /^\/(_expo\/static|assets)\//;

/** Serves the console's files to its own host, and the app's to any other. */
export async function serveWebApps(http: FastifyInstance, settings: Settings): Promise<void> {
  const { WEB_APP_DIR, CONSOLE_DIR, CONSOLE_URL } = settings;
  const consoleHost = new URL(CONSOLE_URL).host;

  const secure = pageHeaders(settings);
  const serving: Omit<FastifyStaticOptions, 'root' | 'serve'> = {
    preCompressed: true,
    setHeaders(reply, path) {
      secure(reply.request.raw, reply.raw, () => {});
      reply.header(
        'cache-control',
        NAMED_BY_CONTENT.test(reply.request.url) && !path.includes('.html')
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  };

  serveAppLinks(http, settings);
  if (WEB_APP_DIR) await http.register(staticFiles, { ...serving, root: resolve(WEB_APP_DIR) });
  if (CONSOLE_DIR) {
    await http.register(staticFiles, {
      ...serving,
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
