import { Day, Plate, RegisteredFine, RegisteredLicence, Registration } from '@city/contract';
import { normaliseCode, normalisePlate } from '@city/domain';
import { Type, type Static, type TProperties, type TSchema } from 'typebox';
import { Settings as TypeBoxSettings } from 'typebox/system';
import { Value } from 'typebox/value';
import { jsonService } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';
import type { Registry } from './registry.ts';

const PersonReply = Type.Object({
  dateOfBirth: Day,
  determination: Type.Boolean(),
  seniorCitizen: Type.Boolean(),
});
const VehiclesReply = Type.Object({
  vehicles: Type.Array(Type.Object({ plate: Plate, make: Type.String(), registrationExpiry: Day })),
});
const RegistrationsReply = Type.Object({ registrations: Type.Array(Registration) });
const FinesReply = Type.Object({ fines: Type.Array(RegisteredFine) });

const Decision = <Done extends TProperties>(done: Done) =>
  Type.Union([Type.Object(done), Type.Object({ state: Type.Enum(['waiting', 'refused']) })]);
const LicenceDecision = Decision({ state: Type.Literal('renewed'), licence: RegisteredLicence });
const RegistrationDecision = Decision({
  state: Type.Literal('renewed'),
  registration: Registration,
});
const PaymentDecision = Decision({ state: Type.Literal('paid'), fine: RegisteredFine });
const CancellationDecision = Decision({ state: Type.Literal('cancelled'), fine: RegisteredFine });

// No two branches of these unions overlap, and sorting them copies the schema for every record.
TypeBoxSettings.Set({ unionPrioritySort: false });

/** Whatever else the registry knows of someone is not ours to keep. */
const agreedFields = <Schema extends TSchema>(schema: Schema, record: Static<Schema>) =>
  Value.Clean(schema, record) as Static<Schema>;

const toRegistration = (registration: Registration): Registration => ({
  ...agreedFields(Registration, registration),
  plate: normalisePlate(registration.plate),
});

const toFine = (fine: RegisteredFine): RegisteredFine => ({
  ...agreedFields(RegisteredFine, fine),
  plate: normalisePlate(fine.plate),
  zoneId: fine.zoneId && normaliseCode(fine.zoneId),
  issuedAt: new Date(fine.issuedAt).toISOString(),
});

const DEADLINE_MS = 3000;

export function connectRegistry({ REGISTRY_URL, REGISTRY_API_KEY }: Settings): Registry {
  const send = jsonService('registry', DEADLINE_MS, REGISTRY_URL, REGISTRY_API_KEY);
  // A POST keeps the Emirates ID out of addresses, and so out of access logs.
  const lookUp = (subject: string, emiratesId: string) =>
    send('POST', `/${subject}/lookup`, { emiratesId });

  async function putLicenceRenewal(path: string, body: object) {
    const answer = (await send('PUT', `/licence-renewals/${path}`, body)).read(LicenceDecision);
    if (answer.state !== 'renewed') return answer;
    return { ...answer, licence: agreedFields(RegisteredLicence, answer.licence) };
  }

  async function putRegistrationRenewal(path: string, body: object) {
    const reply = await send('PUT', `/registration-renewals/${path}`, body);
    const answer = reply.read(RegistrationDecision);
    if (answer.state !== 'renewed') return answer;
    return { ...answer, registration: toRegistration(answer.registration) };
  }

  async function putFinePayment(path: string, body: object) {
    const answer = (await send('PUT', `/fine-payments/${path}`, body)).read(PaymentDecision);
    return answer.state === 'paid' ? { ...answer, fine: toFine(answer.fine) } : answer;
  }

  return {
    async findPerson(emiratesId) {
      const reply = await lookUp('people', emiratesId);
      return reply.status === 404 ? undefined : reply.read(PersonReply);
    },

    async listVehicles(emiratesId) {
      const { vehicles } = (await lookUp('vehicles', emiratesId)).read(VehiclesReply);
      return vehicles.map(({ plate, make, registrationExpiry }) => ({
        plate: normalisePlate(plate),
        make,
        registrationExpiry,
      }));
    },

    async findLicence(emiratesId) {
      const reply = await lookUp('licences', emiratesId);
      if (reply.status === 404) return null;
      return agreedFields(RegisteredLicence, reply.read(RegisteredLicence));
    },
    renewLicence: putLicenceRenewal,
    voidLicenceRenewal: (id) => putLicenceRenewal(`${id}/void`, {}),

    async listRegistrations(emiratesId) {
      const reply = await lookUp('registrations', emiratesId);
      return reply.read(RegistrationsReply).registrations.map(toRegistration);
    },
    renewRegistration: putRegistrationRenewal,
    voidRegistrationRenewal: (id) => putRegistrationRenewal(`${id}/void`, {}),

    listFines: async (emiratesId) =>
      (await lookUp('fines', emiratesId)).read(FinesReply).fines.map(toFine),
    listChangedFines: async (afterRevision) =>
      (await send('POST', '/fines/changes', { afterRevision })).read(FinesReply).fines.map(toFine),
    async findFinePhoto(number) {
      const reply = await send('POST', '/fine-photos/lookup', { number });
      if (reply.status === 404) return undefined;
      reply.expectSuccess();
      return reply.bytes;
    },
    payFine: putFinePayment,
    voidFinePayment: (id) => putFinePayment(`${id}/void`, {}),
    async cancelFine(number, reason) {
      const path = `/fine-cancellations/${encodeURIComponent(number)}`;
      const answer = (await send('PUT', path, { reason })).read(CancellationDecision);
      return answer.state === 'cancelled' ? { ...answer, fine: toFine(answer.fine) } : answer;
    },
  };
}
