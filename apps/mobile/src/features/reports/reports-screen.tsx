import { ownDirection, SERVICES } from '@city/domain';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Loaded, useReadAhead, useRefetchOnRevisit } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Column, EmptyState, List, Screen, Section, Text, Touchable } from '../../ui/index.ts';
import { ServiceRows } from '../services/index.ts';
import { reportLink } from './links.ts';
import { useQueue } from './outbox.ts';
import { readReportsAhead, useReportsInfiniteQuery } from './queries.ts';
import { contentOf, ReportHeading, type AnyReport } from './standing.tsx';
import { texts } from './texts.ts';

const WAYS_TO_REPORT = SERVICES.filter(
  ({ group, key }) => group === 'reports' && key !== 'reports',
);

export function ReportsScreen() {
  const t = useTexts(texts);
  const query = useReportsInfiniteQuery();
  useRefetchOnRevisit(query);
  useReadAhead(query, readReportsAhead);
  const received = query.data?.pages.flatMap((page) => page.reports) ?? [];
  // When a reply was lost, the report is in both for a while.
  const unsent = useQueue().filter((queued) => !received.some(({ id }) => id === queued.id));
  const reports: AnyReport[] = [...unsent.reverse(), ...received];
  const empty = <EmptyState icon={ClipboardList} title={t.none} hint={t.noneHint} />;
  const header = (
    <Column>
      <ServiceRows services={WAYS_TO_REPORT} />
      <Section title={t.reports}>
        {/* Here, so that queued reports are listed even when nothing else could be loaded. */}
        <Loaded query={query}>{() => reports.length === 0 && empty}</Loaded>
      </Section>
    </Column>
  );

  return (
    <Screen title={t.title} fixed onRefresh={query.refetch}>
      <List
        items={reports}
        renderRow={(report) => <ReportRow report={report} />}
        header={header}
        paged={query}
      />
    </Screen>
  );
}

function ReportRow({ report }: { report: AnyReport }) {
  const { code, dateTime } = useFormat();
  const { description, madeAt } = contentOf(report);
  const facts = [dateTime(madeAt), ...('reference' in report ? [code(report.reference)] : [])];
  return (
    <Touchable
      onPress={() => router.navigate(reportLink(report.id))}
      style={{ paddingVertical: 14, gap: 2 }}
    >
      <ReportHeading report={report} />
      {description ? <Text numberOfLines={2}>{ownDirection(description)}</Text> : null}
      <Text variant="caption">{facts.join(' · ')}</Text>
    </Touchable>
  );
}
