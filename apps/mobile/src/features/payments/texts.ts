import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    payment: 'Payment',
    amount: 'Amount',
    receipt: 'Receipt number',
    attempt: 'Payment attempt',
    nothingToPay: 'There is nothing to pay.',
    nothingToPayReasons: {
      freeHours: (until: string | null) => (until ? `Free until ${until}` : 'Free for now'),
      permit: () => 'Your permit covers this vehicle here',
    },
    needsConnection: 'There is no connection. You can pay as soon as it is back.',
    pay: 'Pay',
    payAmount: (amount: string) => `Pay ${amount}`,
    payAgain: (amount: string) => `Try again: pay ${amount}`,
    changeOrder: 'Change the details',
    seeOpenPayment: 'See the open payment',
    resume: 'Resume payment',
    cancel: 'Cancel payment',
    blocked: 'The bank’s page could not open. Allow pop-ups and try again.',
    waitingHint: (amount: string) => `We are waiting for the bank to confirm ${amount}.`,
    slowHint: (amount: string) =>
      `The bank has not confirmed ${amount} yet. If you have paid, do not pay again: we keep checking.`,
    cancelling: {
      title: 'Payment cancelled',
      hint: 'If the bank still takes the money, we return it without your asking.',
    },
    checking: 'Checking your payment',
    checkingHint: (amount: string) =>
      `We have no answer yet about ${amount}. Do not pay again: we keep asking.`,
    checkingOfflineHint: (amount: string) =>
      `We have no answer yet about ${amount}. Do not pay again: we will ask as soon as you are back online.`,
    notCharged: 'Nothing was charged',
    notChargedHint: (amount: string) =>
      `Your payment of ${amount} did not reach us, so nothing was bought.`,
    lastPayment: (amount: string, moment: string) => `Your last payment: ${amount} · ${moment}`,
    returnedOn: (moment: string) => `Returned ${moment}`,
    paidHint: (amount: string) => `Your payment of ${amount} went through.`,
    otherFailure: { title: 'Payment not completed', hint: 'Nothing was charged.' },
    paid: 'Paid',
    failures: {
      declined: {
        title: 'Payment declined',
        hint: 'Nothing was charged. Try again, or use another card.',
      },
      cancelled: { title: 'Payment cancelled', hint: 'Nothing was charged.' },
      bankUnavailable: {
        title: 'The bank is not answering',
        hint: 'Nothing was charged. Try again in a moment.',
      },
    },
    refunding: 'Your money is being returned',
    refunded: 'Your money was returned',
    refundReasons: {
      tooLate: 'The bank confirmed after the payment had been closed, so nothing was bought.',
      undeliverable: 'What you paid for was no longer available when the bank confirmed.',
      wrongAmount: 'The bank took an amount other than the price, so nothing was bought.',
      granted: 'This purchase was cancelled.',
      reduced: 'The price was reduced.',
    },
    refundArrival: 'A refund can take some days to show on your card.',
    understood: 'Got it',
  },
  ar: {
    payment: 'الدفع',
    amount: 'المبلغ',
    receipt: 'رقم الإيصال',
    attempt: 'محاولة الدفع',
    nothingToPay: 'لا يلزمك دفع أي مبلغ.',
    nothingToPayReasons: {
      freeHours: (until) => (until ? `مجاني حتى ${until}` : 'مجاني حاليًا'),
      permit: () => 'تصريحك يسري على هذه المركبة هنا',
    },
    needsConnection: 'لا يوجد اتصال. يمكنك الدفع فور عودته.',
    pay: 'ادفع',
    payAmount: (amount) => `ادفع ${amount}`,
    payAgain: (amount) => `حاول مرة أخرى: ادفع ${amount}`,
    changeOrder: 'تعديل التفاصيل',
    seeOpenPayment: 'عرض عملية الدفع المفتوحة',
    resume: 'متابعة الدفع',
    cancel: 'إلغاء الدفع',
    blocked: 'تعذّر فتح صفحة البنك. اسمح بالنوافذ المنبثقة وحاول مرة أخرى.',
    waitingHint: (amount) => `ننتظر تأكيد البنك لمبلغ ${amount}`,
    slowHint: (amount) =>
      `لم يؤكد البنك مبلغ ${amount} بعد. إن كنت قد دفعت فلا تدفع مرة أخرى، فنحن نتابع التحقق.`,
    cancelling: {
      title: 'أُلغيت عملية الدفع',
      hint: 'إذا خصم البنك المبلغ رغم ذلك فسنعيده إليك تلقائيًا.',
    },
    checking: 'نتحقق من دفعتك',
    checkingHint: (amount) =>
      `لم يصلنا رد بشأن مبلغ ${amount} بعد. لا تدفع مرة أخرى، فنحن نواصل السؤال.`,
    checkingOfflineHint: (amount) =>
      `لم يصلنا رد بشأن مبلغ ${amount} بعد. لا تدفع مرة أخرى، فسنسأل عنه فور عودة الاتصال.`,
    notCharged: 'لم يُخصم أي مبلغ',
    notChargedHint: (amount) => `لم تصلنا دفعتك بمبلغ ${amount}، فلم يتم الشراء.`,
    lastPayment: (amount, moment) => `دفعتك الأخيرة: ${amount} · ${moment}`,
    returnedOn: (moment) => `أُعيد في ${moment}`,
    paidHint: (amount) => `تم دفع ${amount} بنجاح.`,
    otherFailure: { title: 'لم يكتمل الدفع', hint: 'لم يُخصم أي مبلغ.' },
    paid: 'تم الدفع',
    failures: {
      declined: {
        title: 'رُفضت عملية الدفع',
        hint: 'لم يُخصم أي مبلغ. حاول مرة أخرى أو استخدم بطاقة أخرى.',
      },
      cancelled: { title: 'أُلغيت عملية الدفع', hint: 'لم يُخصم أي مبلغ.' },
      bankUnavailable: {
        title: 'البنك لا يستجيب',
        hint: 'لم يُخصم أي مبلغ. حاول مرة أخرى بعد قليل.',
      },
    },
    refunding: 'تجري إعادة المبلغ إليك',
    refunded: 'أُعيد المبلغ إليك',
    refundReasons: {
      tooLate: 'وصل تأكيد البنك بعد إغلاق عملية الدفع، فلم يتم الشراء.',
      undeliverable: 'لم تعد الخدمة متاحة عند وصول تأكيد البنك.',
      wrongAmount: 'خصم البنك مبلغًا يختلف عن السعر، فلم يتم الشراء.',
      granted: 'أُلغيت عملية الشراء هذه.',
      reduced: 'خُفّض السعر.',
    },
    refundArrival: 'قد يستغرق ظهور المبلغ في بطاقتك بضعة أيام.',
    understood: 'حسنًا',
  },
});
