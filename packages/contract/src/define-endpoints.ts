import type { StaffRole } from '@city/domain';
import type { TSchema } from 'typebox';

/** `staff` is anyone with a role in the console. */
export type Audience = 'public' | 'user' | 'machine' | 'ticketing' | 'staff' | StaffRole;

/** Any one of them is enough. */
export type Roles = readonly [StaffRole, ...StaffRole[]];

export interface Endpoint {
  audience: Audience | Roles;
  summary: string;
  params?: TSchema;
  query?: TSchema;
  body?: TSchema;
  /** The body is one file, as multipart form data. */
  uploads?: true;
  /** An endpoint with none of these three answers 204. */
  response?: TSchema;
  downloads?: true;
  redirects?: true;
}

export const audiencesOf = ({ audience }: Endpoint): Audience[] => [audience].flat();

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/**
 * An endpoint's name is its method and path. Clients therefore need only this package's types,
 * and no schema reaches the app's bundle.
 */
export function defineEndpoints<const T extends Record<`${Method} /${string}`, Endpoint>>(
  endpoints: T,
): T {
  return endpoints;
}

export const refusal = <Params extends object | undefined = undefined>(
  status: number,
  title: string,
) => ({ status, title }) as { status: number; title: string; params: Params };
