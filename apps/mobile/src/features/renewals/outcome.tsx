import type { Renewal } from '@city/contract';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import type { PropsWithChildren } from 'react';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button, EmptyState, Fact, goBack, MessageCard, RowGroup } from '../../ui/index.ts';
import { ReceiptRows } from '../history/index.ts';
import { locationsLink } from '../locations/index.ts';
import { AddressRow } from './address-row.tsx';
import { texts } from './texts.ts';

const LOOKS = {
  inProgress: { icon: Hourglass, tone: 'warning' },
  renewed: { icon: CircleCheck, tone: 'good' },
  refused: { icon: Undo, tone: 'bad' },
} as const;

interface Props {
  renewal: Renewal;
  titles: { renewed: string; refused: string };
  /** The card among the documents. */
  cardLink: string;
}

/** The children are rows that say what was renewed. */
export function Outcome({ renewal, titles, cardLink, children }: PropsWithChildren<Props>) {
  const t = useTexts(texts);
  const { date, money } = useFormat();
  const { id, status, newExpiry, delivery, amountFils } = renewal;
  return (
    <>
      <EmptyState
        {...LOOKS[status]}
        title={status === 'inProgress' ? t.inProgress : titles[status]}
        hint={t.hints[status === 'renewed' ? delivery.method : status]}
      />
      <RowGroup>
        {children}
        {newExpiry !== null && <Fact label={t.newExpiry} value={date(newExpiry)} />}
        <Fact label={t.paid} value={money(amountFils)} />
        {delivery.method === 'courier' && status !== 'refused' && <AddressRow {...delivery} />}
      </RowGroup>
      <ReceiptRows deliveredId={id} />
      {status === 'renewed' && (
        <Button kind="secondary" label={t.showCard} onPress={() => router.navigate(cardLink)} />
      )}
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

export function InProgressAlert({ link }: { link: string }) {
  const t = useTexts(texts);
  return (
    <MessageCard {...LOOKS.inProgress} title={t.inProgress} hint={t.hints.inProgress} link={link} />
  );
}

export function DoneButton() {
  return <Button label={useTexts(texts).done} onPress={goBack} />;
}
