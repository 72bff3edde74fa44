import { defineService } from '../../define-service.ts';
import { rewardPages } from './queries.ts';

export { PointsFact, PointsRow } from './points.tsx';

export const rewards = defineService({
  readAhead: [(read) => read.list(rewardPages)],
});
