import type { Vehicle } from '@city/contract';
import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import { useTexts } from '../../i18n/index.ts';
import { ListRow, PlateView, RowGroup } from '../../ui/index.ts';
import { texts } from './texts.ts';

export const vehicleName = ({ nickname, make }: Vehicle) => nickname ?? make ?? undefined;

export function VehicleRows({ vehicles }: { vehicles: Vehicle[] }) {
  const t = useTexts(texts);
  return (
    <RowGroup>
      {vehicles.map((vehicle) => (
        <ListRow
          key={vehicle.id}
          leading={<PlateView plate={vehicle.plate} />}
          title={vehicleName(vehicle)}
          detail={vehicle.isDefault && vehicles.length > 1 ? t.isDefault : undefined}
          onPress={() => router.navigate(linkTo('/vehicles/:id', { id: vehicle.id }))}
        />
      ))}
    </RowGroup>
  );
}
