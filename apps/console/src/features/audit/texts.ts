import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    auditLog: 'Audit log',
    hint: 'Every change, and every opening of a case or document. Nobody can edit it.',
    search: 'Reference, zone or email',
    when: 'When',
    who: 'Who',
    action: 'Action',
    subject: 'Subject',
    details: 'Details',
    anyone: 'Anyone',
    anyAction: 'Any action',
    server: 'The server',
    none: 'No entry matches',
  },
  ar: {
    auditLog: 'سجل التدقيق',
    hint: 'كل تغيير وكل فتح لمعاملة أو مستند، ولا يمكن لأحد تعديله.',
    search: 'الرقم المرجعي أو المنطقة أو البريد',
    when: 'الوقت',
    who: 'الموظف',
    action: 'الإجراء',
    subject: 'الموضوع',
    details: 'التفاصيل',
    anyone: 'جميع الموظفين',
    anyAction: 'جميع الإجراءات',
    server: 'الخادم',
    none: 'لا توجد قيود مطابقة',
  },
});
