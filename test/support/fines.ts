import type { Fine, RegisteredFine } from '@city/contract';
import { dubaiDate, localise } from '@city/domain';
import type { OwnedVehicle, Person } from '../../dev/stand-ins/people.ts';
import type { SampleOffence } from '../../dev/stand-ins/registry/offences.ts';
import { signInAsStaff } from './staff.ts';
import type { City } from './start-city.ts';
import { signIn } from './users.ts';

type User = Pick<Awaited<ReturnType<typeof signIn>>, 'key' | 'call'>;

export const fineOrder = ({ id }: { id: string }) => ({ product: 'fine' as const, fineId: id });

/** Fines the user's first vehicle in Z214, and gives the fine as they see it. */
export async function giveFine(
  city: City,
  { key, call }: User,
  offence: SampleOffence = 'unpaidParking',
  particulars: Partial<RegisteredFine> = {},
): Promise<Fine> {
  const owner = city.standIns.people.byKey(key)!;
  const ticket = { plate: owner.vehicles[0].plate, zoneId: 'Z214', ...particulars };
  const { number } = await city.standIns.registry.fines.issue(offence, ticket, owner);
  return (await call('GET /v1/fines')).fines.find((fine) => fine.number === number)!;
}

/** Has the user's last vehicle expire today, adds it, and gives the order that renews it. */
export async function registrationOrder(city: City, { key, call }: User) {
  const owner = city.standIns.people.byKey(key)!;
  const { plate } = owner.vehicles.at(-1)!;
  await city.standIns.registry.registrations.change(owner, plate, {
    expiry: dubaiDate(city.clock.now()),
  });
  const added = (await call('GET /v1/vehicles')).find((one) => one.plate.number === plate.number);
  const { id } = added ?? (await call('POST /v1/vehicles', { body: { plate } }));
  return {
    product: 'registrationRenewal',
    vehicleId: id,
    delivery: { method: 'digital' },
  } as const;
}

let ownersMade = 0;

/** Someone new, who has added the one vehicle that the registry lists as theirs. */
export async function newOwner(
  city: City,
  car: Partial<OwnedVehicle> = {},
  traits: Partial<Person> = {},
) {
  const plate = { emirate: 'dubai' as const, code: 'F', number: `${50_000 + ++ownersMade}` };
  const user = await signIn(city, { vehicles: [{ plate, make: 'Kia Rio', ...car }], ...traits });
  const { call } = user;
  const vehicle = await call('POST /v1/vehicles', { body: { plate } });
  const list = async () => (await call('GET /v1/fines')).fines;
  return {
    ...user,
    person: city.standIns.people.byKey(user.key)!,
    plate,
    vehicle,
    list,
    read: async ({ number }: { number: string }) =>
      (await list()).find((fine) => fine.number === number)!,
    fine: (offence?: SampleOffence, particulars?: Partial<RegisteredFine>) =>
      giveFine(city, user, offence, particulars),
    parking: (durationMinutes = 60, zoneId = 'Z214', vehicleId = vehicle.id) =>
      ({ product: 'parking', zoneId, vehicleId, durationMinutes }) as const,
    dispute: ({ id }: Fine, answers = {}) =>
      call('POST /v1/fines/:id/dispute', {
        params: { id },
        body: { ground: 'hadPaid', explanation: '', fileIds: [], ...answers },
      }),
    /** In English, the oldest first. */
    news: async () =>
      (await call('GET /v1/notifications')).notifications
        .map(({ text: { en } }) => `${en.title}. ${en.body}`.replaceAll('\u00A0', ' '))
        .reverse(),
  };
}

/** An officer who finds a fine's open dispute, and decides the version that they saw. */
export async function newDisputeOfficer(city: City) {
  const officer = await signInAsStaff(city, 'officer');
  const waitingFor = async ({ number }: { number: string }) => {
    const query = { view: 'waiting', search: number } as const;
    return (
      await officer.call('GET /v1/staff/queues/:kind', { params: { kind: 'dispute' }, query })
    ).cases;
  };
  const open = async (fine: { number: string }) =>
    officer.call('GET /v1/staff/disputes/:id', { params: (await waitingFor(fine))[0] });
  return {
    ...officer,
    waitingFor,
    open,
    async close(fine: { number: string }, status: 'upheld' | 'rejected', note = 'As we found.') {
      const { id, version } = (await open(fine)).case;
      const body = { version, status, note: localise(() => note) };
      await officer.call('POST /v1/staff/disputes/:id/close', { params: { id }, body });
    },
  };
}
