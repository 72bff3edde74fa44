import {
  dubaiDate,
  dubaiTime,
  issuerText,
  plateText,
  REPORT_CATEGORY_NAMES,
  REPORT_STATUS_NAMES,
  REPORT_TYPE_NAMES,
  REPORTS_FILE_NAME,
  typeOfReport,
  type Locale,
  type Localised,
  type ReportCategory,
  type ReportStatus,
} from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { csvFile } from '../../platform/csv-file.ts';
import type { Database } from '../../platform/database/connection.ts';
import { download } from '../../platform/http/raw-replies.ts';
import { Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import type { OfficersFilter } from '../cases/index.ts';
import { reportColumns, selectQueuedReports } from './read-reports.ts';

const MAX_ROWS = 50_000;

const readRows = (db: Database, filter: OfficersFilter) =>
  selectQueuedReports(db, filter)
    .select(reportColumns)
    .$narrowType<{ category: ReportCategory; status: ReportStatus }>()
    .limit(MAX_ROWS + 1)
    .execute();

type Row = Awaited<ReturnType<typeof readRows>>[number];
type Column = Localised & { of: (row: Row, locale: Locale) => string | number | null | undefined };

const moment = (instant: string | null) => instant && `${dubaiDate(instant)} ${dubaiTime(instant)}`;

/** The reporter is left out, since a file travels where the audit log cannot follow. */
const COLUMNS: Column[] = [
  { en: 'Reference', ar: 'الرقم المرجعي', of: (row) => row.reference },
  {
    en: 'Service',
    ar: 'الخدمة',
    of: (row, locale) => REPORT_TYPE_NAMES[typeOfReport(row.category)][locale],
  },
  { en: 'Category', ar: 'النوع', of: (row, locale) => REPORT_CATEGORY_NAMES[row.category][locale] },
  { en: 'Status', ar: 'الحالة', of: (row, locale) => REPORT_STATUS_NAMES[row.status][locale] },
  { en: 'Seen', ar: 'وقت المشاهدة', of: (row) => moment(row.seenAt) },
  { en: 'Made', ar: 'وقت الإبلاغ', of: (row) => moment(row.madeAt) },
  { en: 'Received', ar: 'وقت الاستلام', of: (row) => moment(row.openedAt) },
  { en: 'Closed', ar: 'وقت الإغلاق', of: (row) => moment(row.closedAt) },
  {
    en: 'Plate',
    ar: 'اللوحة',
    of: ({ plate }, locale) => plate && `${issuerText(plate, locale)} ${plateText(plate)}`,
  },
  { en: 'Latitude', ar: 'خط العرض', of: (row) => row.point.latitude },
  { en: 'Longitude', ar: 'خط الطول', of: (row) => row.point.longitude },
  { en: 'Description', ar: 'الوصف', of: (row) => row.description },
  { en: 'Officer', ar: 'الموظف', of: (row) => row.assignee?.name },
  { en: 'Note', ar: 'الملاحظة', of: (row, locale) => row.lastNote?.[locale] },
];

export async function exportReports(
  { db, clock }: Context,
  filter: OfficersFilter,
  locale: Locale,
) {
  const rows = await readRows(db, filter);
  if (rows.length > MAX_ROWS) throw new Refusal('exportTooLarge', { maxRows: MAX_ROWS });
  await audit(db, {
    staffId: filter.staffId,
    now: clock.now(),
    action: 'reportsExported',
    subject: REPORTS_FILE_NAME,
    details: { en: `Rows: ${rows.length}`, ar: `عدد الصفوف: ${rows.length}` },
  });
  return download(
    csvFile(
      REPORTS_FILE_NAME,
      COLUMNS.map((column) => column[locale]),
      rows,
      (row) => COLUMNS.map((column) => column.of(row, locale)),
    ),
  );
}
