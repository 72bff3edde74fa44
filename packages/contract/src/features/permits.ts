import { MAX_PERMIT_DOCUMENTS, PERMIT_STATUSES, PERMIT_TYPES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Day, Exact, Fils, Id, Moment, Nullable, Plate, Text } from '../shapes.ts';
import { Case, CaseStep, CaseVersion, Note } from './cases.ts';
import { StoredFile } from './files.ts';
import { TypedZoneCode, ZoneSummary } from './zones.ts';

const PermitType = Type.Enum(PERMIT_TYPES);
const PermitStatus = Type.Enum(PERMIT_STATUSES);

/** The draft's type, vehicle id and zone as the user saw them, joined by commas. */
const shown = Type.Optional(Text(100));

const PermitOrder = Exact({ product: Type.Literal('permit'), permitId: Id, shown });

const PermitItem = Type.Object({
  product: Type.Literal('permit'),
  type: PermitType,
  plate: Plate,
  zone: ZoneSummary,
  termMonths: Type.Integer(),
});

export const PermitSummary = Type.Object({
  id: Id,
  type: PermitType,
  status: PermitStatus,
  /** Only a draft lacks a reference, a plate or a zone. */
  reference: Nullable(Type.String()),
  plate: Nullable(Plate),
  zone: Nullable(ZoneSummary),
  validFrom: Nullable(Day),
  validTo: Nullable(Day),
  /** Its real last day, if its renewal was undecided at `validTo`. While that lasts, it is today. */
  extendedTo: Nullable(Day),
  awaitsRenewal: Type.Boolean(),
  /** The vehicle in use, which bears `plate`. */
  vehicleId: Nullable(Id),
  /** The permit that follows this one, once it has been applied for. */
  renewalId: Nullable(Id),
});
export type PermitSummary = Static<typeof PermitSummary>;

const Permit = Type.Object({
  ...PermitSummary.properties,
  /** A concession's other vehicles. None is covered until the holder switches to it. */
  spareVehicleIds: Type.Array(Id),
  /** Set on a renewal: the day after the permit that it follows. */
  renewalStartsOn: Nullable(Day),
  /** As it stood at submission. */
  termMonths: Nullable(Type.Integer()),
  fee: Nullable(
    Type.Object({ amountFils: Fils, state: Type.Enum(['paid', 'refunding', 'refunded']) }),
  ),
  documents: Type.Array(StoredFile),
  timeline: Type.Array(CaseStep(PermitStatus)),
});
export type Permit = Static<typeof Permit>;

const PermitOffer = Type.Object({
  type: PermitType,
  feeFils: Fils,
  termMonths: Type.Integer(),
  /** Null when the registry could not be asked. */
  isEligible: Nullable(Type.Boolean()),
});
export type PermitOffer = Static<typeof PermitOffer>;

