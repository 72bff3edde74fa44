import type { Report } from '@city/contract';
import {
  defineTexts,
  formats,
  linkTo,
  localise,
  REPORT_CATEGORY_NAMES,
  type ReportStatus,
} from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { notify } from '../notifications/index.ts';
import { readReport } from './read-reports.ts';

type News = ReportStatus | 'reopened';

const titles = defineTexts<Record<News, string>>({
  en: {
    received: 'Report received',
    inProgress: 'We are working on your report',
    resolved: 'Report resolved',
    rejected: 'Report rejected',
    reopened: 'Report reopened',
  },
  ar: {
    received: 'استلمنا بلاغك',
    inProgress: 'نعمل على معالجة بلاغك',
    resolved: 'تمت معالجة البلاغ',
    rejected: 'رُفض البلاغ',
    reopened: 'أُعيد فتح البلاغ',
  },
});

/** Tells the reporter how the report now stands, and resolves to it. */
export async function announce(
  tx: Database,
  key: OwnedKey,
  now: Date,
  news: News,
): Promise<Report> {
  const report = await readReport(tx, key);
  const { id, category, reference, lastNote } = report;
  const text = localise((locale) => {
    const { list, code } = formats[locale];
    const subject = list([REPORT_CATEGORY_NAMES[category][locale], code(reference)]);
    return {
      title: titles[locale][news],
      body: lastNote ? `${subject}: ${lastNote[locale]}` : subject,
    };
  });
  await notify(tx, { userId: key.userId, now, link: linkTo('/reports/:id', { id }), text });
  return report;
}
