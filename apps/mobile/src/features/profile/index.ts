import { linkTo } from '@city/domain';
import User from 'lucide-react-native/icons/user';
import { defineFeature } from '../../define-feature.ts';

export { NeedsEmiratesId } from './needs-emirates-id.tsx';
export { ProfileGate } from './profile-gate.tsx';

export const profile = defineFeature({
  entrances: { profile: { icon: User, link: linkTo('/profile') } },
  offers: { settings: 'profile' },
});
