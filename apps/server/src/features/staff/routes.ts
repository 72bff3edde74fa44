import type { Routes } from '../../platform/http/routes.ts';
import { changeRole, removeMember } from './change-roles.ts';
import type { StaffContext } from './context.ts';
import { addMember, listMembers, readMember } from './members.ts';
import { beginSignIn, completeSignIn, signOut } from './sign-in.ts';

export function routes(context: StaffContext): Partial<Routes> {
  const { db } = context;
  return {
    'GET /v1/staff/sign-in': ({ query }) => beginSignIn(context, query),
    'GET /v1/staff/callback': ({ query, headers }) => completeSignIn(context, query, headers),
    'POST /v1/staff/sign-out': ({ headers }) => signOut(context, headers),
    'GET /v1/staff/me': ({ staffId }) => readMember(db, staffId),
    'GET /v1/staff/members': () => listMembers(db),
    'POST /v1/staff/members': ({ staffId, body }) => addMember(context, staffId, body),
    'PATCH /v1/staff/members/:id': (request) => changeRole(context, request),
    'DELETE /v1/staff/members/:id': (request) => removeMember(context, request),
  };
}
