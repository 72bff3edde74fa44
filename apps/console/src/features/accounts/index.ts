import { defineFeature } from '../../define-feature.ts';
import { LoadsInDoubt } from './loads-in-doubt.tsx';
import { useDoubtCount } from './queries.ts';
import { refusals } from './refusals.ts';

export const accounts = defineFeature({
  paymentPanels: [{ Panel: LoadsInDoubt, useCount: useDoubtCount }],
  refusals,
});
