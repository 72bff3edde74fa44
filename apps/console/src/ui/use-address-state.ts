import { useSearchParams } from 'react-router';

/** Filters that live in the address, so that a reload or a shared link keeps them. */
export function useAddressState<Name extends string>() {
  const [params, setParams] = useSearchParams();
  const state = Object.fromEntries(params) as Partial<Record<Name, string>>;
  const change = (changes: typeof state) => {
    const entries = Object.entries({ ...state, ...changes }) as [string, string][];
    setParams(
      entries.filter(([, value]) => value),
      { replace: true },
    );
  };
  return [state, change] as const;
}
