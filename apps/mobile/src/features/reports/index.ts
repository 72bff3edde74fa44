import { linkTo, REPORT_CATEGORIES, REPORT_STATUSES } from '@city/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Siren from 'lucide-react-native/icons/siren';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { defineFeature, running } from '../../define-feature.ts';
import { readReportsAhead, reportsApi } from './queries.ts';
import { refusals } from './refusals.ts';
import { reportCards } from './unsent-alerts.tsx';
import { useReportSender } from './use-report-sender.ts';

export { outboxSlice } from './outbox.ts';
export { SignOutWarning } from './unsent-alerts.tsx';

const report = { category: REPORT_CATEGORIES, status: REPORT_STATUSES };

export const reports = defineFeature({
  homeCards: [reportCards],
  readAhead: [
    async (read) => readReportsAhead(read, await read.list(reportsApi.endpoints.reports)),
  ],
  knownValues: [
    {
      'GET /v1/reports': { reports: report },
      'GET /v1/reports/:id': { ...report, timeline: { status: REPORT_STATUSES } },
    },
  ],
  refusals,
  entrances: {
    reportViolation: { icon: Siren, link: linkTo('/reports/new', { type: 'violation' }) },
    reportIssue: { icon: TrafficCone, link: linkTo('/reports/new', { type: 'issue' }) },
    reports: { icon: ClipboardList, link: linkTo('/reports') },
  },
  offers: {
    'report.new': () => ({
      name: { en: 'Make a report', ar: 'تقديم بلاغ' },
      link: linkTo('/reports/new'),
    }),
    'report.list': 'reports',
  },
  background: running(useReportSender),
});
