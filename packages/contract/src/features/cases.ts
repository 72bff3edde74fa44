import { CASE_KINDS, MAX_NOTE_LENGTH, QUEUE_VIEWS } from '@city/domain';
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

const ByKind = Type.Object({ kind: Type.Enum(CASE_KINDS) });

export const caseEndpoints = defineEndpoints({
  'GET /v1/staff/queues/:kind': {
    audience: 'officer',
    summary: 'List cases a page at a time: open ones oldest first, the rest newest first',
    params: ByKind,
    query: Type.Object({ ...QueueFilter.properties, cursor: Type.Optional(Id) }),
    response: Type.Object({ cases: Type.Array(QueuedCase), nextCursor: Nullable(Id) }),
  },
  'GET /v1/staff/queues/:kind/counts': {
    audience: 'officer',
    summary: 'Count the open cases, and those that the caller has taken',
    params: ByKind,
    response: Type.Object({ waiting: Type.Integer(), mine: Type.Integer() }),
  },
});
