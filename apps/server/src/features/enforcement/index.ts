import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { wasOwnedBy } from '../vehicles/index.ts';
import { machineKeyCommands } from './key-commands.ts';
import { authenticateKeysFor } from './machine-keys.ts';
import { routes } from './routes.ts';
import { ticketCover } from './tickets.ts';

export {
  findPlateCheck,
  listLatestChecks,
  listPlateChecks,
  readCoversAt,
  readVerdictAt,
} from './evidence.ts';
export { listLatestTickets } from './tickets.ts';
export {
  coverColumns,
  type CoverQuestion,
  type CoverSource,
  type EnforcementParts,
} from './parts.ts';

export const enforcement = defineFeature({
  routes: [routes],
  urgentRoutes: [
    'POST /v1/enforcement/checks',
    'POST /v1/staff/plate-checks',
    'PUT /v1/enforcement/tickets/:id',
  ],
  authenticators: {
    machine: authenticateKeysFor('checks'),
    ticketing: authenticateKeysFor('tickets'),
  },
  covers: [ticketCover],
  commands: machineKeyCommands,
  personalData: {
    // A check is evidence for or against a fine. It is made of any plate, and names no account.
    plate_checks: {
      rows: (userId) => wasOwnedBy(userId, sql`plate_checks.plate`, sql`checked_at`),
      withheld: ['checker_id'],
      onDeletion: 'kept',
      retention: { from: 'checked_at', days: 'PLATE_CHECK_RETENTION_DAYS' },
    },
    parking_tickets: {
      rows: (userId) => wasOwnedBy(userId, sql`parking_tickets.plate`, sql`starts_at`),
      onDeletion: 'kept',
      retention: { from: 'ends_at', days: 'PLATE_CHECK_RETENTION_DAYS' },
    },
  },
});
