import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, Screen } from '../../ui/index.ts';
import { NoVehicles } from './no-vehicles.tsx';
import { useVehiclesQuery } from './queries.ts';
import { texts } from './texts.ts';
import { VehicleRows } from './vehicle-rows.tsx';

export function VehiclesScreen() {
  const t = useTexts(texts);
  const query = useVehiclesQuery();
  const hasVehicles = Boolean(query.data?.length);
  return (
    <Screen
      title={t.title}
      onRefresh={query.refetch}
      footer={
        hasVehicles && (
          <Button
            icon={Plus}
            label={t.add}
            onPress={() => router.navigate(linkTo('/vehicles/add'))}
          />
        )
      }
    >
      <Loaded query={query}>
        {(vehicles) => (hasVehicles ? <VehicleRows vehicles={vehicles} /> : <NoVehicles />)}
      </Loaded>
    </Screen>
  );
}
