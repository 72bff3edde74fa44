import { createContext, use } from 'react';

/** What the features have declared, gathered. */
export const PartsContext = createContext<object>({});

/** A hub asks by the interface in which it says what it needs. `features.ts` is checked against each. */
export const useParts = <Parts extends object>() => use(PartsContext) as Parts;
