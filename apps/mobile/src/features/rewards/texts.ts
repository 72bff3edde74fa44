import { arabicPlural, defineTexts, englishPlural } from '@city/domain';

export const texts = defineTexts({
  en: {
    title: 'Parking rewards',
    points: englishPlural({ one: '# point', other: '# points' }),
    owed: (points: string) => `${points} owed`,
    rule: 'A point for each dirham of parking, while a nol card is linked.',
    none: 'No points yet',
    noneHint: 'They appear here as soon as you pay for parking with your nol card linked.',
    seeAccounts: 'See your accounts',
    earned: (amount: string) => `Parking for ${amount}`,
    takenBack: (amount: string) => `Refund of ${amount}`,
  },
  ar: {
    title: 'مكافآت المواقف',
    points: arabicPlural({
      zero: '# نقطة',
      one: 'نقطة واحدة',
      two: 'نقطتان',
      few: '# نقاط',
      many: '# نقطة',
      other: '# نقطة',
    }),
    owed: (points) => `عليك ${points}`,
    rule: 'نقطة عن كل درهم تدفعه للمواقف، ما دامت بطاقة نول مرتبطة.',
    none: 'لا توجد نقاط بعد',
    noneHint: 'تظهر هنا فور دفعك رسوم المواقف وبطاقة نول مرتبطة بحسابك.',
    seeAccounts: 'عرض حساباتك',
    earned: (amount) => `وقوف بمبلغ ${amount}`,
    takenBack: (amount) => `استرداد ${amount}`,
  },
});
