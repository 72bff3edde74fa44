import { defineFeature } from '../../define-feature.ts';
import { ownRows, rowsThrough } from '../../platform/database/owners.ts';
import { summariseQueues } from './read-queue.ts';
import { routes } from './routes.ts';

export { countHeldCases, releaseCases } from './assignments.ts';
export { countRecentCases } from './count-cases.ts';
export { decideCase, readNote, type Decision } from './decide-case.ts';
export {
  findByCaseReference,
  hasCase,
  openAttachment,
  openCase,
  selectTimeline,
} from './read-case.ts';
export { selectQueue, type OfficersFilter } from './read-queue.ts';
export { fileCase, recordStep } from './record-steps.ts';
export { addSearchPlate } from './search-text.ts';

export const cases = defineFeature({
  routes: [routes],
  overview: { queues: { roles: ['officer', 'support', 'administrator'], read: summariseQueues } },
  personalData: {
    case_steps: { rows: rowsThrough('case_id', 'cases'), withheld: ['staff_id'] },
    cases: { rows: ownRows, withheld: ['assignee_id'] },
  },
});
