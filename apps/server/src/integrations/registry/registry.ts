import type { Delivery, RegisteredLicence, RegisteredVehicle } from '@city/contract';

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

type RenewalAnswer =
  { state: 'renewed'; licence: RegisteredLicence } | { state: 'waiting' | 'refused' };

/** The government's records of people, their licences and their vehicles, by Emirates ID. */
export interface Registry {
  findPerson(emiratesId: string): Promise<Person | undefined>;
  listVehicles(emiratesId: string): Promise<RegisteredVehicle[]>;
  findLicence(emiratesId: string): Promise<RegisteredLicence | null>;
  /** Sending the same id again renews nothing more, and gives the same decision. */
  renewLicence(id: string, request: RenewalRequest): Promise<RenewalAnswer>;
  /** Has the id refused for good, even one not seen yet, unless that is too late. It says which. */
  voidRenewal(id: string): Promise<RenewalAnswer>;
}
