import { useParts } from '@city/client';
import type { Vehicle } from '@city/contract';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { Loaded, useRefetchOnRevisit, useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import {
  Badge,
  Button,
  Card,
  Column,
  DeadLink,
  IconTile,
  ListRow,
  PlateView,
  Row,
  RowGroup,
  Screen,
  Text,
  useIsTextLarge,
} from '../../ui/index.ts';
import { useHome } from '../dashboard/index.ts';
import type { VehicleParts } from './parts.ts';
import { useVehiclesQuery } from './queries.ts';
import { SettingsRow } from './settings-row.tsx';
import { texts } from './texts.ts';
import { vehicleName } from './vehicle-rows.tsx';

/** A vehicle's home. It names no service: each declares what it adds. */
export function VehicleScreen() {
  const t = useTexts(texts);
  const now = useNow();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVehiclesQuery();
  useRefetchOnRevisit(query);
  const { vehicleTasks } = useParts<VehicleParts>();

  const vehicle = query.data?.find((candidate) => candidate.id === id);
  const tasks = vehicleTasks.filter(({ isDue }) => vehicle && isDue(vehicle, now));
  const NextStep = tasks[0]?.NextStep;
  const content = vehicle && (
    <>
      <Heading vehicle={vehicle} />
      {tasks.map(({ Steps }, index) => (
        <Steps key={index} vehicle={vehicle} />
      ))}
      <ServiceRows vehicle={vehicle} />
    </>
  );

  return (
    <Screen
      title={(vehicle && vehicleName(vehicle)) ?? t.vehicle}
      footer={vehicle && NextStep && <NextStep vehicle={vehicle} />}
    >
      <Loaded query={query}>{() => content ?? <DeadLink />}</Loaded>
    </Screen>
  );
}

function Heading({ vehicle }: { vehicle: Vehicle }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, date } = useFormat();
  const home = useHome() ?? {};
  const actions = useParts<VehicleParts>().vehicleActions.flatMap((offer) => offer(vehicle, home));
  const flexBasis = useIsTextLarge() ? '100%' : '40%';
  const { plate, nickname, make, registrationExpiry, isDefault } = vehicle;

  return (
    <Card>
      <Column gap={8} style={{ alignItems: 'center', paddingTop: 4 }}>
        <PlateView plate={plate} large />
        {nickname !== null && make !== null && <Text centred>{code(make)}</Text>}
        {registrationExpiry !== null && (
          <Text variant="caption" centred>
            {t.registeredUntil(date(registrationExpiry))}
          </Text>
        )}
        {isDefault && <Badge tone="good" icon={Check} label={t.isDefault} />}
      </Column>
      <Row wrap>
        {actions.map(({ name, link }) => (
          <Column key={link} style={{ flexGrow: 1, flexBasis }}>
            <Button kind="secondary" label={name[locale]} onPress={() => router.navigate(link)} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function ServiceRows({ vehicle }: { vehicle: Vehicle }) {
  const locale = useLocale();
  const home = useHome();
  const rows = useParts<VehicleParts>().vehicleRows.flatMap((offer) =>
    home ? offer(vehicle, home) : [],
  );
  return (
    <RowGroup>
      {rows.map(({ icon, tone, name, detail, link }) => (
        <ListRow
          key={link}
          leading={<IconTile of={icon} tone={tone} />}
          title={name[locale]}
          detail={detail?.[locale]}
          onPress={() => router.navigate(link)}
        />
      ))}
      <SettingsRow vehicle={vehicle} />
    </RowGroup>
  );
}
