import type { RegisteredFine } from '@city/contract';
import { addMs, DAY_MS, fineTotalFils, isSamePlate, sum, type Plate } from '@city/domain';
import { request } from 'undici';
import type { FinePayment } from '../../../apps/server/src/integrations/registry/index.ts';
import type { People, Person } from '../people.ts';
import type { StandInContext } from '../stand-in.ts';
import { createDecisions } from './decisions.ts';
import { SAMPLE_OFFENCES, type SampleOffence } from './offences.ts';

const FIRST_NUMBER = 7_741_920;
const PAGE_SIZE = 200;

type Particulars = Partial<RegisteredFine> & { plate: Plate };

/** The registry's fines, whoever issued them. */
export function createFines({ clock, store, apiUrl }: StandInContext, people: People) {
  const book = store.collection<RegisteredFine>('fines');
  const numbersByOwner = store.collection<string[]>('fines-by-owner');
  const numbersByRevision = store.collection<string>('fine-changes');
  const inCourt = store.collection<boolean>('fines-in-court');
  const payments = createDecisions<FinePayment>(store, 'fine-payments');
  const webhooks = { areSent: true };
  let revision = numbersByRevision.values().length;

  /** Sent once and never again, whatever becomes of it. */
  async function sendWebhook(): Promise<void> {
    const reply = await request(`${apiUrl}/v1/fines/webhook`, { method: 'POST' });
    await reply.body.dump();
  }

  async function save(unrevised: Omit<RegisteredFine, 'revision'>): Promise<RegisteredFine> {
    const fine = { ...unrevised, revision: ++revision };
    await Promise.all([
      book.set(fine.number, fine),
      numbersByRevision.set(`${revision}`, fine.number),
    ]);
    if (webhooks.areSent) sendWebhook().catch(() => {});
    return fine;
  }

  const ownerOf = (plate: Plate) =>
    people.all().findLast(({ vehicles }) => vehicles.some((own) => isSamePlate(own.plate, plate)));

  async function record(offence: SampleOffence, particulars: Particulars, ownerKey?: string) {
    const number = `${FIRST_NUMBER + revision}`;
    const [fine] = await Promise.all([
      save({
        ...SAMPLE_OFFENCES[offence],
        number,
        status: 'unpaid',
        issuedAt: clock.now().toISOString(),
        zoneId: null,
        checkReference: null,
        ...particulars,
      }),
      ownerKey && numbersByOwner.set(ownerKey, [...(numbersByOwner.get(ownerKey) ?? []), number]),
    ]);
    return fine;
  }

  async function listFor({ key, vehicles: [vehicle], fines = [] }: Person) {
    if (vehicle && !numbersByOwner.get(key)) {
      const samples = fines.map(({ offence, daysAgo, isPaid }) => {
        const issuedAt = addMs(clock.now(), -daysAgo * DAY_MS).toISOString();
        return record(
          offence,
          { plate: vehicle.plate, issuedAt, status: isPaid ? 'paid' : 'unpaid' },
          key,
        );
      });
      await Promise.all(samples);
    }
    return (numbersByOwner.get(key) ?? []).flatMap((number) => book.get(number) ?? []);
  }

  async function change(number: string, changes: Partial<RegisteredFine>) {
    const fine = book.get(number);
    return fine && save({ ...fine, ...changes });
  }

  return {
    book,
    payments,
    inCourt,
    webhooks,
    sendWebhook,
    listFor,
    change,

    async issue(
      offence: SampleOffence,
      particulars: Particulars,
      owner = ownerOf(particulars.plate),
    ) {
      if (owner) await listFor(owner);
      return record(offence, particulars, owner?.key);
    },

    async unpaidFils(person: Person, plate?: Plate) {
      const unpaid = (await listFor(person)).filter(
        (fine) => fine.status === 'unpaid' && isSamePlate(fine.plate, plate ?? fine.plate),
      );
      return sum(unpaid.map(fineTotalFils));
    },

    listChanged(afterRevision: number) {
      const page: RegisteredFine[] = [];
      for (let next = afterRevision + 1; next <= revision && page.length < PAGE_SIZE; next++) {
        const fine = book.get(numbersByRevision.get(`${next}`) ?? '');
        if (fine?.revision === next) page.push(fine);
      }
      return page;
    },

    async pay(id: string, payment: FinePayment) {
      const isGranted = await payments.decide(id, payment, () => {
        const fine = book.get(payment.number);
        const isOwed = fine?.status === 'unpaid' && fineTotalFils(fine) === payment.paidFils;
        return isOwed ? save({ ...fine, status: 'paid' }) : undefined;
      });
      return isGranted ? { state: 'paid', fine: book.get(payment.number) } : { state: 'refused' };
    },

    async cancel(number: string) {
      const fine = book.get(number);
      if (!fine || inCourt.get(number)) return { state: 'refused' };
      if (fine.status !== 'cancelled') await save({ ...fine, status: 'cancelled' });
      return { state: 'cancelled', fine: book.get(number) };
    },
  };
}

export type Fines = ReturnType<typeof createFines>;
