import type { Routes } from '../../platform/http/routes.ts';
import { openAttachment, openCase } from '../cases/index.ts';
import { readFees } from '../fees/index.ts';
import type { HelpContext } from './context.ts';
import { decideRefund, listWaitingRefunds, refundAsAgent } from './desk/agent-refunds.ts';
import { askAboutCover } from './desk/ask-about-cover.ts';
import { readTimeline } from './desk/read-timeline.ts';
import { searchDesk } from './desk/search-desk.ts';
import { explainRecord } from './explain-record.ts';
import { replyToRequest, takeRequest } from './requests/answer-request.ts';
import { listRequests, readRequest } from './requests/read-requests.ts';
import { addMessage, submitRequest } from './requests/write-request.ts';

export function routes(context: HelpContext): Partial<Routes> {
  const { db, settings, helpAnswers } = context;
  return {
    'GET /v1/help': async () => {
      const fees = await readFees(db);
      return {
        helpline: settings.HELPLINE_NUMBER,
        answers: Object.values(helpAnswers).map((answer) => answer(fees)),
      };
    },
    'GET /v1/help/records/:id': ({ userId, params: { id } }) =>
      explainRecord(context, { userId, id }),
    'GET /v1/help/requests': ({ userId, query }) => listRequests(db, userId, query.cursor),
    'PUT /v1/help/requests/:id': ({ userId, params: { id }, body }) =>
      submitRequest(context, { userId, id }, body),
    'GET /v1/help/requests/:id': ({ userId, params: { id } }) => readRequest(db, { userId, id }),
    'POST /v1/help/requests/:id/messages': ({ userId, params: { id }, body }) =>
      addMessage(context, { userId, id }, body),

    'GET /v1/staff/requests/:id': async ({ staffId, params: { id } }) => {
      const opened = await openCase(context, 'request', { id, staffId });
      return { ...opened, request: await readRequest(db, { userId: opened.userId, id }) };
    },
    'GET /v1/staff/requests/:id/files/:fileId': ({ staffId, params }) =>
      openAttachment(context, 'request', { ...params, staffId }),
    'POST /v1/staff/requests/:id/take': ({ staffId, params: { id }, body }) =>
      takeRequest(context, { ...body, id, staffId }),
    'POST /v1/staff/requests/:id/reply': ({ staffId, params: { id }, body }) =>
      replyToRequest(context, { ...body, id, staffId }),

    'POST /v1/staff/desk/searches': ({ staffId, body }) => searchDesk(context, staffId, body.text),
    'GET /v1/staff/desk/timelines/:subject': ({ staffId, params, query }) =>
      readTimeline(context, staffId, params.subject, query),
    'POST /v1/staff/desk/cover': ({ staffId, body }) => askAboutCover(context, staffId, body),
    'POST /v1/staff/desk/refunds': ({ staffId, body }) => refundAsAgent(context, staffId, body),
    'GET /v1/staff/desk/refunds/waiting': ({ staffId }) => listWaitingRefunds(db, staffId),
    'POST /v1/staff/desk/refunds/:id/decision': ({ staffId, params, body }) =>
      decideRefund(context, staffId, params.id, body),
  };
}
