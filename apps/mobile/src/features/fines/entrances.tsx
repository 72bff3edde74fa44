import type { Dashboard } from '@city/contract';
import { formats, isSamePlate, linkTo, localise, plateKey, serviceName, sum } from '@city/domain';
import Gavel from 'lucide-react-native/icons/gavel';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { MessageCard } from '../../ui/index.ts';
import type { HomeCards } from '../dashboard/index.ts';
import type { VehicleRows } from '../vehicles/index.ts';
import { texts } from './texts.ts';

type Unpaid = Dashboard['unpaidFines'];

const totalOf = (fines: Unpaid) => sum(fines.map(({ totalFils }) => totalFils));

function UnpaidAlert({ fines }: { fines: Unpaid }) {
  return (
    <MessageCard
      icon={Gavel}
      tone="bad"
      title={useTexts(texts).unpaid(fines.length)}
      hint={useFormat().money(totalOf(fines))}
      link={linkTo('/fines')}
    />
  );
}

export const fineCards: HomeCards = ({ unpaidFines }) => [
  {
    key: 'fines',
    place: 'attention',
    content: unpaidFines.length > 0 && <UnpaidAlert fines={unpaidFines} />,
  },
];

export const fineRows: VehicleRows = ({ plate, registrationExpiry }, { unpaidFines = [] }) => {
  const fines = unpaidFines.filter((fine) => isSamePlate(fine.plate, plate));
  // Of someone else's vehicle we know nothing, so we cannot say that it has none.
  if (fines.length === 0 && !registrationExpiry) return [];
  const detail = localise((locale) =>
    fines.length > 0
      ? `${texts[locale].unpaid(fines.length)} · ${formats[locale].money(totalOf(fines))}`
      : texts[locale].noneUnpaid,
  );
  const link = linkTo('/fines', { plate: plateKey(plate) });
  return [
    {
      icon: Gavel,
      tone: fines.length > 0 ? 'bad' : 'primary',
      name: serviceName('fines'),
      detail,
      link,
    },
  ];
};
