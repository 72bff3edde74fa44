import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NEARBY_REPORTS,
  MAX_REPORT_PHOTOS,
  REPORT_CATEGORIES,
  REPORT_OUTCOMES,
  REPORT_STATUSES,
} from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Exact, Id, Locale, Localised, Moment, Nullable, Plate, Text } from '../shapes.ts';
import { Case, CaseStep, CaseVersion, Note, QueueFilter } from './cases.ts';
import { StoredFile } from './files.ts';

const ReportCategory = Type.Enum(REPORT_CATEGORIES);
const ReportStatus = Type.Enum(REPORT_STATUSES);

const Point = Exact({
  latitude: Type.Number({ minimum: -90, maximum: 90 }),
  longitude: Type.Number({ minimum: -180, maximum: 180 }),
});

const ReportSummary = Type.Object({
  id: Id,
  reference: Type.String(),
  category: ReportCategory,
  status: ReportStatus,
  point: Point,
  description: Type.String(),
  madeAt: Moment,
  /** Only a violation has these two. */
  seenAt: Nullable(Moment),
  plate: Nullable(Plate),
  /** That of the latest step. */
  lastNote: Nullable(Localised),
});
export type ReportSummary = Static<typeof ReportSummary>;

const Report = Type.Object({
  ...ReportSummary.properties,
  photos: Type.Array(StoredFile),
  timeline: Type.Array(CaseStep(ReportStatus)),
});
export type Report = Static<typeof Report>;

const NearbyReport = Type.Object({
  ...ReportSummary.properties,
  version: CaseVersion,
  distanceMetres: Type.Number(),
});
export type NearbyReport = Static<typeof NearbyReport>;

const endpoints = defineEndpoints({
  'GET /v1/reports': {
    audience: 'user',
    summary: 'List the user’s reports a page at a time, newest first',
    query: Type.Object({ cursor: Type.Optional(Id) }),
    response: Type.Object({ reports: Type.Array(ReportSummary), nextCursor: Nullable(Id) }),
  },
  'GET /v1/reports/:id': {
    audience: 'user',
    summary: 'Read a report',
    params: ById,
    response: Report,
  },
  'PUT /v1/reports/:id': {
    audience: 'user',
    summary: 'Submit a report under a new random id; sending it again files it once',
    params: ById,
    body: Exact({
      category: ReportCategory,
      point: Point,
      description: Text(10 * MAX_DESCRIPTION_LENGTH),
      photoIds: Type.Array(Id, { maxItems: MAX_REPORT_PHOTOS }),
      madeAt: Moment,
      seenAt: Type.Optional(Moment),
      plate: Type.Optional(Plate),
    }),
    response: Report,
  },
  'POST /v1/reports/:id/reopen': {
    audience: 'user',
    summary: 'Say that a resolved report is not fixed',
    params: ById,
    response: Report,
  },

  'GET /v1/staff/reports/map': {
    audience: 'officer',
    summary: 'List where the open reports of a filtered queue are',
    query: QueueFilter,
    response: Type.Array(Type.Object({ id: Id, category: ReportCategory, point: Point })),
  },
  'GET /v1/staff/reports/export': {
    audience: 'officer',
    summary: 'Download a filtered queue as CSV',
    query: Type.Object({ ...QueueFilter.properties, locale: Locale }),
    downloads: true,
  },
  'GET /v1/staff/reports/:id': {
    audience: 'officer',
    summary: 'Open a report, with the open ones of its category nearby, nearest first',
    params: ById,
    response: Type.Object({ case: Case, report: Report, nearby: Type.Array(NearbyReport) }),
  },
  'GET /v1/staff/reports/:id/photos/:fileId': {
    audience: 'officer',
    summary: 'Download one of a report’s photos',
    params: Type.Object({ id: Id, fileId: Id }),
    downloads: true,
  },
  'POST /v1/staff/reports/:id/take': {
    audience: 'officer',
    summary: 'Take a report, from the queue or from a colleague, and set it in progress',
    params: ById,
    body: Exact({ version: CaseVersion }),
  },
  'POST /v1/staff/reports/:id/close': {
    audience: 'officer',
    summary: 'Resolve or reject a report, and any of those nearby with it: all of them or none',
    params: ById,
    body: Exact({
      version: CaseVersion,
      status: Type.Enum(REPORT_OUTCOMES),
      note: Note,
      nearby: Type.Array(Exact({ id: Id, version: CaseVersion }), { maxItems: MAX_NEARBY_REPORTS }),
    }),
  },
});

export const reports = {
  endpoints,
  refusals: {
    outsideCity: refusal(422, 'The place is outside the emirate'),
    descriptionRequired: refusal(422, 'This category needs a description'),
    descriptionTooLong: refusal<{ maxLength: number }>(422, 'The description is too long'),
    seenTooLongAgo: refusal<{ maxDays: number }>(422, 'The violation was seen too long ago'),
    notAPhoto: refusal(422, 'A report takes only photos'),
    tooManyReports: refusal<{ maxReports: number }>(429, 'There were too many reports in a day'),
    reportNotReopenable: refusal(409, 'The report cannot be reopened'),
  },
};
