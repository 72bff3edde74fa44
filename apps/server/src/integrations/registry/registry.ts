import type { RegisteredVehicle } from '@city/contract';

export interface Person {
  dateOfBirth: string;
  determination: boolean;
  seniorCitizen: boolean;
}

/** The government's records of people and their vehicles, by Emirates ID. */
export interface Registry {
  findPerson(emiratesId: string): Promise<Person | undefined>;
  listVehicles(emiratesId: string): Promise<RegisteredVehicle[]>;
}
