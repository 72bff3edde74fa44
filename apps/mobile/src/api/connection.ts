import { asFailure, isUnanswered } from '@city/client';
import { SECOND_MS } from '@city/domain';
import { AxiosError } from 'axios';
import type { Device } from '../device/index.ts';

/** A request this slow makes us ask whether the server can be reached at all. */
const SUSPICION_MS = 2 * SECOND_MS;
const SILENCE_MS = 3 * SECOND_MS;

/** The app is offline when the server does not answer, whatever the system says of its network. */
export function createConnection(
  { apiUrl, network }: Pick<Device, 'apiUrl' | 'network'>,
  onChange: (isOffline: boolean) => void,
) {
  let isOffline = false;
  let answerCount = 0;
  let sharedCheck: Promise<boolean> | undefined;
  const openReads = new Set<() => void>();

  function setOffline(value: boolean): void {
    if (value === isOffline) return;
    isOffline = value;
    // What was sent into a dead connection is never answered.
    if (!isOffline) openReads.forEach((sendAgain) => sendAgain());
    onChange(isOffline);
  }

  async function check(): Promise<boolean> {
    const countBefore = answerCount;
    const giveUp = () => answerCount === countBefore && setOffline(true);
    const silence = setTimeout(giveUp, SILENCE_MS);
    const isReached = await network.reaches(`${apiUrl}/health`);
    clearTimeout(silence);
    if (isReached) {
      answerCount++;
      setOffline(false);
    } else giveUp();
    return isReached;
  }

  const checkOnce = () => (sharedCheck ??= check().finally(() => (sharedCheck = undefined)));

  async function carry<T>(send: () => Promise<T>, isRead: boolean): Promise<T> {
    if (isOffline && !(await checkOnce()))
      throw new AxiosError('The server cannot be reached', AxiosError.ERR_NETWORK);

    const suspicion = setTimeout(() => void checkOnce(), SUSPICION_MS);
    let attempt!: () => void;
    try {
      return await new Promise<T>((resolve, reject) => {
        attempt = () => void send().then(resolve, reject);
        if (isRead) openReads.add(attempt);
        attempt();
      });
    } catch (error) {
      if (isUnanswered(asFailure(error))) void checkOnce();
      throw error;
    } finally {
      clearTimeout(suspicion);
      openReads.delete(attempt);
    }
  }

  return { check, carry };
}

export type Connection = ReturnType<typeof createConnection>;
