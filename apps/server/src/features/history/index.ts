import { defineFeature } from '../../define-feature.ts';
import { historyAnswers } from './answers.ts';
import { routes } from './routes.ts';

export { correctionText } from './read-history.ts';

export const history = defineFeature({
  routes: [routes],
  answers: historyAnswers,
});
