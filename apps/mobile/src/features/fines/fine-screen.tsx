import type { Fine } from '@city/contract';
import { FINE_STATUS_NAMES, FINE_STATUS_TONES, fineTotalFils } from '@city/domain';
import { Loaded } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, Card, Fact, Notice, PlateView, RowGroup, Screen, Text } from '../../ui/index.ts';
import { ReceiptRows } from '../history/index.ts';
import { PaymentMethod } from '../payments/index.ts';
import { DisputeStanding, WayToDispute } from './dispute-standing.tsx';
import { CancellationCard, SavedNotice } from './notices.tsx';
import { pageTexts } from './page-texts.ts';
import { Scene } from './scene.tsx';
import { useLinkedFine, usePayFooter } from './use-fines.tsx';

export function FineScreen() {
  const t = useTexts(pageTexts);
  const { query, fine, absence } = useLinkedFine();
  const isUnpaid = fine?.status === 'unpaid';
  const footer = usePayFooter(isUnpaid ? [fine] : undefined, query);

  // Read again when it is cancelled, which brings a refund.
  const receiptAndHelp = fine && <ReceiptRows key={fine.status} deliveredId={fine.id} />;
  const page = fine && (
    <>
      <SavedNotice savedAt={query.data?.savedAt} />
      <Heading fine={fine} />
      <CancellationCard fine={fine} />
      {fine.status === 'paying' && <Notice tone="primary" text={t.confirming} />}
      {!isUnpaid && receiptAndHelp}
      {fine.disputes.map((dispute) => (
        <DisputeStanding key={dispute.id} dispute={dispute} />
      ))}
      <Particulars fine={fine} />
      <WayToDispute fine={fine} />
      <Scene fine={fine} />
      {isUnpaid && <PaymentMethod />}
      {isUnpaid && receiptAndHelp}
    </>
  );

  return (
    <Screen title={t.fine} onRefresh={query.refetch} footer={footer}>
      {page ? <Loaded query={query}>{() => page}</Loaded> : absence}
    </Screen>
  );
}

function Heading({ fine }: { fine: Fine }) {
  const t = useTexts(pageTexts);
  const { money } = useFormat();
  return (
    <Card style={{ alignItems: 'center', gap: 4 }}>
      <Badge
        tone={FINE_STATUS_TONES[fine.status]}
        label={useTexts(FINE_STATUS_NAMES[fine.status])}
      />
      <Text variant="title" centred>
        {money(fineTotalFils(fine))}
      </Text>
      <Text variant="strong" centred>
        {useTexts(fine.description)}
      </Text>
      {fine.feesFils > 0 && (
        <Text variant="caption" centred>
          {t.withFees(money(fine.amountFils), money(fine.feesFils))}
        </Text>
      )}
    </Card>
  );
}

function Particulars({ fine }: { fine: Fine }) {
  const t = useTexts(pageTexts);
  const { code, dateTime } = useFormat();
  return (
    <RowGroup>
      <Fact label={t.vehicle} value={<PlateView plate={fine.plate} />} />
      <Fact label={t.issued} value={dateTime(fine.issuedAt)} />
      <Fact
        label={t.blackPoints}
        value={fine.blackPoints > 0 ? `${fine.blackPoints}` : t.noPoints}
      />
      <Fact label={t.issuer} value={useTexts(fine.issuer.name)} />
      <Fact label={t.number} value={code(fine.number)} />
    </RowGroup>
  );
}
