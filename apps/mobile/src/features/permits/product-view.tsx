import type { ItemOf } from '@city/contract';
import { PERMIT_NAMES, TRANSACTION_KIND_NAMES } from '@city/domain';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { ListRow, PlateView } from '../../ui/index.ts';
import type { ProductView } from '../payments/index.ts';
import { draftLink, permitLink } from './links.ts';

function Summary({ item: { type, plate, zone, termMonths } }: { item: ItemOf<'permit'> }) {
  const { months } = useFormat();
  return (
    <ListRow
      title={useTexts(PERMIT_NAMES[type])}
      detail={`${useTexts(zone.name)} · ${months(termMonths)}`}
      trailing={<PlateView plate={plate} />}
    />
  );
}

export const permitView: ProductView<'permit'> = {
  name: TRANSACTION_KIND_NAMES.permit,
  Summary,
  waitingTitle: { en: 'Not submitted yet', ar: 'لم يُقدَّم الطلب بعد' },
  form: ({ permitId }) => draftLink(permitId),
  destination: permitLink,
};
