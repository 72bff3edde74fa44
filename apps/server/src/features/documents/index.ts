import { defineFeature } from '../../define-feature.ts';
import { routes } from './routes.ts';

export { revisionOf, standingUntil, untilText } from './paper.ts';
export type { Holder, Paper } from './parts.ts';
export { renderSign, renderTable } from './render-pdf.ts';
export { paperTexts } from './texts.ts';

export const documents = defineFeature({
  routes: [routes],
  answers: {
    documents: {
      en: 'Your licence, registrations, permits and receipts are in Documents. Each can be shared as a PDF.',
      ar: 'رخصتك وملكيات مركباتك وتصاريحك وإيصالاتك في المستندات، ويمكنك مشاركة أي منها.',
    },
  },
});
