import type { Permit, Vehicle } from '@city/contract';
import { isConcession, isPermitGranted, MAX_PERMIT_VEHICLES, plateText } from '@city/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ConfirmRequestSheet, FailureNotice, Loaded } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import {
  Badge,
  Button,
  Card,
  goBack,
  LinkButton,
  ListRow,
  PlateView,
  Row,
  Screen,
  Section,
  Text,
  useIfStillHere,
} from '../../ui/index.ts';
import { useVehicleChoice, vehicleName } from '../vehicles/index.ts';
import { permitLink } from './links.ts';
import { useListVehicleMutation, usePermitQuery, useSwitchVehicleMutation } from './queries.ts';
import { vehicleTexts } from './vehicle-texts.ts';

export function PermitVehiclesScreen() {
  const t = useTexts(vehicleTexts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePermitQuery({ params: { id } });
  const garage = useVehicleChoice();
  if (query.currentData && !query.isFetching && !isPermitGranted(query.currentData.status))
    return <Redirect href={permitLink(id)} />;

  return (
    <Screen title={t.title}>
      <Loaded query={query}>
        {(permit) => (
          <>
            <Card>
              <Row spread wrap>
                {permit.plate && <PlateView plate={permit.plate} large />}
                <Badge tone="good" label={t.inUse} />
              </Row>
              <Text variant="caption">{isConcession(permit.type) ? t.oneAtATime : t.ownOnly}</Text>
            </Card>
            <Loaded query={garage.query}>
              {(vehicles) => <OtherVehicles permit={permit} vehicles={vehicles} />}
            </Loaded>
            <Button kind="secondary" icon={Plus} label={t.addVehicle} onPress={garage.addAnother} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function OtherVehicles({ permit, vehicles }: { permit: Permit; vehicles: Vehicle[] }) {
  const t = useTexts(vehicleTexts);
  return [true, false].map((isListed) => {
    const group = vehicles.filter(
      ({ id }) => id !== permit.vehicleId && permit.spareVehicleIds.includes(id) === isListed,
    );
    const title = isListed ? t.listed : t.others;
    return (
      group.length > 0 && (
        <Section key={title} title={title}>
          {group.map((vehicle) => (
            <VehicleCard key={vehicle.id} permit={permit} vehicle={vehicle} isListed={isListed} />
          ))}
        </Section>
      )
    );
  });
}

function VehicleCard({
  permit,
  vehicle,
  isListed,
}: {
  permit: Permit;
  vehicle: Vehicle;
  isListed: boolean;
}) {
  const t = useTexts(vehicleTexts);
  const { code } = useFormat();
  const ifStillHere = useIfStillHere();
  const [switchVehicle, switching] = useSwitchVehicleMutation();
  const [list, listing] = useListVehicleMutation();
  const [isAsking, setIsAsking] = useState(false);
  const [params, vehicleId] = [{ id: permit.id }, vehicle.id];
  const followsHolder = isConcession(permit.type);
  const canSwitch =
    followsHolder && (isListed || permit.spareVehicleIds.length + 1 < MAX_PERMIT_VEHICLES);

  const choose = async () => {
    const { error } = await switchVehicle({ params, body: { vehicleId } });
    if (!error) ifStillHere(goBack);
  };
  const toggle = canSwitch && (
    <LinkButton
      label={isListed ? t.unlist : t.list}
      onPress={() => list({ params, body: { vehicleId, isListed: !isListed } })}
    />
  );

  return (
    <Card role="group" aria-label={plateText(vehicle.plate)} style={{ paddingTop: 4, gap: 4 }}>
      <ListRow
        leading={<PlateView plate={vehicle.plate} />}
        detail={vehicleName(vehicle)}
        trailing={toggle}
      />
      <FailureNotice error={!isAsking && (switching.error ?? listing.error)} />
      {canSwitch && (
        <Button
          kind={isListed ? 'primary' : 'secondary'}
          label={t.inThisCar}
          isBusy={switching.isLoading}
          onPress={choose}
        />
      )}
      {followsHolder && !canSwitch && <Text variant="caption">{t.isFull}</Text>}
      {!followsHolder && (
        <Button kind="secondary" label={t.moveHere} onPress={() => setIsAsking(true)} />
      )}
      {isAsking && permit.plate && (
        <ConfirmRequestSheet
          title={t.moveQuestion(code(plateText(vehicle.plate)))}
          consequence={t.moveConsequence(code(plateText(permit.plate)))}
          confirm={{ label: t.moveNow, onPress: choose }}
          keepLabel={t.stay}
          request={switching}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
