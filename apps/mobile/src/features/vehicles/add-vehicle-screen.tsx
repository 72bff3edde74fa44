import type { Plate } from '@city/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { FailureNotice } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { TextField } from '../../ui/forms/index.ts';
import { Button, Card, goBack, Screen, Section, useIfStillHere } from '../../ui/index.ts';
import { vehicleForm } from './forms.ts';
import { PlateFields } from './plate-fields.tsx';
import { useAddVehicleMutation } from './queries.ts';
import { texts } from './texts.ts';
import { VehicleOffers } from './vehicle-offers.tsx';

export function AddVehicleScreen() {
  const t = useTexts(texts);
  const ifStillHere = useIfStillHere();
  const [addVehicle, { error, isLoading }] = useAddVehicleMutation();
  const form = useForm({
    resolver: yupResolver(vehicleForm(t)),
    defaultValues: { emirate: 'dubai' as const, code: '', number: '', nickname: '' },
  });
  const { control, handleSubmit } = form;

  const add = async (plate: Plate, nickname?: string) => {
    if (!isLoading && (await addVehicle({ body: { plate, nickname } })).data) ifStillHere(goBack);
  };

  return (
    <Screen
      title={t.add}
      footer={
        <>
          <FailureNotice error={error} />
          <Button
            label={t.addTyped}
            isBusy={isLoading}
            onPress={handleSubmit(({ nickname, ...plate }) => add(plate, nickname))}
          />
        </>
      }
    >
      <VehicleOffers onAdd={add} />
      <Section title={t.typeAPlate}>
        <Card>
          <FormProvider {...form}>
            <PlateFields />
          </FormProvider>
          <TextField control={control} name="nickname" label={t.nickname} />
        </Card>
      </Section>
    </Screen>
  );
}
