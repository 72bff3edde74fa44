import { REQUEST_LIMITS, REQUEST_STATUSES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Exact, Id, Localised, Moment, Nullable, Text } from '../shapes.ts';
import { Case, CaseVersion } from './cases.ts';
import { StoredFile } from './files.ts';
import { deskEndpoints } from './help-desk.ts';

/** One of the user's records, and what we hold about it, in sentences. */
const RecordAccount = Type.Object({
  id: Id,
  title: Localised,
  link: Type.String(),
  findings: Type.Array(Localised),
});
export type RecordAccount = Static<typeof RecordAccount>;

const HelpAnswer = Type.Object({
  question: Localised,
  answer: Localised,
  action: Localised,
  link: Type.String(),
});
export type HelpAnswer = Static<typeof HelpAnswer>;

const RequestSummary = Type.Object({
  id: Id,
  reference: Type.String(),
  status: Type.Enum(REQUEST_STATUSES),
  openedAt: Moment,
  /** As it stood when the request was made. */
  about: Nullable(RecordAccount),
});
export type RequestSummary = Static<typeof RequestSummary>;

const HelpRequest = Type.Object({
  ...RequestSummary.properties,
  files: Type.Array(StoredFile),
  messages: Type.Array(
    Type.Object({ id: Id, at: Moment, isFromStaff: Type.Boolean(), text: Type.String() }),
  ),
});
export type HelpRequest = Static<typeof HelpRequest>;

/** Longer than a message may be, so that the refusal can name the limit. */
const text = Text(5 * REQUEST_LIMITS.messageLength);

const endpoints = defineEndpoints({
  'GET /v1/help': {
    audience: 'user',
    summary: 'Read the helpline’s number and the answers to common questions',
    response: Type.Object({ helpline: Type.String(), answers: Type.Array(HelpAnswer) }),
  },
  'GET /v1/help/records/:id': {
    audience: 'user',
    summary: 'Say what we hold about a payment, or about anything that one can buy',
    params: ById,
    response: RecordAccount,
  },
  'GET /v1/help/requests': {
    audience: 'user',
    summary: 'List the user’s requests, newest first, a page at a time',
    query: Type.Object({ cursor: Type.Optional(Id) }),
    response: Type.Object({ requests: Type.Array(RequestSummary), nextCursor: Nullable(Id) }),
  },
  'PUT /v1/help/requests/:id': {
    audience: 'user',
    summary: 'Write to support, under an id that the app chooses; repeating it changes nothing',
    params: ById,
    body: Exact({
      text,
      recordId: Type.Optional(Id),
      fileIds: Type.Array(Id, { maxItems: REQUEST_LIMITS.files }),
    }),
    response: HelpRequest,
  },
  'GET /v1/help/requests/:id': {
    audience: 'user',
    summary: 'Read a request and its thread',
    params: ById,
    response: HelpRequest,
  },
  'POST /v1/help/requests/:id/messages': {
    audience: 'user',
    summary: 'Add to a request, which reopens one that was answered',
    params: ById,
    body: Exact({ messageId: Id, text }),
    response: HelpRequest,
  },

  'GET /v1/staff/requests/:id': {
    audience: 'support',
    summary: 'Open a request; the opening is audited',
    params: ById,
    response: Type.Object({ case: Case, userId: Id, request: HelpRequest }),
  },
  'GET /v1/staff/requests/:id/files/:fileId': {
    audience: 'support',
    summary: 'Fetch one of a request’s files; the opening is audited',
    params: Type.Object({ id: Id, fileId: Id }),
    downloads: true,
  },
  'POST /v1/staff/requests/:id/take': {
    audience: 'support',
    summary: 'Take a request from the queue, or from a colleague',
    params: ById,
    body: Exact({ version: CaseVersion }),
  },
  'POST /v1/staff/requests/:id/reply': {
    audience: 'support',
    summary: 'Reply to a request, and close it or keep it',
    params: ById,
    body: Exact({
      version: CaseVersion,
      messageId: Type.Optional(Id),
      text,
      isFinal: Type.Boolean(),
    }),
  },
});

export const help = {
  endpoints: { ...endpoints, ...deskEndpoints },
  refusals: {
    messageUnfit: refusal<{ maxLength: number }>(422, 'The message is empty or too long'),
    tooManyHelpRequests: refusal<{ maxRequests: number }>(
      429,
      'Too many requests were made in 24 hours',
    ),
    threadFull: refusal(409, 'The request has as many messages as it can take'),
  },
  staffRefusals: {
    overRefundLimit: refusal<{ allowedFils: number }>(
      422,
      'The refund is more than this agent may make',
    ),
    ownRefundRequest: refusal(403, 'A refund is approved by someone other than who asked for it'),
    refundAlreadyPassed: refusal(409, 'Another refund of this payment is waiting for finance'),
  },
};
