import { plateKey } from '@city/domain';
import CarFront from 'lucide-react-native/icons/car-front';
import { FailureNotice } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow, PlateView, Text } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import { useVehicleOffersQuery } from './queries.ts';
import { texts } from './texts.ts';
import { useAddRegistered } from './use-add-registered.ts';

interface Props {
  onAdded: (id: string) => void;
  onAddAnother: () => void;
}

/** For a form whose user has no vehicle yet. One that is registered to them takes a single tap. */
export function FirstVehicle({ onAdded, onAddAnother }: Props) {
  const t = useTexts(texts);
  const { data: offers = [] } = useVehicleOffersQuery(undefined, {
    skip: useProfile().nationalId === null,
  });
  const { add, isAdding, error } = useAddRegistered(onAdded);
  return (
    <>
      {offers.map(({ plate, make }) => (
        <ListRow
          key={plateKey(plate)}
          leading={<PlateView plate={plate} />}
          detail={make}
          trailing={
            <Text variant="strong" color="primary">
              {t.useOffer}
            </Text>
          }
          onPress={() => add(plate)}
          isBusy={isAdding(plate)}
        />
      ))}
      <FailureNotice error={error} />
      <ListRow leading={<IconTile of={CarFront} />} title={t.add} onPress={onAddAnother} />
    </>
  );
}
