import type { Tone } from '@city/client';
import type { QueueFilter } from '@city/contract';
import type { CaseKind, Localised } from '@city/domain';
import { createContext, use, type ComponentType } from 'react';
import type { Endpoint } from '../../api/index.ts';
import type { Queue } from './use-queue.ts';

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
  /** What `OpenCase` reads. */
  caseEndpoint: Endpoint<{ params: { id: string } }>;
  /** Shown while no case is open. */
  Overview?: ComponentType;
  /** Starts what `Overview` reads, as the menu's entry is pressed. */
  readAhead?: (filter: QueueFilter) => void;
  /** Shown beneath the queue's filters. */
  Tools?: ComponentType;
  /** Shown in an open case's row, beneath its reference. */
  RowNote?: ComponentType<{ id: string }>;
}

type OpenDesk = Desk &
  Pick<Queue, 'filter' | 'linkTo' | 'openNext'> & {
    /** In a narrow window it lies beneath the queue. */
    showPane: () => void;
  };

export const DeskContext = createContext<OpenDesk | undefined>(undefined);

export function useDesk() {
  const desk = use(DeskContext);
  if (!desk) throw new Error('A case is shown only inside its desk');
  return desk;
}
