import { defineTexts } from '@city/domain';

export const problemTexts = defineTexts({
  en: { title: 'A problem with this?', hint: 'See what our records say, or write to us' },
  ar: { title: 'هل من مشكلة؟', hint: 'اطّلع على ما في سجلاتنا أو راسلنا' },
});
