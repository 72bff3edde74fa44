import {
  defineTexts,
  EMERGENCY_NUMBER,
  MAX_REPORT_PHOTOS,
  REPORT_CATEGORY_NAMES,
  REPORT_STATUS_NAMES,
} from '@city/domain';
import type { Answers } from '../assistant/index.ts';
import { listReports } from './read-reports.ts';

const REPORTS_TOLD = 3;

const none = defineTexts({ en: 'You have not made any reports.', ar: 'لم تقدّم أي بلاغ بعد.' });

export const reportAnswers = {
  'report.new': {
    en: `Mark the place, and add up to ${MAX_REPORT_PHOTOS} photos. In an emergency, call ${EMERGENCY_NUMBER}.`,
    ar: `حدّد المكان وأضف حتى ${MAX_REPORT_PHOTOS} صور. في الحالات الطارئة اتصل بالرقم ${EMERGENCY_NUMBER}.`,
  },

  async 'report.list'({ db, userId, locale, format }) {
    const { reports } = await listReports(db, userId);
    const lines = reports
      .slice(0, REPORTS_TOLD)
      .flatMap(({ reference, category, status, lastNote }) => [
        `${REPORT_CATEGORY_NAMES[category][locale]} ${format.code(reference)}: ${REPORT_STATUS_NAMES[status][locale]}.`,
        ...(lastNote ? [lastNote[locale]] : []),
      ]);
    return lines.length > 0 ? lines : [none[locale]];
  },
} satisfies Partial<Answers>;
