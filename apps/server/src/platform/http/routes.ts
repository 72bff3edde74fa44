import type { IncomingHttpHeaders } from 'node:http';
import {
  audiencesOf,
  endpoints,
  type AudienceOf,
  type Endpoint,
  type InputOf,
  type OutputOf,
  type Roles,
  type Route,
} from '@city/contract';
import { STAFF_ROLES, type StaffRole } from '@city/domain';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { whileCallerWaits } from '../waiting-caller.ts';
import type { Admission } from './admission.ts';
import { limitHeavyWork } from './heavy-work.ts';
import type { LoadShedding } from './load-shedding.ts';
import { RawReply } from './raw-replies.ts';
import { readUpload, type Upload } from './uploads.ts';

/** What a handler learns about a caller of each audience. */
interface Callers extends Record<'staff' | StaffRole, { staffId: string }> {
  public: object;
  user: { userId: string; signInId: string };
  machine: { machineKeyId: string };
  ticketing: { machineKeyId: string; operator: string };
}

/** Each turns a credential into a caller, or refuses. */
export interface Authenticators {
  user: (bearerToken: string) => Promise<Callers['user']>;
  machine: (bearerToken: string) => Promise<Callers['machine']>;
  ticketing: (bearerToken: string) => Promise<Callers['ticketing']>;
  staff: (request: FastifyRequest, anyOf: Roles) => Promise<Callers['staff']>;
}

type UploadOf<R extends Route> = (typeof endpoints)[R] extends { uploads: true }
  ? { upload: Upload }
  : object;

export type Routes = {
  [R in Route]: (
    request: InputOf<R> & UploadOf<R> & Callers[AudienceOf<R>] & { headers: IncomingHttpHeaders },
  ) => Promise<OutputOf<R> | RawReply>;
};

function successOf({ response, downloads, redirects }: Endpoint) {
  if (downloads)
    return { 200: { content: { '*/*': { schema: { type: 'string', format: 'binary' } } } } };
  return response ? { 200: response } : { [redirects ? 303 : 204]: { type: 'null' } };
}

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { audience, summary, params, query, body, uploads } = endpoint;
  return {
    summary,
    ...(uploads && { description: 'The body is multipart/form-data with one file.' }),
    security: audience === 'public' ? [] : audiencesOf(endpoint).map((one) => ({ [one]: [] })),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...successOf(endpoint), default: { $ref: 'Problem#' } },
  };
}

function identify(
  request: FastifyRequest,
  audience: Exclude<Endpoint['audience'], 'public'>,
  authenticators: Authenticators,
): Promise<object> {
  if (audience === 'user' || audience === 'machine' || audience === 'ticketing')
    return authenticators[audience](request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
  if (audience === 'staff') return authenticators.staff(request, STAFF_ROLES);
  return authenticators.staff(request, typeof audience === 'string' ? [audience] : audience);
}

/** The contract drives registration, so no route exists without an audience and its schemas. */
export function registerRoutes(
  http: FastifyInstance,
  routes: Partial<Routes>,
  authenticators: Authenticators,
  admit: Admission,
  shedding: LoadShedding,
): void {
  http.decorateRequest('caller');

  for (const [route, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const handle = routes[route as Route] as ((request: object) => Promise<unknown>) | undefined;
    if (!handle) throw new Error(`No feature handles ${route}`);
    const [method, url] = route.split(' ') as [string, string];
    const { audience } = endpoint;
    const refuseIfBusy = shedding(route as Route, endpoint);

    http.route({
      method,
      url,
      schema: schemaOf(endpoint),
      // Before the body is read, so that a stranger's request costs next to nothing.
      async onRequest(request) {
        refuseIfBusy();
        const caller =
          audience === 'public' ? {} : await identify(request, audience, authenticators);
        request.setDecorator('caller', caller);
        await admit(request);
      },
      handler: limitHeavyWork(endpoint, async (request, reply) => {
        const { params, query, body, headers } = request;
        const input = {
          params,
          query,
          body,
          headers,
          upload: endpoint.uploads && (await readUpload(request)),
          ...request.getDecorator<object>('caller'),
        };
        const result = await whileCallerWaits(request.socket, () => handle(input));
        if (result instanceof RawReply) return result.send(reply);
        return reply.code(endpoint.response ? 200 : 204).send(result);
      }),
    });
  }
}
