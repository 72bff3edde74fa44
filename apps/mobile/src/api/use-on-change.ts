import { useEffect, useEffectEvent, useRef } from 'react';

/** Runs when the value gives way to another, and so not for the first that it has. */
export function useOnChange(value: string | undefined, work: () => unknown): void {
  const last = useRef(value);
  const onChange = useEffectEvent(work);
  useEffect(() => {
    if (last.current !== undefined && last.current !== value) onChange();
    last.current = value;
  }, [value]);
}
