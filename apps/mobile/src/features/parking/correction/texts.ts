import { defineTexts } from '@city/domain';

export const correctionTexts = defineTexts({
  en: {
    offer: 'Wrong vehicle or zone?',
    offerHint: (time: string) => `Correct it until ${time}`,
    title: 'Correct parking',
    rules:
      'You can correct a session once, in its first 5 minutes. It counts from that moment. You pay, or get back, only the difference.',
    confirm: 'Save correction',
    confirmRefund: (amount: string) => `Move it and get ${amount} back`,
    confirmEnd: 'End this session',
    corrected: 'Corrected',
    paid: 'You paid',
    price: (duration: string) => `${duration} there costs`,
    toPay: 'Left to pay',
    toReturn: 'Back to your card',
    endStays: (time: string) => `It will be paid until ${time}`,
    limitStays: (time: string) => `It will end by ${time}`,
    alreadyCorrected: 'The session has been corrected to this zone and vehicle.',
    addsNoTime: 'Moving a session adds no time.',
    shortened: (time: string) =>
      `That zone allows a shorter stay, so your parking will end at ${time}.`,
    limitShortened: (time: string) =>
      `There, this session can cover you until ${time} at the latest.`,
    free: 'This vehicle parks there free for that time, so the session ends.',
    holdTooSmall:
      'The amount held does not cover half an hour there. End this session, and start a new one on the next screen.',
    kept: {
      checked: (amount: string) =>
        `An inspector has already accepted this session, so its first half hour, ${amount}, stays charged.`,
      dailyLimit: (amount: string) =>
        `Two corrections have been refunded today, so ${amount} stays charged.`,
    },
  },
  ar: {
    offer: 'أخطأت في المركبة أو المنطقة؟',
    offerHint: (time) => `صحّحها حتى ${time}`,
    title: 'تصحيح الوقوف',
    rules:
      'يمكنك تصحيح الجلسة مرة واحدة خلال أول 5 دقائق، ويسري التصحيح من لحظة حفظه. تدفع الفرق فقط أو تستردّه.',
    confirm: 'حفظ التصحيح',
    confirmRefund: (amount) => `انقل الجلسة واسترد ${amount}`,
    confirmEnd: 'إنهاء هذه الجلسة',
    corrected: 'صُحّحت',
    paid: 'ما دفعته',
    price: (duration) => `سعر ${duration} هناك`,
    toPay: 'المتبقي للدفع',
    toReturn: 'يُعاد إلى بطاقتك',
    endStays: (time) => `سيكون الوقوف مدفوعًا حتى ${time}`,
    limitStays: (time) => `سينتهي الوقوف على الأكثر ${time}`,
    alreadyCorrected: 'صُحّحت الجلسة إلى هذه المنطقة وهذه المركبة.',
    addsNoTime: 'نقل الجلسة لا يزيد مدتها.',
    shortened: (time) => `مدة الوقوف المسموحة في تلك المنطقة أقصر، لذا ينتهي وقوفك الساعة ${time}.`,
    limitShortened: (time) => `تغطيك هذه الجلسة هناك حتى الساعة ${time} على الأكثر.`,
    free: 'وقوف هذه المركبة هناك مجاني في هذه المدة، لذا تنتهي الجلسة.',
    holdTooSmall:
      'المبلغ المحجوز لا يكفي لنصف ساعة هناك. أنهِ هذه الجلسة وابدأ جلسة جديدة في الشاشة التالية.',
    kept: {
      checked: (amount) => `اعتمد مفتش هذه الجلسة، لذا تبقى رسوم أول نصف ساعة (${amount}) مستحقة.`,
      dailyLimit: (amount) => `تم الاسترداد عن تصحيحين اليوم، لذا يبقى مبلغ ${amount} مستحقًا.`,
    },
  },
});
