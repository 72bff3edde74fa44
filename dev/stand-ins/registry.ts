import { dubaiDate, plateText } from '@city/domain';
import { table } from './page.ts';
import type { People } from './people.ts';
import type { StandIn, StandInContext } from './stand-in.ts';

const API_KEY = 'registry-development-key';

interface Lookup {
  Body: { emiratesId: string };
}

export function createRegistry({ clock }: StandInContext, people: People): StandIn {
  const nextYear = () => Number(dubaiDate(clock.now()).slice(0, 4)) + 1;

  return {
    title: 'Government registry',
    path: 'registry',
    environment: (url) => ({ REGISTRY_URL: url, REGISTRY_API_KEY: API_KEY }),

    routes(http) {
      http.addHook('onRequest', async ({ headers }, reply) => {
        if (headers.authorization !== `Bearer ${API_KEY}`) await reply.code(401).send();
      });

      http.post<Lookup>('/people/lookup', ({ body }, reply) => {
        const person = people.byEmiratesId(body.emiratesId);
        if (!person) return reply.code(404).send();
        return {
          dateOfBirth: person.dateOfBirth,
          determination: person.isOfDetermination ?? false,
          seniorCitizen: person.isSenior ?? false,
        };
      });

      http.post<Lookup>('/vehicles/lookup', ({ body }) => {
        const owned = people.byEmiratesId(body.emiratesId)?.vehicles ?? [];
        return {
          vehicles: owned.map((vehicle) => ({
            ...vehicle,
            registrationExpiry: `${nextYear()}-03-01`,
          })),
        };
      });
    },

    panel: () =>
      table(
        ['Owner', 'Plate', 'Make'],
        people
          .all()
          .flatMap(({ firstName, vehicles }) =>
            vehicles.map(({ plate, make }) => [firstName.en, plateText(plate), make]),
          ),
      ),
  };
}
