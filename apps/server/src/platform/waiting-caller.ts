import { AsyncLocalStorage } from 'node:async_hooks';
import { Refusal } from './refusal.ts';

const requests = new AsyncLocalStorage<{ socket: { readable: boolean }; hasActed: boolean }>();

/**
 * A driver who gave up waiting has paid at the meter, and must not be charged later. So a request
 * whose caller has gone by its first commit is dropped. One that has already acted is finished.
 */
export const whileCallerWaits = <T>(socket: { readable: boolean }, work: () => T): T =>
  requests.run({ socket, hasActed: false }, work);

export function noteAction(): void {
  const request = requests.getStore();
  if (request) request.hasActed = true;
}

export function refuseIfAbandoned(): void {
  const request = requests.getStore();
  if (request && !request.hasActed && !request.socket.readable)
    throw new Refusal('invalidRequest', { detail: 'the caller closed the connection' });
}
