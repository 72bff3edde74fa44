import { ownDirection } from '@city/domain';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Loaded } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { List } from '../../ui/deferred.ts';
import { Button, EmptyState, Screen, Text, Touchable } from '../../ui/index.ts';
import { NEW_REPORT_LINK, reportLink } from './links.ts';
import { useQueue } from './outbox.ts';
import { useReportsInfiniteQuery } from './queries.ts';
import { contentOf, ReportHeading, type AnyReport } from './standing.tsx';
import { texts } from './texts.ts';

export function ReportsScreen() {
  const t = useTexts(texts);
  const query = useReportsInfiniteQuery();
  const received = query.data?.pages.flatMap((page) => page.reports) ?? [];
  // When a reply was lost, the report is in both for a while.
  const unsent = useQueue().filter((queued) => !received.some(({ id }) => id === queued.id));
  const reports: AnyReport[] = [...unsent.reverse(), ...received];
  const action = { label: t.newReport, onPress: () => router.navigate(NEW_REPORT_LINK) };
  const empty = (
    <EmptyState icon={ClipboardList} title={t.none} hint={t.noneHint} action={action} />
  );

  return (
    <Screen
      title={t.reports}
      fixed
      onRefresh={query.refetch}
      footer={reports.length > 0 && <Button {...action} />}
    >
      <List
        items={reports}
        renderRow={(report) => <ReportRow report={report} />}
        // Here, so that queued reports are listed even when nothing else could be loaded.
        header={<Loaded query={query}>{() => reports.length === 0 && empty}</Loaded>}
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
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
      {description ? <Text numberOfLines={1}>{ownDirection(description)}</Text> : null}
      <Text variant="caption">{facts.join(' · ')}</Text>
    </Touchable>
  );
}
