import { AUDIT_ACTIONS, type AuditAction } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Id, Localised, Moment, Nullable, Text } from '../shapes.ts';

const Action = Type.Unsafe<AuditAction>(Type.Enum(AUDIT_ACTIONS));
const EntryId = Type.Integer({ minimum: 1, maximum: Number.MAX_SAFE_INTEGER });

const AuditEntry = Type.Object({
  id: EntryId,
  at: Moment,
  /** Null for a command that was run on the server. */
  staffName: Nullable(Type.String()),
  action: Action,
  subject: Type.String(),
  details: Nullable(Localised),
});
export type AuditEntry = Static<typeof AuditEntry>;

export const auditEndpoints = defineEndpoints({
  'GET /v1/staff/audit': {
    audience: 'administrator',
    summary: 'Read the audit log, newest first, a page at a time',
    query: Type.Object({
      subject: Type.Optional(Text(254)),
      action: Type.Optional(Action),
      staffId: Type.Optional(Id),
      cursor: Type.Optional(EntryId),
    }),
    response: Type.Object({ entries: Type.Array(AuditEntry), nextCursor: Nullable(EntryId) }),
  },
});
