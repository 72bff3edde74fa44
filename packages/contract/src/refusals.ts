import type { BookingStatus, Localised, StaffRole } from '@city/domain';

const refusal = <Params extends object | undefined = undefined>(status: number, title: string) =>
  ({ status, title }) as { status: number; title: string; params: Params };

/** Only the console meets these. */
const staffRefusals = {
  roleRequired: refusal<{ role: StaffRole }>(403, 'This needs another role'),
  wrongOrigin: refusal(403, 'The request did not come from the console'),
  invalidWorkEmail: refusal(422, 'That is not a mail address'),
  staffAlreadyAdded: refusal(409, 'That address is already on the staff'),
  lastAdministrator: refusal(409, 'There must be an administrator'),
  caseChanged: refusal(409, 'The case has changed since it was read'),
  reasonRequired: refusal(422, 'A reason is required'),
  exportTooLarge: refusal<{ maxRows: number }>(422, 'The export has too many rows'),
  invalidValidity: refusal(422, 'The permit cannot run for those days'),
  invalidPaidHours: refusal<{ from: string; to: string }>(
    422,
    'The hours overlap or run backwards',
  ),
  invalidException: refusal(422, 'An exception needs both names, and its days in order'),
  zoneNotScheduled: refusal<{ zoneId: string }>(422, 'That is not a zone with a schedule'),
  loadNotInDoubt: refusal(409, 'The load is not among those in doubt'),
  unknownPass: refusal(404, 'No booking has that code'),
  passSpent: refusal<{ status: Exclude<BookingStatus, 'booked'> }>(
    409,
    'The pass is no longer valid',
  ),
  passNotDueHere: refusal<{ centre: Localised; slot: string }>(
    409,
    'The pass is for another centre or day',
  ),
};
export type StaffRefusalCode = keyof typeof staffRefusals;

