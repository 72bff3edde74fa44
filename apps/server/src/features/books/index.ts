import { MINUTE_MS } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';
import { closeDays, CLOSING_DELAY_MINUTES } from './day-totals.ts';
import { readTakings } from './read-statement.ts';
import { routes } from './routes.ts';
import { statementCommand } from './statement-command.ts';

export const books = defineFeature({
  routes: [routes],
  schedules: [{ name: 'close-days', everyMs: CLOSING_DELAY_MINUTES * MINUTE_MS, run: closeDays }],
  commands: [statementCommand],
  overview: { takings: { roles: ['finance', 'administrator'], read: readTakings } },
});
