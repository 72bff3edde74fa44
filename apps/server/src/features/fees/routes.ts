import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { changeFees } from './change-fees.ts';
import type { FeeParts } from './parts.ts';
import { readFees } from './read-fees.ts';

export const routes = (context: Context & FeeParts): Partial<Routes> => ({
  'GET /v1/fees': () => readFees(context.db),
  'PATCH /v1/staff/fees': (request) => changeFees(context, request),
});
