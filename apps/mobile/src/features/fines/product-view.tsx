import type { ItemOf, OrderOf } from '@city/contract';
import { dubaiDate, linkTo, plateText, TRANSACTION_KIND_NAMES } from '@city/domain';
import Gavel from 'lucide-react-native/icons/gavel';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow } from '../../ui/index.ts';
import type { ProductView } from '../payments/index.ts';

export const orderFor = ({ id }: { id: string }): OrderOf<'fine'> => ({
  product: 'fine',
  fineId: id,
});

function FineSummary({ item: { description, plate, issuedAt } }: { item: ItemOf<'fine'> }) {
  const { code, date } = useFormat();
  return (
    <ListRow
      leading={<IconTile of={Gavel} />}
      title={useTexts(description)}
      detail={`${code(plateText(plate))} · ${date(dubaiDate(issuedAt))}`}
    />
  );
}

export const fineView: ProductView<'fine'> = {
  name: TRANSACTION_KIND_NAMES.fine,
  Summary: FineSummary,
  waitingTitle: { en: 'Not paid yet', ar: 'لم يتم السداد بعد' },
  form: () => linkTo('/fines'),
  destination: (id) => linkTo('/fines/:id', { id }),
};
