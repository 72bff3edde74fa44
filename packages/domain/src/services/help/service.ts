import { defineService } from '../define-service.ts';

export const help = defineService({
  screens: {
    '/help': [],
    '/help/problem/:id': [],
    '/help/write': ['about'],
    '/help/requests': [],
    '/help/requests/:id': [],
  },
  entrances: {
    help: {
      group: 'support',
      concepts: ['help', 'human', 'refund', 'twice', 'overcharged', 'speak'],
      onlyShows: true,
      name: { en: 'Help', ar: 'المساعدة' },
      summary: { en: 'Answers, the helpline and support', ar: 'إجابات وخط المساعدة والدعم' },
    },
  },
  fees: {
    agentRefundFils: {
      unit: 'fils',
      initial: 10_000,
      name: {
        en: 'Most that agents may refund of one payment',
        ar: 'أقصى ما يردّه موظفو الدعم من دفعة واحدة',
      },
    },
    agentDailyRefundFils: {
      unit: 'fils',
      initial: 50_000,
      name: {
        en: 'Most that one agent may refund in a day',
        ar: 'أقصى ما يردّه موظف الدعم في اليوم',
      },
    },
  },
  actions: { help: {} },
  helpTopics: ['chargedTwice', 'refund'],
  auditActions: {
    deskSearched: { en: 'Searched at the support desk', ar: 'بحث في مكتب الدعم' },
    timelineOpened: { en: 'Opened a person’s or a plate’s timeline', ar: 'فتح سجل شخص أو لوحة' },
    coverAsked: { en: 'Asked whether a plate was covered', ar: 'الاستعلام عن نظامية وقوف لوحة' },
    requestAnswered: { en: 'Replied to a request', ar: 'الرد على طلب مساعدة' },
    refundPassedOn: { en: 'Passed a refund to finance', ar: 'إحالة طلب رد مبلغ إلى المالية' },
    refundDeclined: { en: 'Declined a refund', ar: 'رفض رد مبلغ' },
  },
  caseKinds: ['request'],
});
