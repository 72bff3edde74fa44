import type { CardChoice } from '@city/contract';
import { useTexts } from '../../i18n/index.ts';
import { Sheet } from '../../ui/deferred.ts';
import { ChoiceRow, RowGroup } from '../../ui/index.ts';
import { cardTexts } from './card-texts.ts';
import { useCardChoice } from './use-card-choice.ts';
import { useCardRow } from './use-card-row.tsx';

interface Props {
  onChoose: (choice: CardChoice) => void;
  onClose: () => void;
}

export function CardSheet({ onChoose, onClose }: Props) {
  const t = useTexts(cardTexts);
  const rowOf = useCardRow();
  const { cards, savedCard } = useCardChoice();
  const choose = (choice: CardChoice) => () => {
    onClose();
    onChoose(choice);
  };
  return (
    <Sheet title={t.choose} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t.choose}>
        {cards.map((card) => (
          <ChoiceRow
            key={card.id}
            {...rowOf(card)}
            isChosen={card === savedCard}
            onPress={choose({ savedId: card.id })}
          />
        ))}
        <ChoiceRow
          {...rowOf()}
          title={t.anotherCard}
          isChosen={!savedCard}
          onPress={choose({ save: false })}
        />
      </RowGroup>
    </Sheet>
  );
}
