import type { CardChoice, SavedCard } from '@city/contract';
import { dubaiMonth } from '@city/domain';
import { useSelector } from 'react-redux';
import { serverNow } from '../../api/index.ts';
import type { WithCart } from './cart.ts';
import { useSavedCardsQuery } from './queries.ts';

export const isExpired = ({ expiryMonth }: SavedCard) => expiryMonth < dubaiMonth(serverNow());

/** The card that would pay: the chosen one, else the last one used, else a new one. */
export function useCardChoice() {
  const { data = [], isLoading } = useSavedCardsQuery();
  const chosen = useSelector(({ cart }: WithCart) => cart.card);
  const cards = data.filter((card) => !isExpired(card));

  const newCard = chosen && 'save' in chosen ? chosen : undefined;
  const chosenId = chosen && 'savedId' in chosen ? chosen.savedId : undefined;
  const savedCard = newCard ? undefined : (cards.find(({ id }) => id === chosenId) ?? cards[0]);
  const choice: CardChoice = savedCard ? { savedId: savedCard.id } : (newCard ?? { save: false });
  return { cards, savedCard, choice, isLoading };
}
