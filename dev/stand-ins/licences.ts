import type { RegisteredLicence } from '@city/contract';
import { addDays, dubaiDate, lastDayOfTerm } from '@city/domain';
import type { RenewalRequest } from '../../apps/server/src/integrations/registry/index.ts';
import type { LicenceRecord, Person } from './people.ts';
import type { StandInContext } from './stand-in.ts';

const LATE_FEE_FILS = { monthly: 1000, cap: 50_000 };

const addMonths = (day: string, months: number) => addDays(lastDayOfTerm(day, months), 1);

function rulesFor({ dateOfBirth, isCitizen }: Person, today: string) {
  if (today < addMonths(dateOfBirth, 21 * 12))
    return { feeFils: 12_000, years: 1, windowMonths: 1 };
  return { feeFils: 32_000, years: isCitizen ? 10 : 5, windowMonths: 12 };
}

/** After a month's grace, each month since the expiry that has begun is charged. */
function lateFeeFils(expiry: string, today: string): number {
  let months = 0;
  while (addMonths(expiry, months) < today) months++;
  return months > 1 ? Math.min(months * LATE_FEE_FILS.monthly, LATE_FEE_FILS.cap) : 0;
}

function termsOn(
  today: string,
  person: Person,
  record: LicenceRecord,
): RegisteredLicence['renewal'] {
  const { expiry, finesFils } = record;
  const { feeFils, years, windowMonths } = rulesFor(person, today);
  const opensOn = addMonths(expiry, -windowMonths);
  if (today < opensOn) return { state: 'tooEarly', opensOn };
  if (today > addMonths(expiry, 10 * 12)) return { state: 'roadTestRequired' };
  if (finesFils > 0) return { state: 'finesUnpaid', finesFils };
  const newExpiry = lastDayOfTerm(today, years * 12);
  return { state: 'open', feeFils, lateFeeFils: lateFeeFils(expiry, today), newExpiry };
}

/** The registry's licences, under Dubai's published rules for renewal. */
export function createLicences({ clock, store }: StandInContext) {
  const records = store.collection<LicenceRecord>('licences');
  const renewals = store.collection<RenewalRequest & { isGranted: boolean }>('licence-renewals');
  const voided = store.collection<true>('voided-licence-renewals');
  const today = () => dubaiDate(clock.now());

  /** Its dates count from the day on which it is first asked for, and then stay. */
  async function recordOf(person: Person): Promise<LicenceRecord> {
    const known = records.get(person.key);
    if (known) return known;
    const record = {
      expiry: addDays(today(), person.hasExpiredEyeTest ? 20 : 300),
      eyeTestValidUntil: addDays(today(), person.hasExpiredEyeTest ? -40 : 3 * 365),
      finesFils: 0,
      ...person.licence,
    };
    await records.set(person.key, record);
    return record;
  }

  async function read(person: Person): Promise<RegisteredLicence> {
    const record = await recordOf(person);
    return {
      number: `4${person.emiratesId?.slice(-6)}`,
      class: { en: 'Light vehicle', ar: 'مركبة خفيفة' },
      expiry: record.expiry,
      eyeTestValidUntil: record.eyeTestValidUntil,
      renewal: termsOn(today(), person, record),
    };
  }

  const change = async (person: Person, changes: Partial<LicenceRecord>) =>
    records.set(person.key, { ...(await recordOf(person)), ...changes });

  async function renew(id: string, person: Person, request: RenewalRequest) {
    const record = await recordOf(person);
    if (!renewals.get(id) && !voided.get(id)) {
      const terms = termsOn(request.appliedOn, person, record);
      const isGranted =
        terms.state === 'open' &&
        terms.feeFils + terms.lateFeeFils === request.paidFils &&
        (record.eyeTestValidUntil ?? '') >= request.appliedOn;
      await Promise.all([
        renewals.set(id, { ...request, isGranted }),
        records.set(person.key, isGranted ? { ...record, expiry: terms.newExpiry } : record),
      ]);
    }
    return renewals.get(id)?.isGranted
      ? { state: 'renewed', licence: await read(person) }
      : { state: 'refused' };
  }

  return { records, renewals, voided, read, change, renew };
}
