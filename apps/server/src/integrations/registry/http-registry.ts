import { Day, Plate, RegisteredLicence } from '@city/contract';
import { normalisePlate } from '@city/domain';
import { Type } from 'typebox';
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

const RenewalReply = Type.Union([
  Type.Object({ state: Type.Literal('renewed'), licence: RegisteredLicence }),
  Type.Object({ state: Type.Enum(['waiting', 'refused']) }),
]);

/** Whatever else the registry knows of someone is not ours to keep. */
const agreedFieldsOf = (licence: RegisteredLicence) =>
  Value.Clean(RegisteredLicence, licence) as RegisteredLicence;

const DEADLINE_MS = 3000;

export function connectRegistry({ REGISTRY_URL, REGISTRY_API_KEY }: Settings): Registry {
  const send = jsonService('registry', DEADLINE_MS, REGISTRY_URL, REGISTRY_API_KEY);
  // A POST keeps the Emirates ID out of addresses, and so out of access logs.
  const lookUp = (subject: string, emiratesId: string) =>
    send('POST', `/${subject}/lookup`, { emiratesId });

  async function putRenewal(path: string, body: object) {
    const answer = (await send('PUT', `/licence-renewals/${path}`, body)).read(RenewalReply);
    return answer.state === 'renewed'
      ? { ...answer, licence: agreedFieldsOf(answer.licence) }
      : answer;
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
      return reply.status === 404 ? null : agreedFieldsOf(reply.read(RegisteredLicence));
    },
    renewLicence: putRenewal,
    voidRenewal: (id) => putRenewal(`${id}/void`, {}),
  };
}
