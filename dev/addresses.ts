import { networkInterfaces } from 'node:os';
import { OperatorError } from '../apps/server/src/platform/operator-error.ts';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new OperatorError('--lan needs a network. Connect to one, or leave it out.');
  return found.address;
}

/** Loopback only, unless `--lan` lets a phone on the same network in. */
export function developmentAddresses() {
  const isLan = process.argv.includes('--lan');
  const {
    APP_PORT = 8081,
    CONSOLE_PORT = 5173,
    API_PORT = 3000,
    STAND_INS_PORT = 4000,
  } = process.env;
  return {
    isLan,
    listenHost: isLan ? '0.0.0.0' : '127.0.0.1',
    hostname: isLan ? lanAddress() : 'localhost',
    ports: {
      APP_PORT: Number(APP_PORT),
      CONSOLE_PORT: Number(CONSOLE_PORT),
      API_PORT: Number(API_PORT),
      STAND_INS_PORT: Number(STAND_INS_PORT),
    },
  };
}
