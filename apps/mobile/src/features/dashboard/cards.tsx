import { useParts } from '@city/client';
import type { Dashboard } from '@city/contract';
import type { Persona } from '@city/domain';
import { Fragment } from 'react';
import { useNow } from '../../api/index.ts';
import type { DashboardParts } from './parts.ts';

/** These lead for everyone: money in the air, then time running, then whatever else needs doing. */
const URGENT = ['payment', 'running', 'attention'] as const;

/** Each persona's own cards come next, and then the others'. */
const ORDERS: Record<Persona, Persona[]> = {
  driver: ['driver', 'rider', 'permit'],
  rider: ['rider', 'driver', 'permit'],
  permit: ['permit', 'driver', 'rider'],
};

export function Cards({ dashboard, persona }: { dashboard: Dashboard; persona: Persona }) {
  const now = useNow();
  const places = [...URGENT, ...ORDERS[persona]];
  return useParts<DashboardParts>()
    .homeCards.flatMap((cardsOf) => cardsOf(dashboard, { persona, now }))
    .sort((a, b) => places.indexOf(a.place) - places.indexOf(b.place))
    .map(({ key, content }) => <Fragment key={key}>{content}</Fragment>);
}
