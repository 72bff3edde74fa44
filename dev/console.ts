import { createServer } from 'vite';
import { developmentAddresses } from './addresses.ts';

const { ports } = developmentAddresses();

/** The console calls the API on its own origin, which is where its cookie lives. */
const server = await createServer({
  root: 'apps/console',
  server: {
    host: '127.0.0.1',
    port: ports.CONSOLE_PORT,
    strictPort: true,
    proxy: { '/v1': `http://127.0.0.1:${ports.API_PORT}` },
  },
});
await server.listen();
