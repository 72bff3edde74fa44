import { REPORT_CATEGORY_NAMES, REPORT_STATUS_NAMES, REPORT_STATUS_TONES } from '@city/domain';
import { Megaphone } from 'lucide-react';
import { readAhead } from '../../api/index.ts';
import { deskSection } from '../cases/index.ts';
import { OpenReportsMap } from './open-reports-map.tsx';
import { reportsApi } from './queries.ts';
import { QueueTools } from './queue-tools.tsx';
import { ReportCase } from './report-case.tsx';

const name = { en: 'Reports', ar: 'البلاغات' };

export const reportsSection = deskSection({
  kind: 'report',
  path: '/reports',
  icon: Megaphone,
  name,
  title: name,
  searchLabel: { en: 'Reference, plate or name', ar: 'الرقم المرجعي أو اللوحة أو الاسم' },
  categoryNames: REPORT_CATEGORY_NAMES,
  statusNames: REPORT_STATUS_NAMES,
  statusTones: REPORT_STATUS_TONES,
  OpenCase: ReportCase,
  caseEndpoint: reportsApi.endpoints.report,
  Overview: OpenReportsMap,
  readAhead: (query) => readAhead(reportsApi.endpoints.openPlaces, { query }),
  Tools: QueueTools,
});
