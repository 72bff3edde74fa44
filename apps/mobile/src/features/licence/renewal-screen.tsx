import { linkTo } from '@city/domain';
import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Screen } from '../../ui/index.ts';
import { DoneButton, Outcome } from '../renewals/index.ts';
import { useRenewal } from './queries.ts';
import { texts } from './texts.ts';

const CARD_LINK = linkTo('/documents/:kind/:id', { kind: 'licence', id: 'current' });

export function RenewalScreen() {
  const t = useTexts(texts);
  const query = useRenewal(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t.renewal} footer={query.currentData && <DoneButton />}>
      <Loaded query={query}>
        {(renewal) => <Outcome renewal={renewal} titles={t.outcomes} cardLink={CARD_LINK} />}
      </Loaded>
    </Screen>
  );
}
