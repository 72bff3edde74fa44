import type { Localised, StaffRole } from '@city/domain';
import { refusal } from './define-endpoints.ts';
import { services } from './services.ts';

/** Only the console meets these. */
const staffRefusals = {
  refundTooLarge: refusal<{ leftFils: number }>(422, 'That is more than is left of the payment'),
  notRefundableInPart: refusal(409, 'This purchase cannot be refunded in part'),
  refundedMeanwhile: refusal<{ leftFils: number }>(
    409,
    'A refund has been made since this was read',
  ),
  roleRequired: refusal<{ role: StaffRole }>(403, 'This needs another role'),
  wrongOrigin: refusal(403, 'The request did not come from the console'),
  invalidWorkEmail: refusal(422, 'That is not a mail address'),
  staffAlreadyAdded: refusal(409, 'That address is already on the staff'),
  lastAdministrator: refusal(409, 'There must be an administrator'),
  caseChanged: refusal(409, 'The case has changed since it was read'),
  recordChanged: refusal<{ current: Localised | null }>(
    409,
    'The record has changed since it was read',
  ),
  confirmationRequired: refusal(
    409,
    'The import changes what is already sold, and must be confirmed',
  ),
  reasonRequired: refusal(422, 'A reason is required'),
  exportTooLarge: refusal<{ maxRows: number }>(422, 'The export has too many rows'),
  ...services.staffRefusals,
};
export type StaffRefusalCode = keyof typeof staffRefusals;

/** Every way in which the API says no. Clients translate the code and its parameters. */
export const refusals = {
  invalidRequest: refusal<{ detail: string }>(400, 'The request is not valid'),
  signInRequired: refusal(401, 'Sign in to continue'),
  machineKeyRequired: refusal(
    401,
    'The machine key is missing, unknown, revoked or for another job',
  ),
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

  priceChanged: refusal<{ amountFils: number }>(409, 'The price has changed'),
  nothingToPay: refusal(409, 'The order costs nothing'),
  paymentPending: refusal<{ purchaseId: string }>(409, 'An earlier payment is still pending'),
  idempotencyKeyReused: refusal(422, 'The idempotency key belongs to a different order'),
  idempotencyKeyClosed: refusal(409, 'The key was closed before this request arrived'),
  tooManyDeclines: refusal<{ waitSeconds: number }>(429, 'Too many payments were declined'),
  statementTooLong: refusal<{ maxRows: number }>(422, 'There are too many payments for one PDF'),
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
  damagedPdf: refusal(422, 'The PDF is cut short or cannot be opened'),
  lockedPdf: refusal(422, 'The PDF needs a password'),
  tooManyUploads: refusal(429, 'Too many uploads are unused'),
  fileMissing: refusal(404, 'A file to attach is not stored'),

  ...services.refusals,
  ...staffRefusals,
};

export type RefusalCode = keyof typeof refusals;
export type RefusalParams<Code extends RefusalCode> = (typeof refusals)[Code]['params'];

/** An RFC 9457 problem, extended with `code` and `params`. */
export type Problem<Code extends RefusalCode = RefusalCode> = {
  [C in Code]: { type: string; title: string; status: number; code: C; params: RefusalParams<C> };
}[Code];
