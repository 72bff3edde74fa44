import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    delivery: 'Delivery',
    deliveryHints: {
      digital: 'In the app, with no card',
      kiosk: 'Print the card yourself',
      courier: 'The card is brought to you',
    },
    free: 'Free',
    whereTo: 'Where should the card go?',
    address: 'Delivery address',
    changeAddress: 'Change the address',
    mobile: 'Mobile number',
    renewalFee: 'Renewal fee',
    lateFee: 'Late fee',
    newExpiry: 'New expiry date',
    paid: 'Paid for the renewal',
    done: 'Done',
    showCard: 'Show the new card',
    kiosks: 'Find a kiosk',
    inProgress: 'Renewal in progress',
    hints: {
      inProgress:
        'You have paid, and we are waiting for the registry. We will tell you when it confirms, or refund you if it refuses.',
      refused:
        'The registry refused it. All that the renewal cost goes back to your card, and any fines stay paid.',
      digital: 'Your digital card is valid from now.',
      kiosk: 'It is valid from now. Take your Emirates ID to any smart kiosk to print the card.',
      courier: 'It is valid from now. The card will be brought to the address below.',
    },
  },
  ar: {
    delivery: 'الاستلام',
    deliveryHints: {
      digital: 'في التطبيق، دون بطاقة',
      kiosk: 'اطبع البطاقة بنفسك',
      courier: 'تصلك البطاقة مع المندوب',
    },
    free: 'مجانًا',
    whereTo: 'إلى أين نوصل البطاقة؟',
    address: 'عنوان التوصيل',
    changeAddress: 'تغيير العنوان',
    mobile: 'رقم الهاتف المتحرك',
    renewalFee: 'رسوم التجديد',
    lateFee: 'غرامة التأخير',
    newExpiry: 'تاريخ الانتهاء الجديد',
    paid: 'المدفوع للتجديد',
    done: 'تم',
    showCard: 'عرض البطاقة الجديدة',
    kiosks: 'البحث عن كشك',
    inProgress: 'التجديد قيد التنفيذ',
    hints: {
      inProgress: 'تم الدفع وننتظر رد السجل. سنخبرك فور التأكيد، أو نعيد المبلغ إليك إن رُفض الطلب.',
      refused:
        'رفض السجل الطلب. تُعاد رسوم التجديد كاملة إلى بطاقتك، وتبقى المخالفات المدفوعة مسددة.',
      digital: 'بطاقتك الرقمية سارية من الآن.',
      kiosk: 'البطاقة سارية من الآن. توجّه بهويتك الإماراتية إلى أي كشك ذكي لطباعتها.',
      courier: 'البطاقة سارية من الآن، وستصلك إلى العنوان أدناه.',
    },
  },
});
