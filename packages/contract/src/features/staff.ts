import { STAFF_ROLES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { ById, edit, EditReview, Exact, Id, Locale, Moment, Nullable, Text } from '../shapes.ts';

const Role = Type.Enum(STAFF_ROLES);

const StaffMember = Type.Object({
  id: Id,
  email: Type.String(),
  /** The address, until the provider gives a name at the first sign-in. */
  name: Type.String(),
  roles: Type.Array(Role),
  lastSignedInAt: Nullable(Moment),
  /** They are kept because the audit log names them. */
  hasLeft: Type.Boolean(),
});
export type StaffMember = Static<typeof StaffMember>;

export const staffEndpoints = defineEndpoints({
  'GET /v1/staff/sign-in': {
    audience: 'public',
    summary: 'Begin a sign-in at the authority’s OpenID Connect provider',
    query: Type.Object({
      locale: Locale,
      /** The console's page to come back to. */
      path: Type.String({ pattern: '^/[!-~]{0,1000}$' }),
    }),
    redirects: true,
  },
  'GET /v1/staff/callback': {
    audience: 'public',
    summary: 'Where the provider returns; sets the cookie and forwards to the console',
    query: Type.Object({}, { additionalProperties: Text(4000) }),
    redirects: true,
  },
  'POST /v1/staff/sign-out': { audience: 'staff', summary: 'End this sign-in to the console' },
  'GET /v1/staff/me': {
    audience: 'staff',
    summary: 'Read who is signed in, and their roles',
    response: StaffMember,
  },
  'GET /v1/staff/members': {
    audience: 'administrator',
    summary: 'List the staff',
    response: Type.Array(StaffMember),
  },
  'POST /v1/staff/members': {
    audience: 'administrator',
    summary: 'Let someone in by their work address',
    body: Exact({ email: Text(254), roles: Type.Array(Role, { minItems: 1, maxItems: 10 }) }),
    response: StaffMember,
  },
  'DELETE /v1/staff/members/:id': {
    ...edit,
    summary: 'Take a member off the list, and free their address',
    params: ById,
  },
  'PATCH /v1/staff/members/:id': {
    ...edit,
    summary: 'Grant or remove one role, with effect from the member’s next request',
    params: ById,
    body: Exact({ role: Role, isGranted: Type.Boolean() }),
    response: Type.Object({ ...StaffMember.properties, ...EditReview.properties }),
  },
});
