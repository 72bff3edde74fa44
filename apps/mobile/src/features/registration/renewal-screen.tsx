import { linkTo, plateKey } from '@city/domain';
import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Fact, PlateView, Screen } from '../../ui/index.ts';
import { DoneButton, Outcome } from '../renewals/index.ts';
import { useRenewal } from './queries.ts';
import { texts } from './texts.ts';

export function RenewalScreen() {
  const t = useTexts(texts);
  const vehicleLabel = useTexts({ en: 'Vehicle', ar: 'المركبة' });
  const query = useRenewal(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t.renewal} footer={query.currentData && <DoneButton />}>
      <Loaded query={query}>
        {({ plate, ...renewal }) => (
          <Outcome
            renewal={renewal}
            titles={t.outcomes}
            cardLink={linkTo('/documents/:kind/:id', { kind: 'registration', id: plateKey(plate) })}
          >
            <Fact label={vehicleLabel} value={<PlateView plate={plate} />} />
          </Outcome>
        )}
      </Loaded>
    </Screen>
  );
}
