import { defineFeature } from '../../define-feature.ts';
import { rowsThrough } from '../../platform/database/owners.ts';
import { reportAnswers } from './answers.ts';
import { routes } from './routes.ts';

export const reports = defineFeature({
  routes: [routes],
  answers: reportAnswers,
  personalData: { reports: { rows: rowsThrough('id', 'cases') } },
});
