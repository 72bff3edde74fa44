import type { SavedCard } from '@city/contract';
import { useTexts } from '../../i18n/index.ts';
import { ChoiceRow, RowGroup, Sheet } from '../../ui/index.ts';
import { cardTexts } from './card-texts.ts';
import { useCardChoice } from './use-card-choice.ts';
import { useCardRow } from './use-card-row.tsx';

export function CardSheet({ onClose }: { onClose: () => void }) {
  const t = useTexts(cardTexts);
  const rowOf = useCardRow();
  const { cards, savedCard, choose } = useCardChoice();
  const pick = (card?: SavedCard) => () => {
    onClose();
    choose(card);
  };
  return (
    <Sheet title={t.choose} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t.choose}>
        {cards.map((card) => (
          <ChoiceRow
            key={card.id}
            {...rowOf(card)}
            isChosen={card === savedCard}
            onPress={pick(card)}
          />
        ))}
        <ChoiceRow {...rowOf()} title={t.anotherCard} isChosen={!savedCard} onPress={pick()} />
      </RowGroup>
    </Sheet>
  );
}
