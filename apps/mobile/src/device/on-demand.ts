import { SECOND_MS } from '@city/domain';
import { useCallback, useEffect, useState } from 'react';

const RETRY_MS = 3 * SECOND_MS;

/**
 * Gives a hook that loads some code, and keeps trying while there is no connection. Not React's
 * `lazy`, which keeps a failure for good, and suspends even when the code is there.
 */
export function onDemand<Code extends object>(importCode: () => Code | Promise<Code>) {
  let loaded: Code | undefined;

  async function load() {
    const code = loaded ?? importCode();
    // Code that is already in the bundle is kept before this returns.
    return (loaded = 'then' in code ? await code : code);
  }

  function preload() {
    load().catch(() => {});
    return loaded;
  }

  function useCode() {
    const [code, setCode] = useState(preload);
    const [hasFailed, setHasFailed] = useState(false);
    const retry = useCallback(() => void load().then(setCode, () => setHasFailed(true)), []);

    useEffect(() => {
      if (code) return undefined;
      retry();
      const timer = setInterval(retry, RETRY_MS);
      return () => clearInterval(timer);
    }, [code, retry]);

    return { code, hasFailed, retry };
  }

  return { useCode, preload };
}