const endpoints = defineEndpoints({
  'GET /v1/permits': {
    audience: 'user',
    summary: 'List the user’s permits and drafts, newest first',
    response: Type.Array(PermitSummary),
  },
  'GET /v1/permits/offers': {
    audience: 'user',
    summary: 'Read each type’s terms and, from the registry, whether the user may have it',
    query: Type.Object({ draftType: Type.Optional(PermitType) }),
    response: Type.Object({
      offers: Type.Array(PermitOffer),
      /** The latest application that was left unfinished, renewals and other types than `draftType` aside. */
      draft: Nullable(Permit),
      /** Those that the registry confirms as the user's. */
      ownPlates: Type.Array(Plate),
      /** To fill in as a concession's preferred zone. */
      usualZone: Nullable(ZoneSummary),
    }),
  },
  'GET /v1/permits/:id': {
    audience: 'user',
    summary: 'Read a permit',
    params: ById,
    response: Permit,
  },
  'PUT /v1/permits/:id': {
    audience: 'user',
    summary: 'Save a draft, the first time under a new random id',
    params: ById,
    body: Exact({
      type: PermitType,
      vehicleId: Nullable(Id),
      zoneId: Nullable(TypedZoneCode),
      documentIds: Type.Array(Id, { maxItems: MAX_PERMIT_DOCUMENTS }),
    }),
  },
  'DELETE /v1/permits/:id': { audience: 'user', summary: 'Discard a draft', params: ById },
  'POST /v1/permits/:id/submit': {
    audience: 'user',
    summary: 'Submit a draft that has no fee; one with a fee is submitted by buying it',
    params: ById,
    query: Type.Object({ shown }),
    response: Permit,
  },
  'POST /v1/permits/:id/cancel': {
    audience: 'user',
    summary: 'Cancel a submitted permit, refunding its fee, or an approved or active one',
    params: ById,
    body: Exact({ status: Type.Enum(PERMIT_STATUSES, { description: 'As the user last saw it' }) }),
    response: Permit,
  },
  'POST /v1/permits/:id/copy': {
    audience: 'user',
    summary:
      'Make a filled-in draft that renews this permit, or applies again for one that is over',
    params: ById,
    response: Permit,
  },

  'PUT /v1/permits/:id/vehicle': {
    audience: 'user',
    summary: 'Cover this vehicle from now on, in place of the one in use',
    params: ById,
    body: Exact({ vehicleId: Id }),
  },
  'PATCH /v1/permits/:id/spare-vehicles': {
    audience: 'user',
    summary: 'List a vehicle on a senior or determination permit, or take it off',
    params: ById,
    body: Exact({ vehicleId: Id, isListed: Type.Boolean() }),
  },
  'GET /v1/staff/permits/renewals': {
    audience: 'officer',
    summary: 'List the undecided renewals, from the one whose permit ends soonest',
    response: Type.Array(Type.Object({ id: Id, reference: Type.String(), dueOn: Day })),
  },
  'GET /v1/staff/permits/:id': {
    audience: 'officer',
    summary: 'Open an application',
    params: ById,
    response: Type.Object({
      case: Case,
      permit: Permit,
      nationalId: Nullable(Type.String()),
      /** The registry confirmed the flag and the ownership at submission, so no document was asked for. */
      wasConfirmed: Type.Boolean(),
      /** The permit that this one renews. */
      renews: Nullable(PermitSummary),
      /** The latest vehicles that it covered before the present one. */
      formerVehicles: Type.Array(Type.Object({ plate: Plate, until: Moment })),
    }),
  },
  'GET /v1/staff/permits/:id/registry': {
    audience: 'officer',
    summary: 'Ask the registry whether the applicant is eligible and owns the vehicle',
    params: ById,
    response: Type.Object({ isEligible: Type.Boolean(), ownsVehicle: Type.Boolean() }),
  },
  'GET /v1/staff/permits/:id/documents/:fileId': {
    audience: 'officer',
    summary: 'Download one of an application’s documents',
    params: Type.Object({ id: Id, fileId: Id }),
    downloads: true,
  },
  'POST /v1/staff/permits/:id/take': {
    audience: 'officer',
    summary: 'Take an application for review, from the queue or from a colleague',
    params: ById,
    body: Exact({ version: CaseVersion }),
  },
  'POST /v1/staff/permits/:id/approve': {
    audience: 'officer',
    summary: 'Approve an application for these days, both included',
    params: ById,
    body: Exact({ version: CaseVersion, validFrom: Day, validTo: Day }),
  },
  'POST /v1/staff/permits/:id/reject': {
    audience: 'officer',
    summary: 'Reject an application and refund its fee',
    params: ById,
    body: Exact({ version: CaseVersion, reason: Note }),
  },
});

export const permits = {
  endpoints,
  products: [{ order: PermitOrder, item: PermitItem }],
  home: {
    /** Those applied for or granted, and not over. */
    permits: Type.Array(PermitSummary),
  },
  refusals: {
    notEligible: refusal(403, 'The registry does not list the user as eligible'),
    permitIncomplete: refusal(422, 'The application lacks a vehicle, a zone or documents'),
    permitAlreadySubmitted: refusal(409, 'The permit is no longer a draft'),
    permitAlreadyHeld: refusal(409, 'The vehicle has this cover, or an application for it'),
    permitFollowsHolder: refusal(409, 'The user has this permit, and can list the vehicle on it'),
    permitNotOffered: refusal(409, 'No fee has been set for this type'),
    permitDraftChanged: refusal(409, 'The draft is not as the user saw it'),
    permitNotGranted: refusal(409, 'Only an approved or active permit can change its vehicles'),
    tooManyPermitVehicles: refusal<{ maxVehicles: number }>(
      409,
      'The permit can list no more vehicles',
    ),
    vehicleNotOwned: refusal(403, 'The registry does not list the vehicle as the user’s'),
    permitNotCancellable: refusal(409, 'The permit cannot be cancelled as it now stands'),
    permitRenewalNotOpen: refusal(409, 'The permit is not open for renewal'),
    tooManyDrafts: refusal<{ maxDrafts: number }>(409, 'There are too many drafts'),
    tooManyApplications: refusal<{ maxApplications: number }>(
      429,
      'There were too many applications in a day',
    ),
  },
  staffRefusals: {
    invalidValidity: refusal(422, 'The permit cannot run for those days'),
    permitZoneRetired: refusal(409, 'The zone is retired, so the application has been rejected'),
  },
};
