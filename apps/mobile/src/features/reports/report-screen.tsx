import type { Report } from '@city/contract';
import { ownDirection, REPORT_STATUS_NAMES, statusChanges } from '@city/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ComponentProps, PropsWithChildren } from 'react';
import { FailureNotice, Loaded } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import {
  Card,
  Fact,
  IconTile,
  ListRow,
  PlateView,
  RowGroup,
  Screen,
  Section,
  Text,
  Timeline,
  useSpokenChange,
} from '../../ui/index.ts';
import { Photos } from '../files/index.ts';
import { REPORTS_LINK } from './links.ts';
import { useOutbox, useQueue } from './outbox.ts';
import { PlacePreview } from './pin-map.tsx';
import { useReportQuery } from './queries.ts';
import { NotFixedButton, UnsentActions } from './report-actions.tsx';
import { ReportHeading, useStanding, type AnyReport } from './standing.tsx';
import { texts } from './texts.ts';
import { isRefused, recordOf, type Content } from './unsent-report.ts';

/** One address shows a report while it is on the phone, and once the server has it. */
export function ReportScreen() {
  const t = useTexts(texts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isRestored } = useOutbox();
  const unsent = useQueue().find((report) => report.id === id);
  const query = useReportQuery({ params: { id } }, { skip: !isRestored || unsent !== undefined });
  const report = query.currentData;

  if (unsent) {
    return (
      <Screen title={t.report} footer={<UnsentActions report={unsent} />}>
        <Summary report={unsent}>
          {isRefused(unsent) && <FailureNotice error={unsent.failure} />}
        </Summary>
        <Particulars
          content={unsent.content}
          photos={{ ids: unsent.answers.photoIds, folder: recordOf(unsent).key }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t.report}
      onRefresh={isRestored ? query.refetch : undefined}
      footer={report?.status === 'resolved' && <NotFixedButton report={report} />}
    >
      <Loaded query={query}>{(loaded) => <ReceivedReport report={loaded} />}</Loaded>
    </Screen>
  );
}

function Summary({ report, children }: PropsWithChildren<{ report: AnyReport }>) {
  const { meaning } = useStanding(report);
  useSpokenChange(meaning);
  return (
    <Card aria-live="polite">
      <ReportHeading report={report} />
      <Text color="muted">{meaning}</Text>
      {children}
    </Card>
  );
}

function ReceivedReport({ report }: { report: Report }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, dateTime } = useFormat();
  const { timeline, reference, photos } = report;

  const steps = statusChanges(timeline).map(({ status, at, note }) => ({
    title: REPORT_STATUS_NAMES[status][locale],
    moment: dateTime(at),
    note: ownDirection(note?.[locale] ?? ''),
  }));

  return (
    <>
      <Summary report={report}>
        <Card fill="primaryTint" style={{ gap: 0 }}>
          <Text variant="caption" color="primary" centred>
            {t.reference}
          </Text>
          <Text variant="title" color="primary" centred selectable>
            {code(reference)}
          </Text>
        </Card>
      </Summary>
      <RowGroup>
        <ListRow
          leading={<IconTile of={ClipboardList} />}
          title={t.reports}
          onPress={() => router.dismissTo(REPORTS_LINK)}
        />
      </RowGroup>
      <Section title={t.timeline}>
        <Timeline steps={steps} tone={useStanding(report).tone} />
      </Section>
      <Particulars content={report} photos={{ ids: photos.map(({ id }) => id) }} />
    </>
  );
}

function Particulars({
  content: { description, madeAt, seenAt, plate, point },
  photos,
}: {
  content: Content;
  photos: ComponentProps<typeof Photos>;
}) {
  const t = useTexts(texts);
  const { dateTime } = useFormat();
  return (
    <Section title={t.particulars}>
      <RowGroup>
        {description ? (
          <Text style={{ paddingVertical: 12 }}>{ownDirection(description)}</Text>
        ) : null}
        <Fact label={t.made} value={dateTime(madeAt)} />
        {seenAt ? <Fact label={t.seen} value={dateTime(seenAt)} /> : null}
        {plate && <Fact label={t.plate} value={<PlateView plate={plate} />} />}
      </RowGroup>
      <Photos {...photos} />
      <PlacePreview point={point} />
    </Section>
  );
}
