import type { RegisteredLicence } from '@city/contract';
import { addDays, dubaiDate, lastDayOfTerm } from '@city/domain';
import type { RenewalRequest } from '../../../apps/server/src/integrations/registry/index.ts';
import type { LicenceRecord, Person } from '../people.ts';
import type { StandInContext } from '../stand-in.ts';
import { createDecisions } from './decisions.ts';
import type { Fines } from './fines.ts';
import { addMonths, monthsLate } from './months.ts';

const LATE_FEE_FILS = { monthly: 1000, cap: 50_000 };

const isUnder21 = ({ dateOfBirth }: Person, today: string) =>
  today < addMonths(dateOfBirth, 21 * 12);

function rulesFor(person: Person, today: string) {
  if (isUnder21(person, today)) return { feeFils: 12_000, years: 1, windowMonths: 1 };
  return { feeFils: 32_000, years: person.isCitizen ? 10 : 5, windowMonths: 12 };
}

/** After a month's grace, each month since the expiry that has begun is charged. */
function lateFeeFils(expiry: string, today: string): number {
  const months = monthsLate(expiry, today);
  return months > 1 ? Math.min(months * LATE_FEE_FILS.monthly, LATE_FEE_FILS.cap) : 0;
}

function termsOn(
  today: string,
  person: Person,
  expiry: string,
  finesFils: number,
): RegisteredLicence['renewal'] {
  const { feeFils, years, windowMonths } = rulesFor(person, today);
  const opensOn = addMonths(expiry, -windowMonths);
  if (today < opensOn) return { state: 'tooEarly', opensOn };
  if (today > addMonths(expiry, 10 * 12)) return { state: 'roadTestRequired' };
  const newExpiry = lastDayOfTerm(today, years * 12);
  const offer = { feeFils, lateFeeFils: lateFeeFils(expiry, today), newExpiry };
  return finesFils > 0 ? { state: 'finesUnpaid', finesFils, offer } : { state: 'open', ...offer };
}

/** The registry's licences, under Dubai's published rules for renewal. */
export function createLicences({ clock, store }: StandInContext, fines: Fines) {
  const records = store.collection<LicenceRecord>('licences');
  const renewals = createDecisions<RenewalRequest>(store, 'licence-renewals');
  const today = () => dubaiDate(clock.now());

  /** Its dates count from the day on which it is first asked for, and then stay. */
  async function recordOf(person: Person): Promise<LicenceRecord> {
    const known = records.get(person.key);
    if (known) return known;
    const eyeTestValidUntil = addDays(today(), person.hasExpiredEyeTest ? -40 : 3 * 365);
    const record = {
      expiry: addDays(today(), person.hasExpiredEyeTest ? 20 : 300),
      eyeTestValidUntil: isUnder21(person, today()) ? null : eyeTestValidUntil,
      ...person.licence,
    };
    await records.set(person.key, record);
    return record;
  }

  async function read(person: Person, day = today()): Promise<RegisteredLicence> {
    const finesFils = await fines.unpaidFils(person);
    const { expiry, eyeTestValidUntil } = await recordOf(person);
    return {
      number: `4${person.emiratesId?.slice(-6)}`,
      class: { en: 'Light vehicle', ar: 'مركبة خفيفة' },
      expiry,
      eyeTestValidUntil,
      isEyeTestWaived: isUnder21(person, day),
      renewal: termsOn(day, person, expiry, finesFils),
    };
  }

  const change = async (person: Person, changes: Partial<LicenceRecord>) =>
    records.set(person.key, { ...(await recordOf(person)), ...changes });

  async function renew(id: string, person: Person, request: RenewalRequest) {
    const { renewal, eyeTestValidUntil, isEyeTestWaived } = await read(person, request.appliedOn);
    const isGranted = await renewals.decide(id, request, () => {
      const isInOrder =
        renewal.state === 'open' &&
        renewal.feeFils + renewal.lateFeeFils === request.paidFils &&
        (isEyeTestWaived || (eyeTestValidUntil ?? '') >= request.appliedOn);
      return isInOrder ? change(person, { expiry: renewal.newExpiry }) : undefined;
    });
    return isGranted ? { state: 'renewed', licence: await read(person) } : { state: 'refused' };
  }

  return { records, renewals, read, change, renew };
}

export type Licences = ReturnType<typeof createLicences>;
