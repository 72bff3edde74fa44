import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    title: 'Assistant',
    open: 'Ask the assistant',
    message: 'Your message',
    send: 'Send',
    introduction:
      'Ask in English or Arabic. I answer, and open the right screen. I never pay for anything myself.',
    suggestions: [
      'How long is left on my parking?',
      'Recharge Salik with 100',
      'When does my licence expire?',
      'What does a resident permit cost?',
    ],
    busy: 'The assistant is busy, please try again.',
    offline: 'I cannot answer without a connection. You can still open any service from the list.',
  },
  ar: {
    title: 'المساعد',
    open: 'اسأل المساعد',
    message: 'رسالتك',
    send: 'إرسال',
    introduction:
      'اسألني بالعربية أو الإنجليزية. أجيبك وأفتح لك الصفحة المناسبة، ولا أدفع شيئًا نيابة عنك.',
    suggestions: [
      'كم بقي من وقت الوقوف؟',
      'اشحن سالك بمئة درهم',
      'متى تنتهي رخصتي؟',
      'كم رسوم تصريح السكان؟',
    ],
    busy: 'المساعد مشغول، يرجى المحاولة مرة أخرى.',
    offline: 'لا يمكنني الإجابة دون اتصال. يمكنك فتح أي خدمة من القائمة.',
  },
});
