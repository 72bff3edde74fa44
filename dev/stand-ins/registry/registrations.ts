import type { Registration } from '@city/contract';
import {
  addDays,
  dubaiDate,
  isSamePlate,
  lastDayOfTerm,
  plateKey,
  unmetConditions,
  type Plate,
} from '@city/domain';
import type { RenewalRequest } from '../../../apps/server/src/integrations/registry/index.ts';
import type { OwnedVehicle, Person } from '../people.ts';
import type { StandInContext } from '../stand-in.ts';
import { createDecisions } from './decisions.ts';
import type { Fines } from './fines.ts';
import { monthsLate } from './months.ts';

/** With the knowledge and innovation fees. */
const FEE_FILS = 37_000;
const MONTHLY_LATE_FEE_FILS = 3500;
const WINDOW_DAYS = 30;
const GRACE_DAYS = 30;
const TEST_VALID_DAYS = 30;

/** What has happened to a vehicle since it was made up. */
interface History {
  expiry?: string;
  testPassedOn?: string;
  isUninsured?: boolean;
}

export type RegistrationRequest = RenewalRequest & { plate: Plate };

/** The registry's vehicles, under Dubai's published rules for renewal. */
export function createRegistrations({ clock, store }: StandInContext, fines: Fines) {
  const histories = store.collection<History>('registrations');
  const renewals = createDecisions<RegistrationRequest>(store, 'registration-renewals');
  const today = () => dubaiDate(clock.now());
  const keyOf = (owner: Person, plate: Plate) => `${owner.key} ${plateKey(plate)}`;

  const change = (owner: Person, plate: Plate, changes: History) =>
    histories.set(keyOf(owner, plate), { ...histories.get(keyOf(owner, plate)), ...changes });

  async function expiryOf(
    owner: Person,
    { plate, registrationExpiry, expiresInDays }: OwnedVehicle,
  ) {
    const known = histories.get(keyOf(owner, plate))?.expiry ?? registrationExpiry;
    if (known) return known;
    if (expiresInDays === undefined) return `${Number(today().slice(0, 4)) + 1}-03-01`;
    const expiry = addDays(today(), expiresInDays);
    await change(owner, plate, { expiry });
    return expiry;
  }

  async function read(owner: Person, vehicle: OwnedVehicle, day = today()): Promise<Registration> {
    const expiry = await expiryOf(owner, vehicle);
    const history = histories.get(keyOf(owner, vehicle.plate));
    const { plate, needsTest, testPassedOn, isUninsured } = { ...vehicle, ...history };
    const opensOn = addDays(expiry, -WINDOW_DAYS);
    if (day < opensOn) return { plate, expiry, renewal: { state: 'tooEarly', opensOn } };

    const newExpiry = lastDayOfTerm(expiry < day ? day : addDays(expiry, 1), 12);
    const hasPassed = testPassedOn !== undefined && day <= addDays(testPassedOn, TEST_VALID_DAYS);
    const result = hasPassed ? 'passed' : 'needed';
    return {
      plate,
      expiry,
      renewal: {
        state: 'open',
        feeFils: FEE_FILS,
        lateFeeFils: MONTHLY_LATE_FEE_FILS * monthsLate(addDays(expiry, GRACE_DAYS), day),
        newExpiry,
        finesFils: await fines.unpaidFils(owner, plate),
        // A policy runs a month past the registration that it was bought for.
        insuredUntil: addDays(isUninsured ? expiry : newExpiry, GRACE_DAYS),
        test: needsTest ? result : 'notNeeded',
      },
    };
  }

  async function renew(id: string, owner: Person, request: RegistrationRequest) {
    const vehicle = owner.vehicles.find(({ plate }) => isSamePlate(plate, request.plate));
    const terms = vehicle && (await read(owner, vehicle, request.appliedOn)).renewal;
    const isGranted = await renewals.decide(id, request, () => {
      const isInOrder =
        terms?.state === 'open' &&
        terms.feeFils + terms.lateFeeFils === request.paidFils &&
        unmetConditions(terms).length === 0;
      return isInOrder ? change(owner, request.plate, { expiry: terms.newExpiry }) : undefined;
    });
    return isGranted && vehicle
      ? { state: 'renewed', registration: await read(owner, vehicle) }
      : { state: 'refused' };
  }

  return { renewals, expiryOf, read, change, renew };
}

export type Registrations = ReturnType<typeof createRegistrations>;
