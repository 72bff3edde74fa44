import { defineTexts, LOAD_DOUBT_HOURS } from '@city/domain';

export const texts = defineTexts({
  en: {
    inDoubt: `Recharges in doubt for over ${LOAD_DOUBT_HOURS} hours`,
    inDoubtHint:
      'The card may be lost. Ask the operator whether the amount arrived, and record its answer.',
    noneInDoubt: 'No recharge is in doubt',
    paid: 'Paid',
    account: 'Card or account',
    accountKinds: { fareCard: 'nol', toll: 'Salik' },
    arrived: 'It arrived',
    neverArrived: 'It never will',
    reward: 'Reward',
    withPoints: (moment: string) => `${moment}, with points`,
    returnPoints: 'Give the points back',
    pointsConsequence: 'The issuer is told to refuse it, and the user gets their points back.',
    markArrived: 'Record as arrived',
    arrivedConsequence: 'The payer is told, and the amount can no longer be refunded.',
  },
  ar: {
    inDoubt: `تعبئات غير مؤكدة منذ أكثر من ${LOAD_DOUBT_HOURS} ساعة`,
    inDoubtHint: 'ربما فُقدت البطاقة. اسأل المشغّل عن وصول المبلغ، ثم سجّل ردّه.',
    noneInDoubt: 'لا توجد تعبئات غير مؤكدة',
    paid: 'وقت الدفع',
    account: 'البطاقة أو الحساب',
    accountKinds: { fareCard: 'نول', toll: 'سالك' },
    arrived: 'وصل المبلغ',
    neverArrived: 'لن يصل',
    reward: 'المكافأة',
    withPoints: (moment) => `${moment}، بالنقاط`,
    returnPoints: 'إعادة النقاط',
    pointsConsequence: 'يُطلب من المشغّل رفض التعبئة، وتُعاد النقاط إلى المتعامل.',
    markArrived: 'تسجيل وصوله',
    arrivedConsequence: 'يُبلَّغ المتعامل بذلك، ولا يمكن ردّ المبلغ بعدها.',
  },
});
