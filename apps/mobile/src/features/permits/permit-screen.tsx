import type { Permit } from '@city/contract';
import {
  isConcession,
  isRenewable,
  PERMIT_STATUS_NAMES,
  PERMIT_STATUS_TONES,
  renewalOpensOn,
  statusChanges,
} from '@city/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { Loaded, useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import {
  Card,
  Fact,
  Notice,
  PlateView,
  RowGroup,
  Screen,
  Section,
  Timeline,
  ZoneSign,
} from '../../ui/index.ts';
import { FileRow } from '../files/index.ts';
import { ReceiptRows } from '../history/index.ts';
import { draftLink } from './links.ts';
import { PermitActions } from './permit-actions.tsx';
import { PermitHeading } from './permit-card.tsx';
import { usePermitQuery } from './queries.ts';
import { texts } from './texts.ts';

export function PermitScreen() {
  const t = useTexts(texts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePermitQuery({ params: { id } });
  const permit = query.currentData;
  if (permit?.status === 'draft' && !query.isFetching) return <Redirect href={draftLink(id)} />;
  return (
    <Screen
      title={t.permit}
      onRefresh={query.refetch}
      footer={permit && <PermitActions permit={permit} />}
    >
      <Loaded query={query}>{(loaded) => <PermitDetail permit={loaded} />}</Loaded>
    </Screen>
  );
}

function PermitDetail({ permit }: { permit: Permit }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { dateTime } = useFormat();
  const { status, timeline, documents, renewalStartsOn } = permit;
  const tone = PERMIT_STATUS_TONES[status];

  function meaning() {
    if (status === 'draft') return '';
    if (status === 'rejected') return t.reason(timeline.at(-1)?.note?.[locale] ?? '');
    const isUndecided = status === 'submitted' || status === 'underReview';
    return isUndecided && renewalStartsOn ? t.renewalWaits : t.meanings[status];
  }

  const steps = statusChanges(timeline).map((step) => ({
    title: PERMIT_STATUS_NAMES[step.status][locale],
    moment: dateTime(step.at),
  }));

  return (
    <>
      <Card>
        <PermitHeading permit={permit} />
        <Notice tone={tone} text={meaning()} />
      </Card>
      <PermitFacts permit={permit} />
      <ReceiptRows deliveredId={permit.id} />
      <Section title={t.timeline}>
        <Timeline steps={steps} tone={tone} />
      </Section>
      {documents.length > 0 && (
        <Section title={t.documents}>
          <RowGroup>
            {documents.map((file) => (
              <FileRow key={file.id} file={file} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function PermitFacts({ permit }: { permit: Permit }) {
  const t = useTexts(texts);
  const { code, date, dateRange, money } = useFormat();
  const now = useNow();
  const { type, status, plate, zone, validFrom, validTo, fee, reference, renewalId } = permit;
  const isTooEarlyToRenew =
    status === 'active' && !renewalId && !permit.extendedTo && !isRenewable(permit, now);
  return (
    <RowGroup>
      {plate && <Fact label={t.vehicle} value={<PlateView plate={plate} />} />}
      {zone && (
        <Fact
          label={t.validIn}
          value={isConcession(type) ? t.allZones : <ZoneSign code={zone.id} />}
        />
      )}
      {validFrom && validTo ? <Fact label={t.valid} value={dateRange(validFrom, validTo)} /> : null}
      {permit.extendedTo ? (
        <Fact
          label={t.extended}
          value={permit.awaitsRenewal ? t.untilDecided : t.until(date(permit.extendedTo))}
        />
      ) : null}
      {isTooEarlyToRenew && validTo ? (
        <Fact label={t.renewalOpens} value={date(renewalOpensOn(validTo))} />
      ) : null}
      <Fact
        label={t.fee}
        value={fee ? `${money(fee.amountFils)} · ${t.feeStates[fee.state]}` : t.free}
      />
      <Fact label={t.reference} value={code(reference ?? '')} />
    </RowGroup>
  );
}
