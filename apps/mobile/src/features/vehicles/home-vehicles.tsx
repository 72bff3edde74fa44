import { useTexts } from '../../i18n/index.ts';
import { Section } from '../../ui/index.ts';
import { useHome } from '../dashboard/index.ts';
import { VehicleRows } from './vehicle-rows.tsx';

const VEHICLES_SHOWN = 3;

export function HomeVehicles() {
  const title = useTexts({ en: 'Vehicles', ar: 'المركبات' });
  const vehicles = useHome()?.vehicles ?? [];
  if (vehicles.length === 0) return null;
  return (
    <Section title={title}>
      <VehicleRows vehicles={vehicles.slice(0, VEHICLES_SHOWN)} />
    </Section>
  );
}
