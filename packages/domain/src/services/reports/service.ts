import { defineService, oneOf } from '../define-service.ts';
import { REPORT_TYPES } from './rules.ts';

export const reports = defineService({
  screens: {
    '/reports': [],
    '/reports/new': ['type', 'edit'],
    '/reports/:id': [],
  },
  entrances: {
    reportViolation: {
      group: 'reports',
      concepts: ['report', 'violation', 'misconduct'],
      name: { en: 'Report a violation', ar: 'الإبلاغ عن مخالفة' },
      summary: { en: 'Dangerous driving or illegal parking', ar: 'قيادة خطرة أو وقوف مخالف' },
    },
    reportIssue: {
      group: 'reports',
      concepts: ['report', 'hazard', 'roadPart', 'fault'],
      name: { en: 'Report an issue', ar: 'الإبلاغ عن مشكلة' },
      summary: {
        en: 'A pothole, or a broken signal, sign or light',
        ar: 'حفرة، أو عطل في إشارة أو لافتة أو إنارة',
      },
    },
    reports: {
      group: 'reports',
      concepts: ['report', 'reported', 'status'],
      onlyShows: true,
      name: { en: 'My reports', ar: 'بلاغاتي' },
      summary: { en: 'Follow what you have reported', ar: 'تابع ما أبلغت عنه' },
    },
  },
  actions: { 'report.new': { type: oneOf(REPORT_TYPES) }, 'report.list': {} },
  auditActions: {
    reportResolved: { en: 'Resolved a report', ar: 'إنهاء معالجة بلاغ' },
    reportRejected: { en: 'Rejected a report', ar: 'رفض بلاغ' },
    reportsExported: { en: 'Exported reports', ar: 'تصدير بلاغات' },
  },
  caseKinds: ['report'],
});
