import type { ItemOf } from '@city/contract';
import { linkTo, TRANSACTION_KIND_NAMES } from '@city/domain';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { ListRow, PlateView } from '../../ui/index.ts';
import type { ProductView } from '../payments/index.ts';
import { passLink } from './links.ts';

function TestSummary({ item: { plate, centre, slot } }: { item: ItemOf<'vehicleTest'> }) {
  const { dateTime } = useFormat();
  const name = useTexts(centre.name);
  return <ListRow leading={<PlateView plate={plate} />} title={dateTime(slot)} detail={name} />;
}

export const testView: ProductView<'vehicleTest'> = {
  name: TRANSACTION_KIND_NAMES.test,
  Summary: TestSummary,
  waitingTitle: { en: 'Not booked yet', ar: 'لم يتم الحجز بعد' },
  form: ({ vehicleId, centreId, slot }) =>
    linkTo('/vehicle-tests/book', { vehicle: vehicleId, centre: centreId, slot }),
  destination: passLink,
};
