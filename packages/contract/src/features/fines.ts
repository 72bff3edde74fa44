import {
  DISPUTE_GROUNDS,
  DISPUTE_OUTCOMES,
  DISPUTE_STATUSES,
  EVIDENCE_KINDS,
  FINE_STATUSES,
  MAX_DISPUTE_FILES,
  OFFENCES,
  REFERRAL_GROUNDS,
} from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Exact, Fils, Id, Localised, Moment, Nullable, Plate, Text } from '../shapes.ts';
import { Case, CaseStep, CaseVersion, Note } from './cases.ts';
import { PlateCheck } from './enforcement.ts';
import { StoredFile } from './files.ts';

const charge = {
  number: Type.String(),
  description: Localised,
  plate: Plate,
  issuedAt: Moment,
  amountFils: Fils,
  /** What paying adds, such as the knowledge and innovation fees. */
  feesFils: Fils,
};

const FineDetails = Type.Object({
  ...charge,
  offence: Type.Enum(OFFENCES),
  /** Who issued it, and so who judges an objection. */
  issuer: Type.Object({ name: Localised, phone: Type.String() }),
  place: Localised,
  point: Nullable(Type.Object({ latitude: Type.Number(), longitude: Type.Number() })),
  zoneId: Nullable(Type.String()),
  /** Our plate check, if the fine was issued from one. */
  checkReference: Nullable(Type.String()),
  hasPhoto: Type.Boolean(),
  blackPoints: Type.Integer(),
});
export type FineDetails = Static<typeof FineDetails>;

export const RegisteredFine = Type.Object({
  ...FineDetails.properties,
  status: Type.Enum(['unpaid', 'paid', 'cancelled']),
  /** The place of its latest change among the changes to all fines. */
  revision: Type.Integer({ minimum: 1 }),
});
export type RegisteredFine = Static<typeof RegisteredFine>;

/** A record of ours that covers the moment of a fine. */
const FineEvidence = Type.Object({
  kind: Type.Enum(EVIDENCE_KINDS),
  id: Nullable(Type.String()),
  from: Nullable(Moment),
  until: Nullable(Moment),
  recordedAt: Nullable(Moment),
});
export type FineEvidence = Static<typeof FineEvidence>;

const NearbySession = Type.Object({
  id: Id,
  zoneId: Type.String(),
  plate: Plate,
  from: Moment,
  until: Moment,
});
export type NearbySession = Static<typeof NearbySession>;

const Dispute = Type.Object({
  id: Id,
  reference: Type.String(),
  status: Type.Enum(DISPUTE_STATUSES),
  /** False where we referred the fine to an officer ourselves. */
  isOwn: Type.Boolean(),
  ground: Type.Enum([...DISPUTE_GROUNDS, ...REFERRAL_GROUNDS]),
  explanation: Type.String(),
  files: Type.Array(StoredFile),
  sessions: Type.Array(NearbySession),
  timeline: Type.Array(CaseStep(Type.Enum(DISPUTE_STATUSES))),
});
export type Dispute = Static<typeof Dispute>;

const Fine = Type.Object({
  id: Id,
  ...FineDetails.properties,
  status: Type.Enum(FINE_STATUSES),
  /** Given where we, and not the issuer, cancelled it. */
  cancelReason: Nullable(Localised),
  cancelledAt: Nullable(Moment),
  /** If so, it is the issuer who returns the money on a cancellation. */
  wasPaidElsewhere: Type.Boolean(),
  /** The oldest first. */
  disputes: Type.Array(Dispute),
});
export type Fine = Static<typeof Fine>;

const product = Type.Literal('fine');

const endpoints = defineEndpoints({
  'GET /v1/fines': {
    audience: 'user',
    summary: 'List the user’s fines from the registry, or our copy while that is not answering',
    response: Type.Object({
      fines: Type.Array(Fine),
      /** When the copy was made. Null if the registry has just answered. */
      savedAt: Nullable(Moment),
    }),
  },
  'GET /v1/fines/:id/photo': {
    audience: 'user',
    summary: 'Download the photo that was taken with a fine',
    params: ById,
    downloads: true,
  },
  'GET /v1/fines/:id/sessions': {
    audience: 'user',
    summary: 'List the user’s own parking that a dispute of this fine would attach',
    params: ById,
    response: Type.Array(NearbySession),
  },
  'POST /v1/fines/:id/dispute': {
    audience: 'user',
    summary: 'Dispute a parking fine; sending the same again changes nothing',
    params: ById,
    body: Exact({
      ground: Type.Enum(DISPUTE_GROUNDS),
      explanation: Text(5000),
      fileIds: Type.Array(Id, { maxItems: MAX_DISPUTE_FILES }),
    }),
    response: Fine,
  },
  'POST /v1/fines/webhook': {
    audience: 'public',
    summary: 'The registry’s hint that fines have changed; they are then fetched from it',
  },
  'GET /v1/staff/disputes/:id': {
    audience: 'officer',
    summary: 'Open a dispute, with its fine, the plate check and our own evidence',
    params: ById,
    response: Type.Object({
      case: Case,
      dispute: Dispute,
      fine: Fine,
      check: Nullable(PlateCheck),
      evidence: Type.Array(FineEvidence),
    }),
  },
  'GET /v1/staff/disputes/:id/photo': {
    audience: 'officer',
    summary: 'Download the photo that was taken with a disputed fine',
    params: ById,
    downloads: true,
  },
  'GET /v1/staff/disputes/:id/files/:fileId': {
    audience: 'officer',
    summary: 'Download a file that the driver attached',
    params: Type.Object({ id: Id, fileId: Id }),
    downloads: true,
  },
  'POST /v1/staff/disputes/:id/take': {
    audience: 'officer',
    summary: 'Take a dispute for review',
    params: ById,
    body: Exact({ version: CaseVersion }),
  },
  'POST /v1/staff/disputes/:id/close': {
    audience: 'officer',
    summary: 'Uphold a dispute, which cancels and refunds its fine, or reject it',
    params: ById,
    body: Exact({ version: CaseVersion, status: Type.Enum(DISPUTE_OUTCOMES), note: Note }),
  },
});

export const fines = {
  endpoints,
  products: [{ order: Exact({ product, fineId: Id }), item: Type.Object({ product, ...charge }) }],
  home: { unpaidFines: Type.Array(Type.Object({ id: Id, plate: Plate, totalFils: Fils })) },
  overview: { wrongFinesCancelled: Type.Object({ lastWeek: Type.Integer() }) },
  refusals: {
    fineAlreadyPaid: refusal(409, 'The fine has been paid'),
    fineCancelled: refusal(409, 'The fine has been cancelled'),
    notOursToJudge: refusal(409, 'Another authority issued the fine'),
    alreadyDisputed: refusal(409, 'The fine has been disputed already'),
    explanationRequired: refusal(422, 'This ground needs an explanation'),
  },
};
