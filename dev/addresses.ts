import { networkInterfaces } from 'node:os';
import { OperatorError } from '../apps/server/src/platform/operator-error.ts';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new OperatorError('--lan needs a network. Connect to one, or leave it out.');
  return found.address;
}

function readPort(setting: string, usual: number): number {
  const port = Number(process.env[setting] || usual);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
  throw new OperatorError(`${setting} must be a number from 1 to 65535.`);
}

/** Loopback only, unless `--lan` lets a phone on the same network in. */
export function developmentAddresses() {
  const isLan = process.argv.includes('--lan');
  return {
    isLan,
    listenHost: isLan ? '0.0.0.0' : '127.0.0.1',
    hostname: isLan ? lanAddress() : 'localhost',
    ports: {
      APP_PORT: readPort('APP_PORT', 8081),
      CONSOLE_PORT: readPort('CONSOLE_PORT', 5173),
      API_PORT: readPort('API_PORT', 3000),
      STAND_INS_PORT: readPort('STAND_INS_PORT', 4000),
    },
  };
}
