import {
  EMIRATE_NAMES,
  EMIRATES,
  isPlate,
  normalisePlate,
  plateCodeKind,
  type Plate,
} from '@city/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { Chips, PlateView, Row, TextField, useIsTextLarge } from '../../ui/index.ts';
import { plateRules } from './forms.ts';
import { texts } from './texts.ts';

export const usePlateRules = () => plateRules(useTexts(texts));

/** For a `FormProvider` whose form has a plate's three fields. */
export function PlateFields() {
  const t = useTexts(texts);
  const locale = useLocale();
  const { control, setValue, clearErrors } = useFormContext<Plate>();
  const [emirate, code, number] = useWatch({ control, name: ['emirate', 'code', 'number'] });
  const typedPlate = { emirate, code, number };
  const flexBasis = useIsTextLarge() ? '100%' : 0;
  return (
    <>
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
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <View style={{ flexGrow: 2, flexBasis }}>
          <TextField
            control={control}
            name="code"
            label={t.code}
            inputMode={plateCodeKind(emirate) === 'letters' ? 'text' : 'numeric'}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
        <View style={{ flexGrow: 3, flexBasis }}>
          <TextField control={control} name="number" label={t.number} inputMode="numeric" />
        </View>
      </Row>
      {isPlate(typedPlate) && (
        <View style={{ alignItems: 'center' }}>
          <PlateView plate={normalisePlate(typedPlate)} large />
        </View>
      )}
    </>
  );
}
