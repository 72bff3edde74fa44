import type { ProductView } from '../payments/index.ts';
import { sessionLink } from './links.ts';
import { StaySummary } from './stay-summary.tsx';

export const parkingView: ProductView<'parking'> = {
  Summary: StaySummary,
  waitingTitle: { en: 'Not covered yet', ar: 'وقوفك غير مدفوع بعد' },
  destination: sessionLink,
};

export const extensionView: ProductView<'parkingExtension'> = {
  Summary: StaySummary,
  waitingTitle: { en: 'Not extended yet', ar: 'لم يتم التمديد بعد' },
  destination: sessionLink,
};
