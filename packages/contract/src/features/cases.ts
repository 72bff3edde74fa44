import {
  caseKindsOf,
  MAX_NOTE_LENGTH,
  QUEUE_VIEWS,
  type CaseKind,
  type StaffRole,
} from '@city/domain';
import { Type, type Static, type TSchema } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Exact, Id, Locale, Localised, Moment, Nullable, Text } from '../shapes.ts';

/** A decision names the version that the officer saw, and is refused if there is a later one. */
export const CaseVersion = Type.Integer({ minimum: 1, maximum: 1_000_000 });

/** An officer's words to the resident. A typed note has the same text in both languages. */
export const Note = Exact({ en: Text(MAX_NOTE_LENGTH), ar: Text(MAX_NOTE_LENGTH) });

/** One line of a timeline. Residents are not told the officer's name. */
export const CaseStep = <Status extends TSchema>(status: Status) =>
  Type.Object({ status, at: Moment, note: Nullable(Localised) });

const QueuedCase = Type.Object({
  /** Also the id of the record that the case is about. */
  id: Id,
  reference: Type.String(),
  category: Type.String(),
  status: Type.String(),
  openedAt: Moment,
  closedAt: Nullable(Moment),
  assignee: Nullable(Type.Object({ id: Id, name: Type.String() })),
});
export type QueuedCase = Static<typeof QueuedCase>;

export const Case = Type.Object({
  ...QueuedCase.properties,
  version: CaseVersion,
  resident: Type.Object({ name: Localised, locale: Locale }),
  timeline: Type.Array(
    Type.Object({ ...CaseStep(Type.String()).properties, staffName: Nullable(Type.String()) }),
  ),
});
export type Case = Static<typeof Case>;

export const QueueFilter = Type.Object({
  view: Type.Enum(QUEUE_VIEWS),
  category: Type.Optional(Text(40)),
  search: Type.Optional(Text(100)),
});
export type QueueFilter = Static<typeof QueueFilter>;

/** Each role has its own pair of endpoints, which know only its kinds of case. */
function queueEndpoints<Role extends StaffRole>(audience: Role) {
  const params = Type.Object({ kind: Type.Unsafe<CaseKind>(Type.Enum(caseKindsOf(audience))) });
  return {
    list: {
      audience,
      summary: 'List cases a page at a time: open ones oldest first, the rest newest first',
      params,
      query: Type.Object({ ...QueueFilter.properties, cursor: Type.Optional(Id) }),
      response: Type.Object({ cases: Type.Array(QueuedCase), nextCursor: Nullable(Id) }),
    },
    count: {
      audience,
      summary: 'Count the open cases that match, and those of them that the caller has taken',
      params,
      query: Type.Omit(QueueFilter, ['view']),
      response: Type.Object({ waiting: Type.Integer(), mine: Type.Integer() }),
    },
  };
}

const [officers, agents] = [queueEndpoints('officer'), queueEndpoints('support')];

export const caseEndpoints = defineEndpoints({
  'GET /v1/staff/queues/:kind': officers.list,
  'GET /v1/staff/queues/:kind/counts': officers.count,
  'GET /v1/staff/desk/queues/:kind': agents.list,
  'GET /v1/staff/desk/queues/:kind/counts': agents.count,
});
