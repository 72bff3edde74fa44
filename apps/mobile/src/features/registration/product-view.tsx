import type { ItemOf } from '@city/contract';
import { DELIVERY_NAMES, linkTo, TRANSACTION_KIND_NAMES } from '@city/domain';
import { useTexts } from '../../i18n/index.ts';
import { ListRow, PlateView } from '../../ui/index.ts';
import type { ProductView } from '../payments/index.ts';
import { texts } from './texts.ts';

function RenewalSummary({ item }: { item: ItemOf<'registrationRenewal'> }) {
  return (
    <ListRow
      leading={<PlateView plate={item.plate} />}
      title={useTexts(texts).renewal}
      detail={useTexts(DELIVERY_NAMES[item.method])}
    />
  );
}

export const renewalView: ProductView<'registrationRenewal'> = {
  name: TRANSACTION_KIND_NAMES.registration,
  Summary: RenewalSummary,
  waitingTitle: { en: 'Not renewed yet', ar: 'لم يتم التجديد بعد' },
  form: ({ vehicleId }) => linkTo('/registration', { vehicle: vehicleId }),
  destination: (id) => linkTo('/registration/renewals/:id', { id }),
};
