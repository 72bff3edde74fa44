import { SECOND_MS } from '@city/domain';
import { useEffect, useState } from 'react';

const RETRY_MS = 3 * SECOND_MS;

/**
 * Gives a hook that loads some code, and keeps trying while there is no connection. Not React's
 * `lazy`, which keeps a failure for good, and suspends even when the code is there.
 */
export function onDemand<Code extends object>(importCode: () => Promise<Code>) {
  let loaded: Code | undefined;

  return function useCode(isWanted = true) {
    const [code, setCode] = useState(loaded);
    const [hasFailed, setHasFailed] = useState(false);
    const [attempt, setAttempt] = useState(0);

    useEffect(() => {
      if (code || !isWanted) return undefined;
      const load = () =>
        void importCode().then(
          (arrived) => setCode((loaded = arrived)),
          () => setHasFailed(true),
        );
      load();
      const timer = setInterval(load, RETRY_MS);
      return () => clearInterval(timer);
    }, [code, isWanted, attempt]);

    return { code, hasFailed, retry: () => setAttempt(attempt + 1) };
  };
}
