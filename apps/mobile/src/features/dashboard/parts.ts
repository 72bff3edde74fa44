import type { Dashboard } from '@city/contract';
import type { Persona } from '@city/domain';
import type { ReactNode } from 'react';
import type { ReadAhead, Thunk } from '../../api/index.ts';

/** A card without content is not drawn. */
interface HomeCard {
  key: string;
  /** How urgent it is, or else the persona whom it serves most. */
  place: 'payment' | 'running' | 'attention' | Persona;
  content: ReactNode;
}

export type HomeCards = (home: Dashboard, viewer: { persona: Persona; now: Date }) => HomeCard[];

export interface DashboardParts {
  homeCards: HomeCards[];
  /** Each saves what its cards open, whenever Home has changed. */
  readAhead: ReadAhead<Dashboard>[];
  /** What a refresh of Home also does, without being waited for. */
  onHomeRefresh: ((home: Dashboard) => Thunk)[];
}
