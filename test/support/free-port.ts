import { shuffle } from 'd3-array';
import getPort, { portNumbers } from 'get-port';

const PORTS_PER_PROCESS = 100;
const FIRST = 12_000 + (process.pid % 200) * PORTS_PER_PROCESS;

/** From below the range that the system hands out, or any new socket could take it before we listen. */
export const freePort = () =>
  getPort({
    host: '127.0.0.1',
    port: shuffle([...portNumbers(FIRST, FIRST + PORTS_PER_PROCESS - 1)]),
  });
