import type { CardChoice, SavedCard } from '@city/contract';
import { dubaiMonth } from '@city/domain';
import { useSelector } from 'react-redux';
import { useNow } from '../../api/index.ts';
import { useLinkParam } from '../../ui/index.ts';
import type { WithCart } from './cart-slice.ts';
import { useSavedCardsQuery } from './queries.ts';

const NEW_CARD = 'new';

export const isExpired = ({ expiryMonth }: SavedCard, now: Date) => expiryMonth < dubaiMonth(now);

/** The card that would pay: the chosen one, else the last one used, else a new one. */
export function useCardChoice() {
  const now = useNow();
  const { data = [], isLoading } = useSavedCardsQuery();
  const [chosenId, setChosenId] = useLinkParam('card');
  const save = useSelector(({ cart }: WithCart) => cart.savesCard);
  const cards = data.filter((card) => !isExpired(card, now));

  // A chosen card that has since gone gives way to the bank's page, never to another saved card.
  const savedCard = chosenId ? cards.find(({ id }) => id === chosenId) : cards[0];
  const choice: CardChoice = savedCard ? { savedId: savedCard.id } : { save };
  const choose = (card?: SavedCard) => setChosenId(card?.id ?? NEW_CARD);
  /** Takes the choice along to another screen that can pay, lest one tap there charge the usual card. */
  const withChoice = (link: string) =>
    chosenId ? `${link}${link.includes('?') ? '&' : '?'}card=${savedCard?.id ?? NEW_CARD}` : link;
  return { cards, savedCard, choice, choose, withChoice, isLoading };
}
