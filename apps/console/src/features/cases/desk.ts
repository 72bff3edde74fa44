import type { Tone } from '@city/client';
import type { CaseKind, Localised } from '@city/domain';
import { createContext, use, type ComponentType } from 'react';

/** What a feature says about its kind of case. The queue, its address and its keys follow from it. */
export interface Desk {
  kind: CaseKind;
  path: string;
  title: Localised;
  searchLabel: Localised;
  categoryNames: Record<string, Localised>;
  statusNames: Record<string, Localised>;
  statusTones: Record<string, Tone>;
  /** Reads one case and shows it in a `CaseView`. */
  OpenCase: ComponentType<{ id: string }>;
}

export const DeskContext = createContext<(Desk & { openNext: () => Promise<void> }) | undefined>(
  undefined,
);

export function useDesk() {
  const desk = use(DeskContext);
  if (!desk) throw new Error('A case is shown only inside its desk');
  return desk;
}
