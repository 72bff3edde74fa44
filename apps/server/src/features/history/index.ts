import { defineFeature } from '../../define-feature.ts';
import { routes } from './routes.ts';

export { correctionText } from './read-history.ts';

export const history = defineFeature({
  routes: [routes],
  answers: {
    history: {
      en: 'History has every payment, with its receipt and each month’s total.',
      ar: 'في السجل كل مدفوعاتك مع إيصالاتها ومجموع كل شهر.',
    },
  },
});
