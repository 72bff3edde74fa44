import {
  EMIRATES,
  isPlate,
  ISSUER_NAMES,
  MOTORCYCLE,
  normalisePlate,
  PLATE_COUNTRIES,
  plateShape,
  type Plate,
  type PlateIssuer,
} from '@city/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { TextField } from '../../ui/forms/index.ts';
import { Chips, PlateView, Row, SwitchRow, useIsTextLarge } from '../../ui/index.ts';
import { plateRules } from './forms.ts';
import { texts } from './texts.ts';

export const usePlateRules = () => plateRules(useTexts(texts));

const ABROAD = 'abroad';

/** For a `FormProvider` whose form has a plate's fields. */
export function PlateFields() {
  const t = useTexts(texts);
  const locale = useLocale();
  const { control, setValue, clearErrors } = useFormContext<Plate>();
  const [emirate, code, number, isMotorcycle = false] = useWatch({
    control,
    name: ['emirate', 'code', 'number', 'isMotorcycle'],
  });
  const typedPlate = { emirate, code, number, isMotorcycle };
  const shape = plateShape(typedPlate);
  const isForeign = PLATE_COUNTRIES.some((country) => country === emirate);
  const flexBasis = useIsTextLarge() ? '100%' : 0;

  function chooseIssuer(issuer: PlateIssuer) {
    setValue('emirate', issuer);
    if (plateShape({ emirate: issuer }).code === 'none') setValue('code', '');
    clearErrors(['code', 'number']);
  }

  return (
    <>
      <Chips
        label={t.emirate}
        options={[...EMIRATES, ABROAD]}
        nameOf={(option) => (option === ABROAD ? t.abroad : ISSUER_NAMES[option][locale])}
        value={isForeign ? ABROAD : emirate}
        onChange={(option) => chooseIssuer(option === ABROAD ? 'saudiArabia' : option)}
      />
      {isForeign && (
        <Chips
          label={t.country}
          options={PLATE_COUNTRIES}
          nameOf={(option) => ISSUER_NAMES[option][locale]}
          value={emirate}
          onChange={chooseIssuer}
        />
      )}
      <Row wrap style={{ alignItems: 'flex-start' }}>
        {shape.code !== 'none' && (
          <View style={{ flexGrow: 2, flexBasis }}>
            <TextField
              control={control}
              name="code"
              label={t.code}
              inputMode={['digits', 'optionalDigits'].includes(shape.code) ? 'numeric' : 'text'}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </View>
        )}
        <View style={{ flexGrow: 3, flexBasis }}>
          <TextField
            control={control}
            name="number"
            label={t.number}
            inputMode={shape.number === 'any' ? 'text' : 'numeric'}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </Row>
      <SwitchRow
        title={MOTORCYCLE[locale]}
        isOn={isMotorcycle}
        onChange={(isOn) => {
          setValue('isMotorcycle', isOn);
          clearErrors('code');
        }}
      />
      {isPlate(typedPlate) && (
        <View style={{ alignItems: 'center' }}>
          <PlateView plate={normalisePlate(typedPlate)} large />
        </View>
      )}
    </>
  );
}
