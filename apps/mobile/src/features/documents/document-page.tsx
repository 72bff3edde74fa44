import type { DocumentFact, DocumentSummary } from '@city/contract';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useLocale, useTexts } from '../../i18n/index.ts';
import {
  Badge,
  Card,
  Fact,
  IconTile,
  ListRow,
  metrics,
  PlateView,
  QrCodeView,
  RowGroup,
  Text,
  ZoneSign,
} from '../../ui/index.ts';
import { ProblemRow } from '../help/index.ts';
import { openReceipt, RefundRow } from '../history/index.ts';
import { texts } from './texts.ts';

type Wording = NonNullable<DocumentSummary['wording']>['en'];

function signOf({ plate, zoneId }: DocumentFact, large = false) {
  if (plate) return <PlateView plate={plate} large={large} />;
  return zoneId ? <ZoneSign code={zoneId} large={large} /> : undefined;
}

/** What a document says, in the user's own language and text size. */
export function DocumentPage({
  document,
  wording,
}: {
  document: DocumentSummary;
  wording: Wording;
}) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { standing, qrCode, refunds = [], receiptId } = document;
  const { headline, facts, notes } = wording;
  const starts = facts.flatMap(({ startsGroup }, index) =>
    index === 0 || startsGroup ? index : [],
  );
  const groups = starts.map((start, place) => facts.slice(start, starts[place + 1]));

  return (
    <>
      <Card style={{ alignItems: 'center', gap: 8 }}>
        <Badge tone={standing.tone} label={standing.name[locale]} />
        {signOf(headline, true) ?? (
          <Text variant="title" centred maxFontSizeMultiplier={metrics.pinnedTextScale}>
            {headline.value}
          </Text>
        )}
        <Text color="muted" centred>
          {headline.label}
        </Text>
        {qrCode !== undefined && <QrCodeView value={qrCode} label={t.qrCode} />}
      </Card>
      {refunds.length > 0 && (
        <RowGroup>
          {refunds.map((refund) => (
            <RefundRow key={refund.id} refund={refund} />
          ))}
        </RowGroup>
      )}
      {groups.map((group, place) => (
        <RowGroup key={place}>
          {group.map((fact, index) => (
            <Fact key={index} label={fact.label} value={signOf(fact) ?? fact.value} />
          ))}
        </RowGroup>
      ))}
      {receiptId !== undefined && (
        <RowGroup>
          <ListRow
            leading={<IconTile of={ReceiptText} />}
            title={t.originalReceipt}
            onPress={() => openReceipt(receiptId)}
          />
        </RowGroup>
      )}
      {document.kind === 'receipt' && (
        <RowGroup>
          <ProblemRow id={document.id} />
        </RowGroup>
      )}
      <Text variant="caption" centred>
        {notes.join('\n')}
      </Text>
    </>
  );
}
