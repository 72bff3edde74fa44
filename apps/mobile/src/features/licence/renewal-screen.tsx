import type { LicenceRenewal } from '@city/contract';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import { Loaded } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button, EmptyState, Fact, goBack, RowGroup, Screen } from '../../ui/index.ts';
import { ReceiptRows } from '../history/index.ts';
import { locationsLink } from '../locations/index.ts';
import { AddressRow } from './delivery-choice.tsx';
import { texts } from './texts.ts';
import { useRenewal } from './use-renewal.ts';

const LOOKS = {
  inProgress: { icon: Hourglass, tone: 'warning' },
  renewed: { icon: CircleCheck, tone: 'good' },
  refused: { icon: Undo, tone: 'bad' },
} as const;

export function RenewalScreen() {
  const t = useTexts(texts);
  const query = useRenewal(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      title={t.renewal}
      footer={query.currentData && <Button label={t.done} onPress={goBack} />}
    >
      <Loaded query={query}>{(renewal) => <Outcome {...renewal} />}</Loaded>
    </Screen>
  );
}

function Outcome({ id, status, newExpiry, delivery, amountFils }: LicenceRenewal) {
  const t = useTexts(texts);
  const { date, money } = useFormat();
  const hint = t.hints[status === 'renewed' ? delivery.method : status];
  return (
    <>
      <EmptyState {...LOOKS[status]} title={t.outcomes[status]} hint={hint} />
      <RowGroup>
        {newExpiry !== null && <Fact label={t.newExpiry} value={date(newExpiry)} />}
        <Fact label={t.paid} value={money(amountFils)} />
        {delivery.method === 'courier' && status !== 'refused' && <AddressRow {...delivery} />}
      </RowGroup>
      <ReceiptRows deliveredId={id} />
      {status === 'renewed' && delivery.method === 'kiosk' && (
        <Button
          kind="secondary"
          label={t.kiosks}
          onPress={() => router.navigate(locationsLink('kiosk'))}
        />
      )}
    </>
  );
}
