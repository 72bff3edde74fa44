import { plateKey } from '@city/domain';
import CarFront from 'lucide-react-native/icons/car-front';
import { FailureNotice } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow, PlateView, Text } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import { useAddVehicleMutation, useVehicleOffersQuery } from './queries.ts';
import { texts } from './texts.ts';

/** For a form whose user has no vehicle yet. One that is registered to them takes a single tap. */
export function FirstVehicle({ onAddAnother }: { onAddAnother: () => void }) {
  const t = useTexts(texts);
  const { data: offers = [] } = useVehicleOffersQuery(undefined, {
    skip: useProfile().nationalId === null,
  });
  const [add, { error, isLoading, isSuccess }] = useAddVehicleMutation();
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
          onPress={() => isLoading || isSuccess || add({ body: { plate } })}
        />
      ))}
      <FailureNotice error={error} />
      <ListRow leading={<IconTile of={CarFront} />} title={t.add} onPress={onAddAnother} />
    </>
  );
}
