import type { SavedCard } from '@city/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { ConfirmRequestSheet, Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import {
  EmptyState,
  LinkButton,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  useAllServicesAction,
} from '../../ui/index.ts';
import { cardTexts } from './card-texts.ts';
import { useRemoveSavedCardMutation, useSavedCardsQuery } from './queries.ts';
import { useCardRow } from './use-card-row.tsx';

export function SavedCardsScreen() {
  const t = useTexts(cardTexts);
  const seeServices = useAllServicesAction();
  const query = useSavedCardsQuery();
  return (
    <Screen title={t.savedCards} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(cards) =>
          cards.length > 0 ? (
            <RowGroup>
              {cards.map((card) => (
                <RemovableCard key={card.id} card={card} />
              ))}
            </RowGroup>
          ) : (
            <EmptyState icon={CreditCard} title={t.none} hint={t.noneHint} action={seeServices} />
          )
        }
      </Loaded>
      <Notice tone="primary" icon={ShieldCheck} text={t.keptByBank} />
    </Screen>
  );
}

function RemovableCard({ card }: { card: SavedCard }) {
  const t = useTexts(cardTexts);
  const row = useCardRow()(card);
  const [isRemoving, setIsRemoving] = useState(false);
  const [remove, request] = useRemoveSavedCardMutation();
  return (
    <>
      <ListRow
        {...row}
        trailing={
          <LinkButton
            label={t.remove}
            spokenLabel={t.removeNamed(row.title)}
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      {isRemoving && (
        <ConfirmRequestSheet
          title={t.removeQuestion(row.title)}
          consequence={t.removeConsequence}
          confirm={{ label: t.removeNow, onPress: () => remove({ params: { id: card.id } }) }}
          keepLabel={t.keep}
          request={request}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
