import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow, RowGroup } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function PaymentMethod() {
  const t = useTexts(texts);
  return (
    <RowGroup>
      <ListRow leading={<IconTile of={CreditCard} />} title={t.card} detail={t.cardHint} />
    </RowGroup>
  );
}
