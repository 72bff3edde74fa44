import { randomUUID } from 'node:crypto';
import type { Permit } from '@city/contract';
import { dubaiDate, lastDayOfTerm, localise, type PermitType } from '@city/domain';
import { newDriver } from './drivers.ts';
import { SAMPLE_PDF, uploadFile } from './files.ts';
import { signInAsStaff } from './staff.ts';
import type { City } from './start-city.ts';

/** A driver who can fill in, submit and follow permit applications. */
export async function newApplicant(...args: Parameters<typeof newDriver>) {
  const driver = await newDriver(...args);
  const { call } = driver;
  const read = ({ id }: { id: string }) => call('GET /v1/permits/:id', { params: { id } });

  async function draft(type: PermitType, answers = {}, id = randomUUID()) {
    const file = await uploadFile(args[0], driver, SAMPLE_PDF, { name: 'Emirates ID.pdf' });
    const body = {
      type,
      vehicleId: driver.vehicle.id,
      zoneId: 'Z214',
      documentIds: [file.id],
      ...answers,
    };
    await call('PUT /v1/permits/:id', { params: { id }, body });
    return { id, order: { product: 'permit' as const, permitId: id } };
  }

  const submit = ({ id }: { id: string }) =>
    call('POST /v1/permits/:id/submit', { params: { id } });

  return {
    ...driver,
    read,
    draft,
    submit,
    copy: ({ id }: Permit) => call('POST /v1/permits/:id/copy', { params: { id } }),
    cancel: ({ id, status }: Permit) =>
      call('POST /v1/permits/:id/cancel', { params: { id }, body: { status } }),
    addVehicle: (number: string) =>
      call('POST /v1/vehicles', { body: { plate: { emirate: 'dubai', code: 'P', number } } }),
    switchTo: ({ id }: Permit, vehicle: { id: string }) =>
      call('PUT /v1/permits/:id/vehicle', { params: { id }, body: { vehicleId: vehicle.id } }),
    apply: async (type: PermitType, answers = {}) => {
      const drafted = await draft(type, answers);
      await (['resident', 'commercial'].includes(type)
        ? driver.buy(drafted.order)
        : submit(drafted));
      return read(drafted);
    },
  };
}

/** An officer who opens a case and decides the version that they saw. */
export async function newOfficer(city: City, employee = 'officer') {
  const officer = await signInAsStaff(city, employee);
  const open = ({ id }: { id: string }) =>
    officer.call('GET /v1/staff/permits/:id', { params: { id } });
  const decide = async (verb: string, permit: Permit, details = {}) =>
    officer.call(`POST /v1/staff/permits/:id/${verb}`, {
      params: { id: permit.id },
      body: { version: (await open(permit)).case.version, ...details },
    });

  return {
    ...officer,
    open,
    take: (permit: Permit) => decide('take', permit),
    reject: (permit: Permit, reason = 'Unreadable') =>
      decide('reject', permit, { reason: localise(() => reason) }),
    approve: (
      permit: Permit,
      validFrom = dubaiDate(city.clock.now()),
      validTo = lastDayOfTerm(validFrom, 2),
    ) => decide('approve', permit, { validFrom, validTo }),
    queue: (query = {}) =>
      officer.call('GET /v1/staff/queues/:kind', {
        params: { kind: 'permit' },
        query: { view: 'waiting', ...query },
      }),
  };
}
