import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../api/index.ts';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import { LinkButton, ListRow, RowGroup, SwitchRow } from '../../ui/index.ts';
import { CardSheet } from './card-sheet.tsx';
import { cardTexts } from './card-texts.ts';
import { savingChosen } from './cart-slice.ts';
import { useCardChoice } from './use-card-choice.ts';
import { useCardRow } from './use-card-row.tsx';

/** Shows and changes the card with which `useCheckout` pays. */
export function PaymentMethod() {
  const t = useTexts(cardTexts);
  const common = useTexts(commonTexts);
  const dispatch = useAppDispatch();
  const rowOf = useCardRow();
  const { cards, savedCard, choice, isLoading } = useCardChoice();
  const [isChoosing, setIsChoosing] = useState(false);
  useEffect(() => () => void dispatch(savingChosen(false)), [dispatch]);

  if (isLoading) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          {...rowOf(savedCard)}
          trailing={
            cards.length > 0 && (
              <LinkButton
                label={common.change}
                spokenLabel={t.change}
                onPress={() => setIsChoosing(true)}
              />
            )
          }
        />
        {'save' in choice && (
          <SwitchRow
            title={t.save}
            detail={t.saveHint}
            isOn={choice.save}
            onChange={(save) => dispatch(savingChosen(save))}
          />
        )}
      </RowGroup>
      {isChoosing && <CardSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
