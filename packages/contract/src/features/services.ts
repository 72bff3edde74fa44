import { VISITED_SERVICES } from '@city/domain';
import { Type } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Exact } from '../shapes.ts';

export const serviceEndpoints = defineEndpoints({
  'POST /v1/services/visits': {
    audience: 'user',
    summary: 'Count a visit to a service that only shows things, at most once a day',
    body: Exact({ service: Type.Enum(VISITED_SERVICES) }),
  },
});
