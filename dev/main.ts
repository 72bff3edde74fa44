import { concurrently } from 'concurrently';
import getPort from 'get-port';
import { OperatorError, runProgram } from '../apps/server/src/platform/operator-error.ts';
import { EXPO_ENVIRONMENT, preparePublicFolder } from '../build/expo.ts';
import { developmentAddresses } from './addresses.ts';
import { databaseUrl, ensureDatabase } from './database.ts';

await runProgram(async () => {
  const { isLan, hostname, ports } = developmentAddresses();
  for (const [setting, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new OperatorError(
        `Port ${port} is in use. Stop the program that has it, or set ${setting} to another port.`,
      );
    }
  }
  await ensureDatabase(databaseUrl());
  await preparePublicFolder('dev/mobile');

  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `node --watch --watch-preserve-output dev/server/main.ts ${isLan ? '--lan' : ''}`,
      },
      { name: 'console', command: 'node dev/console.ts' },
      {
        name: 'app',
        cwd: 'dev/mobile',
        command: `npx expo start --port ${ports.APP_PORT} ${isLan ? '--lan' : '--localhost'}`,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://${hostname}:${ports.API_PORT}` },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => (process.exitCode = 1));
});
