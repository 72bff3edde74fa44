import type { ItemOf } from '@city/contract';
import { DELIVERY_NAMES, TRANSACTION_KIND_NAMES } from '@city/domain';
import IdCard from 'lucide-react-native/icons/id-card';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow } from '../../ui/index.ts';
import type { ProductView } from '../payments/index.ts';
import { LICENCE_LINK, renewalLink } from './links.ts';
import { texts } from './texts.ts';

function RenewalSummary({ item }: { item: ItemOf<'licenceRenewal'> }) {
  const t = useTexts(texts);
  const detail = `${useFormat().code(item.licenceNumber)} · ${useTexts(DELIVERY_NAMES[item.method])}`;
  return <ListRow leading={<IconTile of={IdCard} />} title={t.renewal} detail={detail} />;
}

export const renewalView: ProductView<'licenceRenewal'> = {
  name: TRANSACTION_KIND_NAMES.licence,
  Summary: RenewalSummary,
  waitingTitle: { en: 'Not renewed yet', ar: 'لم يتم التجديد بعد' },
  form: () => LICENCE_LINK,
  destination: renewalLink,
};
