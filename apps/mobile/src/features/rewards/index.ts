import { linkTo } from '@city/domain';
import Gift from 'lucide-react-native/icons/gift';
import { defineFeature } from '../../define-feature.ts';
import { rewardPages } from './queries.ts';
import { refusals } from './refusals.ts';

export { PointsFact, PointsRow } from './points.tsx';

export const rewards = defineFeature({
  readAhead: [(read) => read.list(rewardPages)],
  refusals,
  entrances: { rewards: { icon: Gift, link: linkTo('/rewards') } },
  offers: { rewards: 'rewards' },
});
