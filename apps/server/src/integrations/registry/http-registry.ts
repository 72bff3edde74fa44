import { Day, Plate } from '@city/contract';
import { normalisePlate } from '@city/domain';
import { Type } from 'typebox';
import { outsideService } from '../../platform/outside-service.ts';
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

const call = outsideService('registry', 3000);

export function connectRegistry(settings: Settings): Registry {
  // A POST keeps the Emirates ID out of addresses, and so out of access logs.
  const lookUp = (subject: string, emiratesId: string) =>
    call(`${settings.REGISTRY_URL}/${subject}/lookup`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${settings.REGISTRY_API_KEY}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ emiratesId }),
    });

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
  };
}
