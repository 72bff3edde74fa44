import { REPORT_CATEGORY_NAMES, REPORT_STATUS_NAMES, REPORT_STATUS_TONES } from '@city/domain';
import { Megaphone } from 'lucide-react';
import { deskSection } from '../cases/index.ts';
import { OpenReportsMap } from './open-reports-map.tsx';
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
  Overview: OpenReportsMap,
  Tools: QueueTools,
});
