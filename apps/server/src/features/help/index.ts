import { DAY_MS } from '@city/domain';
import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { NOBODY, ownRows, rowsThrough } from '../../platform/database/owners.ts';
import { assistantAnswers } from './answers.ts';
import { paymentAnswers } from './payment-answers.ts';
import { forgetRequests } from './requests/forget-requests.ts';
import { routes } from './routes.ts';

export {
  factLine,
  helpAnswer,
  type Happening,
  type RecordReader,
  type TimelineSource,
} from './parts.ts';

export const help = defineFeature({
  routes: [routes],
  schedules: [{ name: 'forget-requests', everyMs: DAY_MS, run: forgetRequests }],
  answers: assistantAnswers,
  helpAnswers: paymentAnswers,
  personalData: {
    help_messages: { rows: rowsThrough('request_id', 'cases'), withheld: ['staff_id'] },
    help_requests: { rows: rowsThrough('id', 'cases') },
    // An agent's limit for the day still counts them.
    desk_refunds: {
      rows: ownRows,
      withheld: ['staff_id'],
      onDeletion: () => sql`user_id = ${NOBODY}, reason = '', decision_reason = null,
        status = case status when 'waiting' then 'declined' else status end`,
    },
  },
});
