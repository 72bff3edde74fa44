import { linkTo } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';

export { NeedsEmiratesId } from './needs-emirates-id.tsx';
export { ProfileGate } from './profile-gate.tsx';

export const profile = defineFeature({
  offers: {
    settings: () => ({ name: { en: 'Profile', ar: 'الملف الشخصي' }, link: linkTo('/profile') }),
  },
});
