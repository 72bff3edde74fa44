import type {
  Delivery,
  RegisteredFine,
  RegisteredLicence,
  RegisteredVehicle,
  Registration,
} from '@city/contract';
import type { Localised, Plate } from '@city/domain';

export interface Person {
  dateOfBirth: string;
  determination: boolean;
  seniorCitizen: boolean;
}

export interface RenewalRequest {
  emiratesId: string;
  /** The day whose fee and term the buyer was shown. */
  appliedOn: string;
  /** The registry's own fees, without the delivery. */
  paidFils: number;
  delivery: Delivery;
}

export interface FinePayment {
  number: string;
  /** The fine with its fees. */
  paidFils: number;
}

type Answer<Done> = Promise<Done | { state: 'waiting' | 'refused' }>;
type LicenceAnswer = Answer<{ state: 'renewed'; licence: RegisteredLicence }>;
type RegistrationAnswer = Answer<{ state: 'renewed'; registration: Registration }>;
type PaymentAnswer = Answer<{ state: 'paid'; fine: RegisteredFine }>;

/**
 * The government's records of people, their licences, vehicles and fines, by Emirates ID.
 *
 * What is paid for goes under an id of ours. Sending an id again does nothing more, and gives the
 * same decision. Voiding has it refused for good, even if not seen yet, unless that is too late.
 */
export interface Registry {
  findPerson(emiratesId: string): Promise<Person | undefined>;
  listVehicles(emiratesId: string): Promise<RegisteredVehicle[]>;

  findLicence(emiratesId: string): Promise<RegisteredLicence | null>;
  renewLicence(id: string, request: RenewalRequest): LicenceAnswer;
  voidLicenceRenewal(id: string): LicenceAnswer;

  listRegistrations(emiratesId: string): Promise<Registration[]>;
  renewRegistration(id: string, request: RenewalRequest & { plate: Plate }): RegistrationAnswer;
  voidRegistrationRenewal(id: string): RegistrationAnswer;

  listFines(emiratesId: string): Promise<RegisteredFine[]>;
  /** A page of everyone's fines that have changed since a revision, in order. It names no owner. */
  listChangedFines(afterRevision: number): Promise<RegisteredFine[]>;
  /** A JPEG. */
  findFinePhoto(number: string): Promise<Buffer | undefined>;
  payFine(id: string, payment: FinePayment): PaymentAnswer;
  voidFinePayment(id: string): PaymentAnswer;
  cancelFine(
    number: string,
    reason: Localised,
  ): Answer<{ state: 'cancelled'; fine: RegisteredFine }>;
}
