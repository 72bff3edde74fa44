import { linkTo } from '@city/domain';
import { helpAnswer } from './parts.ts';

export const paymentAnswers = {
  chargedTwice: helpAnswer(linkTo('/history'), {
    en: () => ({
      question: 'Was I charged twice?',
      answer:
        'History lists every attempt, and says which ones took money. Open a receipt and choose “A problem with this?” to see what our records say.',
      action: 'Open History',
    }),
    ar: () => ({
      question: 'هل خُصم المبلغ مرتين؟',
      answer:
        'يعرض السجل كل محاولة دفع ويبيّن أيها خُصم. افتح الإيصال واختر «هل من مشكلة؟» لترى ما في سجلاتنا.',
      action: 'فتح السجل',
    }),
  }),
  refund: helpAnswer(linkTo('/history'), {
    en: () => ({
      question: 'When will my refund arrive?',
      answer:
        'We send it to the card that paid, by the day after the payment at the latest, or at once for an older one. Your bank can then take some days to show it.',
      action: 'See my refunds',
    }),
    ar: () => ({
      question: 'متى يصلني المبلغ المسترد؟',
      answer:
        'نرسله إلى البطاقة التي دفعت بها في اليوم التالي للدفع على الأكثر، أو فورًا إن كانت الدفعة أقدم. قد يستغرق ظهوره لدى بنكك بضعة أيام.',
      action: 'عرض المبالغ المستردة',
    }),
  }),
};