/** Every way in which the API says no. Clients translate the code and its parameters. */
export const refusals = {
  invalidRequest: refusal<{ detail: string }>(400, 'The request is not valid'),
  signInRequired: refusal(401, 'Sign in to continue'),
  machineKeyRequired: refusal(401, 'The machine key is missing, unknown or revoked'),
  notFound: refusal(404, 'There is no such record'),
  requestTooLarge: refusal(413, 'The request is too large'),
  tooManyAttempts: refusal<{ waitMinutes: number }>(429, 'There were too many wrong attempts'),
  updateRequired: refusal<{ updateUrl: string | null }>(426, 'This version of the app is too old'),
  tooManyRequests: refusal<{ waitSeconds: number }>(429, 'Too many requests'),
  serverFault: refusal(500, 'The server failed'),
  serviceUnavailable: refusal<{ service: string }>(503, 'An outside service is not answering'),

  returnUrlNotAllowed: refusal(400, 'The return address is not one of the app’s'),
  signInFailed: refusal(400, 'The sign-in could not be completed'),
  emiratesIdRequired: refusal(403, 'This service needs an account with an Emirates ID'),
  deletionMustWait: refusal(409, 'Money is in flight, or something paid for is still in use'),

  invalidPlate: refusal(422, 'That emirate issues no such plate'),
  nicknameTooLong: refusal<{ maxLength: number }>(422, 'The nickname is too long'),
  vehicleAlreadyAdded: refusal(409, 'The vehicle is already on the list'),
  tooManyVehicles: refusal<{ maxVehicles: number }>(409, 'The list of vehicles is full'),
  vehicleInUse: refusal(409, 'The vehicle is in use'),

  zoneNotFound: refusal<{ zoneId: string }>(404, 'There is no such zone'),
  stayTooLong: refusal<{ maxMinutes: number; availableMinutes: number }>(
    422,
    'The stay would pass the zone’s maximum',
  ),
  vehicleAlreadyParked: refusal<{ sessionId: string }>(409, 'The vehicle has an active session'),
  sessionNotActive: refusal(409, 'The session is over'),
  correctionClosed: refusal(409, 'The session can no longer be corrected'),
  correctionTooLong: refusal<{ maxMinutes: number }>(422, 'The stay does not fit in that zone'),
  correctionPriceDiffers: refusal<{ amountFils: number }>(422, 'The stay would have another price'),

  invalidTagId: refusal(422, 'A tag ID has ten digits'),
  invalidTollDetails: refusal(422, 'A toll account’s number has eight digits, and its PIN four'),
  fareCardRefused: refusal(422, 'The issuer does not accept the card'),
  wrongTollDetails: refusal(422, 'The operator does not recognise the number and PIN'),
  accountAlreadyLinked: refusal(409, 'Another account of that kind is linked'),
  invalidRechargeAmount: refusal(422, 'Recharges run from AED 20 to 500 in steps of 10'),
  balanceCapReached: refusal<{ capFils: number; availableFils: number }>(
    422,
    'The card’s balance would pass its cap',
  ),
  loadPending: refusal(409, 'A recharge is still under way'),
  loadInDoubt: refusal(409, 'Only a tap can tell whether the load was written'),
  loadRefused: refusal(409, 'The issuer refused the load, and it is being refunded'),
  wrongCard: refusal<{ linked: string; tapped: string }>(409, 'That is not the linked card'),
  tapInterrupted: refusal(409, 'The exchange with the card broke off'),
  tapTakenOver: refusal(409, 'A later tap has taken over'),

  priceChanged: refusal<{ amountFils: number }>(409, 'The price has changed'),
  nothingToPay: refusal(409, 'The order costs nothing'),
  paymentPending: refusal<{ purchaseId: string }>(409, 'An earlier payment is still pending'),
  idempotencyKeyReused: refusal(422, 'The idempotency key belongs to a different order'),
  idempotencyKeyClosed: refusal(409, 'The key was closed before this request arrived'),
  notRefundable: refusal(409, 'The purchase cannot be refunded'),

  invalidEmail: refusal(422, 'Mail cannot be sent to that address'),
  wrongCode: refusal(422, 'That is not the code'),
  codeExpired: refusal(410, 'The code has expired, or was tried too often'),

  fileTooLarge: refusal<{ maxMegabytes: number }>(413, 'The file is too large'),
  imageTooLarge: refusal<{ maxMegapixels: number }>(413, 'The image has too many pixels'),
  unsupportedFile: refusal<{ detectedType: string | null }>(
    415,
    'The file is not a PDF, JPEG, PNG, WebP or HEIC',
  ),
  damagedImage: refusal(422, 'The image cannot be decoded'),
  tooManyUploads: refusal(429, 'Too many uploads are unused'),
  fileMissing: refusal(404, 'A file to attach is not stored'),

  notEligible: refusal(403, 'The registry does not list the user as eligible'),
  permitIncomplete: refusal(422, 'The application lacks a vehicle, a zone or documents'),
  permitAlreadySubmitted: refusal(409, 'The permit is no longer a draft'),
  permitAlreadyHeld: refusal(409, 'The vehicle has this permit, or an application for it'),
  permitNotCancellable: refusal(409, 'The permit cannot be cancelled as it now stands'),
  permitRenewalNotOpen: refusal(409, 'The permit is not open for renewal'),
  tooManyDrafts: refusal<{ maxDrafts: number }>(409, 'There are too many drafts'),

  eyeTestRequired: refusal(409, 'The eye test is missing or has expired'),
  noLicence: refusal(404, 'The registry has no licence for the user'),
  renewalTooEarly: refusal<{ opensOn: string }>(409, 'The licence is not yet open for renewal'),
  finesUnpaid: refusal<{ finesFils: number }>(409, 'There are unpaid fines'),
  roadTestRequired: refusal(409, 'The licence expired too long ago'),
  renewalInProgress: refusal(409, 'A renewal is already in progress'),
  registryUnavailable: refusal(503, 'The licence registry is not answering'),
  invalidAddress: refusal(422, 'The address is too short or too long'),
  invalidMobile: refusal(422, 'That is not a UAE mobile number'),

  slotNotOffered: refusal(422, 'The centre has no such slot in the next 30 days'),
  slotTaken: refusal(409, 'The slot is full'),
  testAlreadyBooked: refusal<{ bookingId: string }>(409, 'The vehicle has a coming booking'),
  cancellationClosed: refusal(409, 'A booking can be cancelled only up to 24 hours before it'),

  outsideCity: refusal(422, 'The place is outside the emirate'),
  descriptionRequired: refusal(422, 'This category needs a description'),
  descriptionTooLong: refusal<{ maxLength: number }>(422, 'The description is too long'),
  seenTooLongAgo: refusal<{ maxDays: number }>(422, 'The violation was seen too long ago'),
  notAPhoto: refusal(422, 'A report takes only photos'),
  tooManyReports: refusal<{ maxReports: number }>(429, 'There were too many reports in a day'),
  reportNotReopenable: refusal(409, 'The report cannot be reopened'),

  ...staffRefusals,
};

export type RefusalCode = keyof typeof refusals;
export type RefusalParams<Code extends RefusalCode> = (typeof refusals)[Code]['params'];

/** An RFC 9457 problem, extended with `code` and `params`. */
export type Problem<Code extends RefusalCode = RefusalCode> = {
  [C in Code]: { type: string; title: string; status: number; code: C; params: RefusalParams<C> };
}[Code];
