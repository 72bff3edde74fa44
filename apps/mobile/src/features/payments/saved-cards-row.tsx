import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow } from '../../ui/index.ts';
import { cardTexts } from './card-texts.ts';

export function SavedCardsRow() {
  const t = useTexts(cardTexts);
  return (
    <ListRow
      leading={<IconTile of={CreditCard} />}
      title={t.savedCards}
      onPress={() => router.navigate(linkTo('/saved-cards'))}
    />
  );
}
