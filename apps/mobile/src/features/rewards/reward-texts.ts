import { defineTexts } from '@city/domain';

export const rewardTexts = defineTexts({
  en: {
    worth: (amount: string) => `Worth ${amount} in nol credit`,
    toGo: (points: string, amount: string) => `${points} to go for ${amount} of credit.`,
    pending: (points: string) => `${points} can be spent once your parking has ended.`,
    debt: 'A refund took back points that you had spent. Your next points make that up, and you owe no money.',
    redeem: (amount: string) => `Get ${amount} of nol credit`,
    linkFirst: 'Link a nol card to spend them',
    question: 'Turn points into nol credit',
    spend: 'You spend',
    get: 'You get',
    card: 'nol card',
    delivery:
      'It can take 4 hours, and then reaches the card at a gate or a machine. If it fails, you get the points back.',
    confirm: 'Spend the points',
    spent: (amount: string) => `${amount} of nol credit`,
    returned: (amount: string) => `${amount} could not be added`,
  },
  ar: {
    worth: (amount) => `تعادل ${amount} من رصيد نول`,
    toGo: (points, amount) => `المتبقي للحصول على رصيد ${amount}: ${points}.`,
    pending: (points) => `يُتاح للاستبدال بعد انتهاء وقوفك: ${points}.`,
    debt: 'خُصمت بسبب استرداد نقاطٌ سبق أن استبدلتها. تعوّضها نقاطك القادمة، ولا يترتب عليك أي مبلغ.',
    redeem: (amount) => `الحصول على ${amount} رصيد نول`,
    linkFirst: 'اربط بطاقة نول لاستبدالها',
    question: 'تحويل النقاط إلى رصيد نول',
    spend: 'تستبدل',
    get: 'تحصل على',
    card: 'بطاقة نول',
    delivery:
      'قد يستغرق ذلك 4 ساعات، ثم يصل الرصيد إلى البطاقة عند بوابة أو جهاز تذاكر. إن تعذّر ذلك عادت إليك نقاطك.',
    confirm: 'استبدال النقاط',
    spent: (amount) => `رصيد نول بمبلغ ${amount}`,
    returned: (amount) => `تعذّرت إضافة ${amount}`,
  },
});
