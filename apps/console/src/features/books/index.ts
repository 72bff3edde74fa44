import { defineFeature } from '../../define-feature.ts';
import { statementSection } from './statement-page.tsx';
import { TakenToday, TakingsPanel } from './takings.tsx';

export const books = defineFeature({
  sections: [statementSection],
  overview: { takings: { Figures: TakenToday, Panel: TakingsPanel } },
});
