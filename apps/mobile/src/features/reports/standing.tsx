import type { ReportSummary } from '@city/contract';
import { REPORT_CATEGORY_NAMES, REPORT_STATUS_NAMES, REPORT_STATUS_TONES } from '@city/domain';
import { useIsOffline } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { Badge, Row, Text } from '../../ui/index.ts';
import { texts } from './texts.ts';
import { isRefused, type Content, type QueuedReport } from './unsent-report.ts';

export type AnyReport = ReportSummary | QueuedReport;

const UNSENT_TONES = { sending: 'primary', queued: 'warning', refused: 'bad' } as const;

export const contentOf = (report: AnyReport): Content =>
  'content' in report ? report.content : report;

function unsentState(report: QueuedReport, isOffline: boolean) {
  if (isRefused(report)) return 'refused';
  return isOffline || report.failure ? 'queued' : 'sending';
}

/** How a report stands, on the phone or on the server. */
export function useStanding(report: AnyReport) {
  const t = useTexts(texts);
  const locale = useLocale();
  const isOffline = useIsOffline();
  if ('content' in report) {
    const state = unsentState(report, isOffline);
    return { tone: UNSENT_TONES[state], label: t.unsent[state], meaning: t.meanings[state] };
  }
  const { status } = report;
  const label = REPORT_STATUS_NAMES[status][locale];
  return { tone: REPORT_STATUS_TONES[status], label, meaning: t.meanings[status] };
}

export function ReportHeading({ report }: { report: AnyReport }) {
  const { tone, label } = useStanding(report);
  return (
    <Row spread wrap style={{ rowGap: 4 }}>
      <Text variant="heading">{useTexts(REPORT_CATEGORY_NAMES[contentOf(report).category])}</Text>
      <Badge tone={tone} label={label} />
    </Row>
  );
}
