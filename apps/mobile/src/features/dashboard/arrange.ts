import type { AccountKind, Persona } from '@city/domain';
import type { ReactNode } from 'react';

/** These lead for everyone: money in the air, then time running, then whatever else needs doing. */
const URGENT = ['payment', 'running', 'attention'] as const;

type Topic = 'parking' | 'accounts' | 'permits';

/** Each persona's order for the rest, and the accounts that it is prompted to link. */
export const LAYOUTS: Record<Persona, { topics: Topic[]; accounts: AccountKind[] }> = {
  driver: { topics: ['parking', 'accounts', 'permits'], accounts: ['toll', 'fareCard'] },
  rider: { topics: ['accounts', 'parking', 'permits'], accounts: ['fareCard'] },
  permit: { topics: ['permits', 'parking', 'accounts'], accounts: ['fareCard', 'toll'] },
};

/** A card without content is not drawn. */
export interface HomeCard {
  key: string;
  place: (typeof URGENT)[number] | Topic;
  content: ReactNode;
}

export function arrange(cards: HomeCard[], persona: Persona): HomeCard[] {
  const places = [...URGENT, ...LAYOUTS[persona].topics];
  return [...cards].sort((a, b) => places.indexOf(a.place) - places.indexOf(b.place));
}
