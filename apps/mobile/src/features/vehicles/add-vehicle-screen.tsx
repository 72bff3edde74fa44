import {
  EMIRATE_NAMES,
  EMIRATES,
  isPlate,
  normalisePlate,
  plateCodeKind,
  type Plate,
} from '@city/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FailureNotice } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import {
  Button,
  Card,
  Chips,
  goBack,
  PlateView,
  Row,
  Screen,
  Section,
  TextField,
} from '../../ui/index.ts';
import { vehicleForm } from './forms.ts';
import { useAddVehicleMutation } from './queries.ts';
import { texts } from './texts.ts';
import { VehicleOffers } from './vehicle-offers.tsx';

export function AddVehicleScreen() {
  const t = useTexts(texts);
  const locale = useLocale();
  const [addVehicle, { error, isLoading }] = useAddVehicleMutation();
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    resolver: yupResolver(vehicleForm(t)),
    defaultValues: { emirate: 'dubai' as const, code: '', number: '', nickname: '' },
  });
  const [emirate, code, number] = useWatch({ control, name: ['emirate', 'code', 'number'] });
  const typedPlate = { emirate, code, number };

  const add = async (plate: Plate, nickname?: string) => {
    if (!isLoading && (await addVehicle({ body: { plate, nickname } })).data) goBack();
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
          <Chips
            label={t.emirate}
            options={EMIRATES}
            nameOf={(option) => EMIRATE_NAMES[option][locale]}
            value={emirate}
            onChange={(option) => {
              setValue('emirate', option);
              clearErrors('code');
            }}
          />
          <Row style={{ alignItems: 'flex-start' }}>
            <View style={{ flex: 2 }}>
              <TextField
                control={control}
                name="code"
                label={t.code}
                inputMode={plateCodeKind(emirate) === 'letters' ? 'text' : 'numeric'}
                autoCapitalize="characters"
                autoCorrect={false}
              />
            </View>
            <View style={{ flex: 3 }}>
              <TextField control={control} name="number" label={t.number} inputMode="numeric" />
            </View>
          </Row>
          {isPlate(typedPlate) && (
            <View style={{ alignItems: 'center' }}>
              <PlateView plate={normalisePlate(typedPlate)} large />
            </View>
          )}
          <TextField control={control} name="nickname" label={t.nickname} />
        </Card>
      </Section>
    </Screen>
  );
}
