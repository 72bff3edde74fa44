import type { CardUsed, SavedCard } from '@city/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { IconTile } from '../../ui/index.ts';
import { cardTexts } from './card-texts.ts';
import { isExpired } from './use-card-choice.ts';

/** The acquirer writes `AMERICAN_EXPRESS`. */
const schemeName = (scheme: string) =>
  scheme
    .split('_')
    .map((word) => word.charAt(0) + word.slice(1).toLowerCase())
    .join(' ');

export const cardName = ({ scheme, lastDigits }: CardUsed) =>
  `${scheme ? `${schemeName(scheme)} ` : ''}••••\u00A0${lastDigits}`;

/** How a saved card, or a new one, reads in any row. */
export function useCardRow() {
  const t = useTexts(cardTexts);
  const { code } = useFormat();
  const now = useNow();
  return (card?: SavedCard) => {
    const leading = <IconTile of={CreditCard} />;
    if (!card) return { leading, title: t.newCard, detail: t.newCardHint };
    const month = code(`${card.expiryMonth.slice(5)}/${card.expiryMonth.slice(2, 4)}`);
    return {
      leading,
      title: code(cardName(card)),
      detail: isExpired(card, now) ? t.expired(month) : t.expires(month),
    };
  };
}
