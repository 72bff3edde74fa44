import { defineTexts, type Localised } from '../basics/language.ts';
import { DECLARED } from '../services/index.ts';

export const AUDIT_ACTION_NAMES = {
  signedIn: { en: 'Signed in', ar: 'تسجيل دخول' },
  commandRun: { en: 'Ran a command', ar: 'تنفيذ أمر' },
  staffAdded: { en: 'Added a member of staff', ar: 'إضافة موظف' },
  staffRemoved: { en: 'Removed a member of staff', ar: 'إزالة موظف' },
  rolesChanged: { en: 'Changed roles', ar: 'تغيير الأدوار' },
  feeChanged: { en: 'Changed a fee or term', ar: 'تغيير رسوم أو مدة' },
  caseOpened: { en: 'Opened a case', ar: 'فتح معاملة' },
  documentOpened: { en: 'Opened a document', ar: 'فتح مستند' },
  caseTaken: { en: 'Took a case', ar: 'استلام معاملة' },
  booksExported: { en: 'Exported invoices or credit notes', ar: 'تصدير فواتير أو إشعارات دائنة' },
  captureRetried: { en: 'Tried again to charge a held amount', ar: 'إعادة محاولة خصم مبلغ محجوز' },
  captureWrittenOff: { en: 'Wrote off a held amount', ar: 'شطب مبلغ محجوز' },
  refundResent: { en: 'Sent a refund again', ar: 'إعادة إرسال مبلغ مسترد' },
  paymentOpened: { en: 'Looked up a payment', ar: 'الاستعلام عن دفعة' },
  paymentRefunded: { en: 'Refunded a payment', ar: 'رد دفعة' },
  zonesImported: { en: 'Imported zones', ar: 'استيراد مناطق' },
  tariffChanged: { en: 'Changed a tariff', ar: 'تغيير تعرفة' },
  tariffChangeCalledOff: { en: 'Called off a tariff change', ar: 'إلغاء تغيير تعرفة' },
  zoneRetired: { en: 'Retired a zone', ar: 'إيقاف منطقة' },
  holidaySaved: { en: 'Saved a calendar entry', ar: 'حفظ مناسبة في التقويم' },
  holidayRemoved: { en: 'Removed a calendar entry', ar: 'حذف مناسبة من التقويم' },
  ...DECLARED.auditActions,
} satisfies Record<string, Localised>;

export type AuditAction = keyof typeof AUDIT_ACTION_NAMES;
export const AUDIT_ACTIONS = Object.keys(AUDIT_ACTION_NAMES) as AuditAction[];

/** Not "from … to …", which reads as a range where the values are days or hours. */
export const describeChange = defineTexts({
  en: (what: string, before: string, after: string) => `${what}: ${after} (was ${before})`,
  ar: (what, before, after) => `${what}: ${after} (سابقًا: ${before})`,
});
