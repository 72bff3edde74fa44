import type { Vehicle } from '@city/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmRequestSheet, FailureNotice, Loaded } from '../../api/index.ts';
import { commonTexts, useFormat, useTexts } from '../../i18n/index.ts';
import {
  Badge,
  Button,
  Card,
  DeadLink,
  Fact,
  goBack,
  PlateView,
  RowGroup,
  Screen,
  TextField,
} from '../../ui/index.ts';
import { nicknameForm } from './forms.ts';
import { useRemoveVehicleMutation, useUpdateVehicleMutation, useVehiclesQuery } from './queries.ts';
import { texts } from './texts.ts';

export function VehicleScreen() {
  const t = useTexts(texts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVehiclesQuery();
  const vehicle = query.data?.find((candidate) => candidate.id === id);
  if (vehicle) return <VehicleEditor vehicle={vehicle} />;
  return (
    <Screen title={t.vehicle}>
      <Loaded query={query}>{() => <DeadLink />}</Loaded>
    </Screen>
  );
}

function VehicleEditor({ vehicle }: { vehicle: Vehicle }) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const params = { id: vehicle.id };
  const [update, { error, isLoading }] = useUpdateVehicleMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nicknameForm(t)),
    defaultValues: { nickname: vehicle.nickname ?? '' },
  });

  const save = handleSubmit(async (body) => {
    if ((await update({ params, body })).data) goBack();
  });

  return (
    <Screen
      title={t.vehicle}
      footer={
        <>
          <FailureNotice error={error} />
          <Button label={common.save} onPress={save} isBusy={isLoading} />
        </>
      }
    >
      <Card style={{ alignItems: 'center', paddingVertical: 28 }}>
        <PlateView plate={vehicle.plate} large />
        {vehicle.isDefault && <Badge tone="good" icon={Check} label={t.isDefault} />}
      </Card>
      {vehicle.make !== null && vehicle.registrationExpiry !== null && (
        <RowGroup>
          <Fact label={t.make} value={vehicle.make} />
          <Fact label={t.registeredUntil} value={format.date(vehicle.registrationExpiry)} />
        </RowGroup>
      )}
      <Card>
        <TextField control={control} name="nickname" label={t.nickname} onSubmit={save} />
      </Card>
      {!vehicle.isDefault && (
        <Button
          kind="secondary"
          label={t.makeDefault}
          onPress={() => update({ params, body: { isDefault: true } })}
        />
      )}
      <Button kind="quietDanger" label={t.remove} onPress={() => setIsRemoving(true)} />
      {isRemoving && <RemovalSheet id={vehicle.id} onClose={() => setIsRemoving(false)} />}
    </Screen>
  );
}

function RemovalSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const t = useTexts(texts);
  const [removeVehicle, request] = useRemoveVehicleMutation();
  const remove = async () => {
    if (!(await removeVehicle({ params: { id } })).error) goBack();
  };
  return (
    <ConfirmRequestSheet
      title={t.removeQuestion}
      consequence={t.removeConsequence}
      confirm={{ label: t.remove, onPress: remove }}
      keepLabel={t.keep}
      request={request}
      onClose={onClose}
    />
  );
}
